import { useTranslation } from 'react-i18next';
import type { CounterSummary, DisplayedStreak } from '../domain/counterSummary';
import type { Goal, GoalProgress } from '../domain/goal';
import { addDays } from '../domain/localDay';
import { useFormatter } from '../i18n/LocaleProvider';
import { useDayText } from './useDayText';
import { useAppState } from './useStateStore';

interface CounterText {
  /** `8 glasses a day` or `At most 2 cups a day`. */
  describeGoal: (goal: Goal, unit: string) => string;
  /** `6 of 8 today` or `1 today, limit 2`. */
  describeGoalProgress: (progress: GoalProgress) => string;
  /** `Goal reached`, `Over the limit`, or null while the goal is open. */
  describeGoalStatus: (progress: GoalProgress) => string | null;
  /** `+40 today`, `Last counted yesterday` or `Not counted yet`. */
  describeActivity: (summary: CounterSummary) => string;
  /** `12-day streak` or `4-week streak`. */
  describeStreak: (streak: DisplayedStreak) => string;
}

/** The localised phrases that describe a counter's goal, activity and streak. */
export function useCounterText(): CounterText {
  const { t } = useTranslation();
  const { formatAmount, formatAmountWithUnit, formatSignedAmount } =
    useFormatter();
  const { describeDate } = useDayText();
  const today = useAppState(state => state.today);

  function describeActivity({ counter, todayNet }: CounterSummary): string {
    if (todayNet !== null) {
      return t('goal.activity.today', { net: formatSignedAmount(todayNet) });
    }
    // An imported counter can have a `lastActiveDate` and no events.
    const lastDay = counter.lastEventDay ?? counter.lastActiveDate;
    if (lastDay === null) {
      return t('goal.activity.never');
    }
    if (lastDay === addDays(today, -1)) {
      return t('goal.activity.lastCountedYesterday');
    }
    return t('goal.activity.lastCountedOn', {
      day: describeDate(lastDay, 'short'),
    });
  }

  return {
    describeGoal: ({ kind, period, amount }, unit) =>
      t(`goal.description.${kind}.${period}`, {
        // The user's unit is usually a plural, and has no singular form.
        amount: formatAmountWithUnit(amount, amount === 1 ? '' : unit),
      }),
    describeGoalProgress: ({ goal, net }) =>
      t(`goal.progress.${goal.kind}.${goal.period}`, {
        net: formatAmount(net),
        amount: formatAmount(goal.amount),
      }),
    describeGoalStatus: ({ status }) =>
      status === 'open' ? null : t(`goal.status.${status}`),
    describeActivity,
    describeStreak: ({ period, current }) =>
      t(`goal.streak.${period}`, { count: current }),
  };
}
