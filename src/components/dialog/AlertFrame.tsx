import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_DIALOG_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FieldScrollView } from '../FieldScrollView';
import { useBottomPadding } from '../useSafeAreaPadding';
import type { OpenDialog } from './dialogStore';

interface Props {
  dialog: OpenDialog;
}

export function AlertFrame({ dialog }: Props): ReactElement {
  const { colors } = useTheme();
  const marginBottom = useBottomPadding();
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          marginBottom,
        },
      ]}
    >
      <FieldScrollView contentStyle={styles.content}>
        <View style={styles.texts}>
          <AppText role="heading" variant="header">
            {dialog.title}
          </AppText>
          {dialog.message !== undefined && (
            <AppText variant="callout" color="textMuted">
              {dialog.message}
            </AppText>
          )}
        </View>
        {dialog.content}
      </FieldScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    width: '88%',
    maxWidth: MAX_DIALOG_WIDTH,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACING.medium, padding: 20 },
  texts: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.tiny,
    paddingTop: SPACING.tiny,
  },
});
