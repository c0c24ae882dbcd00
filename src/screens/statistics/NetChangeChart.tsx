import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts/BarChart';
import { ReferenceLineLegend } from '../../components/charts/ReferenceLineLegend';
import { getExtent } from '../../components/charts/valueScale';
import type { Period } from '../../domain/period';
import { sumByBucket } from '../../domain/statistics/buckets';
import { useCounterText } from '../../hooks/useCounterText';
import { useDayText } from '../../hooks/useDayText';
import { useLocale } from '../../i18n/LocaleProvider';
import { useCounterScheme } from '../../theme/ThemeProvider';
import type { StatisticsProps } from './StatisticsProps';
import { useBucketText } from './useBucketText';
import { useNetText } from './useNetText';

interface Props extends StatisticsProps {
  /** What one bar stands for. The goal is drawn only if it has the same period. */
  unit: Period;
  caption: ReactElement;
}

export function NetChangeChart({
  counter,
  statistics: { period, dailyNets },
  unit,
  caption,
}: Props): ReactElement {
  const { t } = useTranslation();
  const describeNet = useNetText(counter.suffix);
  const { firstWeekday } = useLocale();
  const scheme = useCounterScheme(counter.color);
  const { describeGoal } = useCounterText();
  const { describeRange } = useDayText();
  const { getAxisLabel, describeBucket } = useBucketText({
    period,
    unit,
    firstWeekday,
  });
  const nets = useMemo(
    () => sumByBucket(dailyNets, { period, unit, firstWeekday }),
    [dailyNets, period, unit, firstWeekday],
  );
  const { min, max } = getExtent(nets.map(net => net ?? 0));
  const goal = counter.goal?.period === unit ? counter.goal : null;

  return (
    <>
      <BarChart
        values={nets}
        color={scheme.fill}
        referenceValue={goal?.amount}
        caption={caption}
        summary={t(`statistics.netChange.summary.${unit}`, {
          period: describeRange(period),
          min: describeNet(min),
          max: describeNet(max),
        })}
        getAxisLabel={getAxisLabel}
        getReadout={index => ({
          label: describeBucket(index),
          value: describeNet(nets[index] ?? null),
        })}
      />
      {goal && (
        <ReferenceLineLegend
          label={t('statistics.netChange.goal', {
            goal: describeGoal(goal, counter.suffix),
          })}
        />
      )}
    </>
  );
}
