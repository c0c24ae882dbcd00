import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FieldScrollView } from '../FieldScrollView';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';
import { useBottomPadding } from '../useSafeAreaPadding';
import type { OpenDialog } from './dialogStore';

interface Props {
  dialog: OpenDialog;
  onClose: () => void;
}

/** It has a screen's background and margins, so it takes the same content. */
export function SheetFrame({ dialog, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={[
        styles.sheet,
        {
          backgroundColor: colors.background,
          boxShadow: `0 0 0 1px ${colors.border}`,
        },
      ]}
    >
      <ScreenHeader
        title={dialog.title}
        actions={
          <IconButton
            icon={X}
            color="textMuted"
            label={t('common.close')}
            onPress={onClose}
          />
        }
      />
      <FieldScrollView contentStyle={[styles.content, { paddingBottom }]}>
        {dialog.message !== undefined && (
          <AppText variant="callout" color="textMuted" style={styles.message}>
            {dialog.message}
          </AppText>
        )}
        {dialog.content}
      </FieldScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: SPACING.small,
    borderTopStartRadius: RADII.dialog,
    borderTopEndRadius: RADII.dialog,
  },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.large },
  message: { paddingHorizontal: SPACING.tiny, paddingBottom: SPACING.tiny },
});
