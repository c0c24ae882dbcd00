import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { BackIcon } from './directionalIcons';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** Shows a chevron named "Back". */
  onBack?: () => void;
  /** Shows a cross named `closeLabel`. */
  onClose?: () => void;
  /** Defaults to "Close". */
  closeLabel?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  closeLabel,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={BackIcon}
          iconSize={26}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton
          icon={X}
          iconSize={26}
          label={closeLabel ?? t('common.close')}
          onPress={onClose}
        />
      )}
      <View style={[styles.title, !onBack && !onClose && styles.leadingTitle]}>
        {title !== undefined && (
          <AppText
            variant="header"
            role="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.tiny,
  },
  title: { flex: 1, paddingHorizontal: SPACING.tiny },
  leadingTitle: { marginStart: SPACING.medium },
});
