import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts/BarChart';
import { ReferenceLineLegend } from '../../components/charts/ReferenceLineLegend';
import { getExtent } from '../../components/charts/valueScale';
import type { Period } from '../../domain/period';
import { sumByBucket } from '../../domain/statistics/buckets';
import { useCounterText } from '../../hooks/useCounterText';
import { useFormatter, useLocale } from '../../i18n/LocaleProvider';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { formatNet } from './formatNet';
import type { StatisticsProps } from './StatisticsProps';
import { useBucketText } from './useBucketText';
import { useDayText } from './useDayText';

interface Props extends StatisticsProps {
  /** What one bar stands for. The goal is drawn only if it has the same period. */
  unit: Period;
}

export function NetChangeChart({
  counter,
  statistics: { period, dailyNets },
  unit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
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
  const { min, max } = getExtent(nets);
  const goal = counter.goal?.period === unit ? counter.goal : null;

  return (
    <>
      <BarChart
        values={nets}
        color={scheme.fill}
        referenceValue={goal?.amount}
        caption={describeRange(period)}
        summary={t(`statistics.netChange.summary.${unit}`, {
          period: describeRange(period),
          min: formatNet(formatter, min, counter.suffix),
          max: formatNet(formatter, max, counter.suffix),
        })}
        getAxisLabel={getAxisLabel}
        getReadout={index => ({
          label: describeBucket(index),
          value: formatNet(formatter, nets[index] ?? 0, counter.suffix),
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
