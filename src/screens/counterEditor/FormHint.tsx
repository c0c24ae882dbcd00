import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/tokens';

interface Props {
  children: string;
}

/** Explains a group of controls, in the style of a field's hint. */
export function FormHint({ children }: Props): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.tiny },
});
