import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
}

/** A validation message, announced when it appears or changes. */
export function FieldErrorText({ message }: Props): ReactElement {
  useAnnouncement(message);

  return (
    <AppText
      role="alert"
      variant="caption"
      color="danger"
      style={styles.message}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.tiny },
});
