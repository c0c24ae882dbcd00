import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineIcon } from '../../components/InlineIcon';
import { Panel } from '../../components/Panel';
import type { CounterSummary } from '../../domain/counterSummary';
import type { LocalDay } from '../../domain/localDay';
import { useCounterQuery } from '../../hooks/useCounterQuery';
import { useCounterText } from '../../hooks/useCounterText';
import { readStreakDots } from '../../state/recentActivity';
import { SPACING } from '../../theme/tokens';
import { DotButton } from './DotButton';

interface Props {
  summary: CounterSummary;
  /** `day` starts the pressed dot's period; it is undefined for the current period. */
  onAddEntry: (day?: LocalDay) => void;
}

export function StreakPanel({ summary, onAddEntry }: Props): ReactElement {
  const { t } = useTranslation();
  const { describeStreak } = useCounterText();
  const {
    result: dots,
    hasFailed,
    retry,
  } = useCounterQuery(summary, readStreakDots);
  const { counter, streak } = summary;
  const hasStreak = streak.current > 0;
  const hasLongestStreak = streak.longest > 0;

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <InlineIcon
          icon={Flame}
          size={22}
          color={hasStreak ? 'streak' : 'textMuted'}
          isFilled={hasStreak}
        />
        <View style={styles.texts}>
          <AppText role="heading" variant="subheader" style={styles.shrink}>
            {hasLongestStreak ? describeStreak(streak) : t('detail.noStreak')}
          </AppText>
          {hasLongestStreak && (
            <AppText variant="caption" color="textMuted" style={styles.shrink}>
              {t(`detail.longestStreak.${streak.period}`, {
                count: streak.longest,
              })}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.dots}>
        {dots?.map(dot => (
          <DotButton
            key={dot.periodStart}
            dot={dot}
            counter={counter}
            onPress={() =>
              onAddEntry(dot.isCurrent ? undefined : dot.periodStart)
            }
          />
        ))}
        {hasFailed && (
          <View style={styles.failure}>
            <AppText
              role="alert"
              variant="caption"
              color="textMuted"
              isCentered
            >
              {t('common.loadFailed')}
            </AppText>
            <Button variant="text" label={t('common.retry')} onPress={retry} />
          </View>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
    paddingBottom: SPACING.medium,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
  },
  shrink: { flexShrink: 1 },
  // The minimum height reserves the row while the dots load.
  dots: { minHeight: 62, flexDirection: 'row', flexWrap: 'wrap' },
  failure: { flex: 1, paddingTop: SPACING.small },
});
