import { fromHundredths, toHundredths } from '../domain/amount';
import type { AutoResetPeriod, Counter } from '../domain/counter';
import type { Goal } from '../domain/goal';

/** The columns that events change. */
type TallyColumns = {
  value: number;
  current_streak: number;
  longest_streak: number;
  last_active_date: string | null;
  last_sort_key: number | null;
  last_event_day: string | null;
  goal_current_streak: number;
  goal_longest_streak: number;
  goal_open_period_start: string | null;
};

export type CounterRow = TallyColumns & {
  id: string;
  name: string;
  color: string;
  start_value: number;
  step: number;
  suffix: string;
  min_value: number | null;
  max_value: number | null;
  locked: number;
  category_id: string | null;
  auto_reset_period: AutoResetPeriod;
  goal_kind: Goal['kind'] | null;
  goal_amount: number | null;
  goal_period: Goal['period'] | null;
  initial_value: number;
  archived: number;
  sort_order: number;
  created_at: string;
  created_day: string;
  updated_at: string;
};

export function encodeTally(counter: Counter): TallyColumns {
  return {
    value: toHundredths(counter.value),
    current_streak: counter.currentStreak,
    longest_streak: counter.longestStreak,
    last_active_date: counter.lastActiveDate,
    last_sort_key: counter.lastSortKey,
    last_event_day: counter.lastEventDay,
    goal_current_streak: counter.goalStreak?.current ?? 0,
    goal_longest_streak: counter.goalStreak?.longest ?? 0,
    goal_open_period_start: counter.goalStreak?.openPeriodStart ?? null,
  };
}

export function encodeCounter(counter: Counter): CounterRow {
  const { min, max, goal } = counter;
  return {
    id: counter.id,
    name: counter.name,
    color: counter.color,
    start_value: toHundredths(counter.startValue),
    step: toHundredths(counter.step),
    suffix: counter.suffix,
    min_value: min === null ? null : toHundredths(min),
    max_value: max === null ? null : toHundredths(max),
    locked: Number(counter.locked),
    category_id: counter.categoryId,
    auto_reset_period: counter.autoResetPeriod,
    goal_kind: goal && goal.kind,
    goal_amount: goal && toHundredths(goal.amount),
    goal_period: goal && goal.period,
    initial_value: toHundredths(counter.initialValue),
    archived: Number(counter.archived),
    sort_order: counter.sortOrder,
    created_at: counter.createdAt,
    created_day: counter.createdDay,
    updated_at: counter.updatedAt,
    ...encodeTally(counter),
  };
}

function decodeGoal({
  goal_kind,
  goal_amount,
  goal_period,
}: CounterRow): Goal | null {
  if (goal_kind === null || goal_amount === null || goal_period === null) {
    return null;
  }
  return {
    kind: goal_kind,
    amount: fromHundredths(goal_amount),
    period: goal_period,
  };
}

export function decodeCounter(row: CounterRow): Counter {
  return {
    id: row.id,
    name: row.name,
    color: row.color,
    startValue: fromHundredths(row.start_value),
    step: fromHundredths(row.step),
    suffix: row.suffix,
    min: row.min_value === null ? null : fromHundredths(row.min_value),
    max: row.max_value === null ? null : fromHundredths(row.max_value),
    locked: row.locked === 1,
    categoryId: row.category_id,
    autoResetPeriod: row.auto_reset_period,
    goal: decodeGoal(row),
    initialValue: fromHundredths(row.initial_value),
    archived: row.archived === 1,
    sortOrder: row.sort_order,
    createdAt: row.created_at,
    createdDay: row.created_day,
    updatedAt: row.updated_at,
    value: fromHundredths(row.value),
    currentStreak: row.current_streak,
    longestStreak: row.longest_streak,
    lastActiveDate: row.last_active_date,
    lastSortKey: row.last_sort_key,
    lastEventDay: row.last_event_day,
    goalStreak:
      row.goal_open_period_start === null
        ? null
        : {
            current: row.goal_current_streak,
            longest: row.goal_longest_streak,
            openPeriodStart: row.goal_open_period_start,
          },
  };
}
