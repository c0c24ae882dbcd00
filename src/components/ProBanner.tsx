import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AdSlotProps } from '../services/AdSlot';
import { FONTS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Logo } from './Logo';
import { PressableScale } from './PressableScale';

/** At larger scales the banner would take a third of Home. */
const MAX_FONT_SCALE = 1.3;

/** The release `AdSlot`: a bundled ad for Pro. It loads nothing, so it cannot fail. */
export function ProBanner({ onUpgradePress }: AdSlotProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableScale
      aria-label={t('pro.ad.label')}
      pressedScale={0.98}
      onPress={onUpgradePress}
      style={styles.banner}
    >
      <Logo size={36} />
      <View style={styles.texts}>
        <AppText
          variant="label"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.bold}
        >
          {t('pro.title')}
        </AppText>
        <AppText
          variant="footnote"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('pro.ad.message')}
        </AppText>
      </View>
      <AppText
        variant="label"
        color="link"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.bold}
      >
        {t('pro.ad.action')}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
  },
  texts: { flex: 1 },
  bold: { fontFamily: FONTS.bold },
});
