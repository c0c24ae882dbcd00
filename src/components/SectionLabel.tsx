import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface Props {
  style?: StyleProp<TextStyle>;
  children: string;
}

/** Includes the gap to the block below it. */
export function SectionLabel({ style, children }: Props): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textMuted"
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: SPACING.tiny,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.small,
  },
});
