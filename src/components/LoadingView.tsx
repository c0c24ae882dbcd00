import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Spinner } from './Spinner';

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  return (
    <Spinner label={t('common.loading')} size="large" style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', padding: SPACING.huge },
});
