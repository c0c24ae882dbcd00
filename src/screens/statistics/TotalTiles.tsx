import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FittedNumber } from '../../components/FittedNumber';
import { Panel } from '../../components/Panel';
import { useDayText } from '../../hooks/useDayText';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';
import type { StatisticsProps } from './StatisticsProps';

/** Above this font scale, half the screen is too narrow for a label's words. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

interface TileProps {
  label: string;
  /** A formatted number. */
  value: string;
  caption?: string;
}

function Tile({ label, value, caption }: TileProps): ReactElement {
  const { formatList } = useFormatter();
  const isFullWidth =
    useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  const texts =
    caption === undefined ? [label, value] : [label, value, caption];
  return (
    <Panel
      accessible
      aria-label={formatList(texts)}
      style={[styles.tile, isFullWidth && styles.fullWidth]}
    >
      <View aria-hidden>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <FittedNumber text={value} maxFontSize={24} />
        {caption !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {caption}
          </AppText>
        )}
      </View>
    </Panel>
  );
}

export function TotalTiles({
  counter,
  statistics,
}: StatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount } = useFormatter();
  const { describeDay } = useDayText();
  const { dailyAverage, averageSinceStart, bestDay, added, removed } =
    statistics;
  const hasLimit = counter.goal?.kind === 'atMost';

  return (
    <View style={styles.grid}>
      <Tile
        label={t('statistics.totals.dailyAverage')}
        value={formatAmount(dailyAverage)}
        caption={
          averageSinceStart === null
            ? t('statistics.totals.dayCount', {
                count: statistics.dailyNets.length,
              })
            : t('statistics.totals.sinceStart', {
                average: formatAmount(averageSinceStart),
              })
        }
      />
      <Tile
        label={
          hasLimit
            ? t('statistics.totals.highestDay')
            : t('statistics.totals.bestDay')
        }
        value={bestDay ? formatAmount(bestDay.net) : t('statistics.noValue')}
        caption={bestDay ? describeDay(bestDay.day) : undefined}
      />
      <Tile
        label={t('statistics.totals.added')}
        value={formatSignedAmount(added)}
      />
      <Tile
        label={t('statistics.totals.removed')}
        value={formatSignedAmount(removed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  fullWidth: { flexBasis: '100%' },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: SPACING.medium },
});
