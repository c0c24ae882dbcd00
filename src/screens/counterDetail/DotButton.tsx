import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import type { Counter } from '../../domain/counter';
import { getWeekday } from '../../domain/localDay';
import type { StreakDot } from '../../domain/streakDots';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';
import { DotMark } from './DotMark';

/** The window width, at font scale 1, below which seven labels do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 320;

/** Arabic's short weekday names are whole words, which would touch. */
const MAX_WEEKDAY_LENGTH = 4;

interface Props {
  dot: StreakDot;
  counter: Counter;
  onPress: () => void;
}

/** A dot above its label. They share a column, so they stay aligned in either layout direction. */
export function DotButton({ dot, counter, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatMonth, formatWeekday } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const { period, periodStart, status, isCurrent } = dot;

  function abbreviateWeekday(): string {
    const weekday = getWeekday(periodStart);
    const name = formatWeekday(weekday, 'short');
    return name.length <= MAX_WEEKDAY_LENGTH
      ? name
      : formatWeekday(weekday, 'narrow');
  }

  function describePeriod(): { shortName: string; fullName: string } {
    switch (period) {
      case 'day':
        return isCurrent
          ? { shortName: t('detail.todayLabel'), fullName: t('common.today') }
          : {
              shortName: abbreviateWeekday(),
              fullName: formatDay(periodStart, 'long'),
            };
      case 'week': {
        const day = formatDay(periodStart, 'short');
        // A day and a month on one line would touch the next label.
        const shortName = day.replace(' ', '\n');
        return { shortName, fullName: t('detail.dot.weekOf', { day }) };
      }
      case 'month':
        return {
          shortName: formatMonth(periodStart, 'short'),
          fullName: formatMonth(periodStart, 'long'),
        };
    }
  }

  const { shortName, fullName } = describePeriod();
  const nameKey =
    status === 'exceeded' || status === 'untracked'
      ? (`detail.dot.${status}` as const)
      : (`detail.dot.${counter.goal ? 'withGoal' : 'withoutGoal'}.${status}` as const);
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;

  return (
    <PressableScale
      aria-label={t(nameKey, { period: fullName })}
      accessibilityHint={t('detail.dot.hint')}
      pressedScale={0.9}
      onPress={onPress}
      style={[
        styles.column,
        isSingleRow ? styles.inSingleRow : styles.inTwoRows,
      ]}
    >
      <DotMark dot={dot} color={counter.color} />
      <AppText
        variant="footnote"
        color={isCurrent ? 'text' : 'textMuted'}
        isCentered
        style={period !== 'day' && styles.monthLabel}
      >
        {shortName}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: 6, paddingVertical: SPACING.tiny },
  // Arabic does not abbreviate month names, which would touch at the usual size.
  monthLabel: { fontSize: 11 },
  inSingleRow: { flex: 1 },
  inTwoRows: { width: '25%' },
});
