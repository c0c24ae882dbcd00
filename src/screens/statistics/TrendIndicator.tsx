import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChartCaption } from '../../components/charts/ChartCaption';
import { createDirectionalIcon } from '../../components/directionalIcons';
import type { IconComponent } from '../../components/Icon';
import { InlineIcon } from '../../components/InlineIcon';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

const RisingIcon = createDirectionalIcon(TrendingUp);
const FallingIcon = createDirectionalIcon(TrendingDown);
const UnchangedIcon = createDirectionalIcon(MoveRight);

/** A smaller trend is shown as 0%. */
const MIN_VISIBLE_TREND = 0.005;

interface Props {
  /** 0.5 for +50%; null shows a dash. */
  trend: number | null;
  /** Names what the period is compared with. */
  caption: string;
}

function getTrendIcon(trend: number): IconComponent {
  if (Math.abs(trend) < MIN_VISIBLE_TREND) {
    return UnchangedIcon;
  }
  return trend > 0 ? RisingIcon : FallingIcon;
}

/** It has no colour, because more is not better for every counter. */
export function TrendIndicator({ trend, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSignedPercent, formatList } = useFormatter();
  const text =
    trend === null ? t('statistics.noValue') : formatSignedPercent(trend);
  return (
    <View
      accessible
      aria-label={formatList([t('statistics.trend.title'), text, caption])}
      style={styles.indicator}
    >
      <View style={[styles.badge, { backgroundColor: colors.surfaceRaised }]}>
        {trend !== null && <InlineIcon icon={getTrendIcon(trend)} size={16} />}
        <AppText variant="captionStrong" style={styles.text}>
          {text}
        </AppText>
      </View>
      <ChartCaption>{caption}</ChartCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.pill,
  },
  text: { flexShrink: 1 },
});
