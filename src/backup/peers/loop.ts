import { fromHundredths, roundAmount } from '../../domain/amount';
import type { Goal } from '../../domain/goal';
import { countDaysBetween } from '../../domain/localDay';
import type { Period } from '../../domain/period';
import type { ImportNotice } from '../ImportContent';
import { readLoopArchive } from './loopArchive';
import {
  CHECKMARK_SCALE,
  CHECKMARK_VALUES,
  parseCheckmarks,
  parseHabits,
  type Checkmark,
  type Habit,
} from './loopRows';
import type { PeerCounter, PeerExport } from './PeerExport';

const PERIOD_BY_DAY_COUNT: Partial<Record<number, Period>> = {
  1: 'day',
  7: 'week',
  30: 'month',
  31: 'month',
};

const CHECKMARK_UNITS_PER_HUNDREDTH = CHECKMARK_SCALE / 100;

/** 0 for a day on which the user recorded nothing. `YES_AUTO` is derived from the frequency. */
function convertAmount(
  value: number,
  isNumeric: boolean,
  notices: Set<ImportNotice>,
): number {
  if (!isNumeric) {
    return value === CHECKMARK_VALUES.YES_MANUAL ? 1 : 0;
  }
  if (value <= CHECKMARK_VALUES.SKIP) {
    return 0;
  }
  if (value % CHECKMARK_UNITS_PER_HUNDREDTH !== 0) {
    notices.add('amountRounded');
  }
  return fromHundredths(Math.round(value / CHECKMARK_UNITS_PER_HUNDREDTH));
}

/** A numeric habit's target, or a yes-or-no habit's frequency. */
function convertGoal(
  habit: Habit,
  isNumeric: boolean,
  notices: Set<ImportNotice>,
): Goal | undefined {
  const period =
    PERIOD_BY_DAY_COUNT[habit.FrequencyDenominator ?? habit.Interval ?? 0];
  const target = isNumeric
    ? habit['Target Value']
    : (habit.FrequencyNumerator ?? habit.NumRepetitions);
  if (period === undefined || target === undefined) {
    notices.add('goalOmitted');
    return undefined;
  }
  const amount = roundAmount(target);
  if (amount !== target) {
    notices.add('amountRounded');
  }
  if (isNumeric && habit['Target Type'] === 'AT_MOST') {
    return { kind: 'atMost', amount, period };
  }
  return amount > 0 ? { kind: 'atLeast', amount, period } : undefined;
}

function convertHabit(
  habit: Habit,
  checkmarks: Checkmark[],
  notices: Set<ImportNotice>,
): PeerCounter {
  // Before Loop 2.3.1 only the values tell the type.
  const isNumeric =
    habit.Type === 'NUMERICAL' ||
    checkmarks.some(({ Value }) => Value > CHECKMARK_VALUES.SKIP);
  const entries = checkmarks
    .map(checkmark => ({
      time: checkmark.Date,
      amount: convertAmount(checkmark.Value, isNumeric, notices),
    }))
    .filter(entry => entry.amount > 0)
    .sort((left, right) => countDaysBetween(right.time, left.time));
  return {
    name: habit.Name,
    entries,
    unit: habit.Unit,
    color: habit.Color,
    goal: convertGoal(habit, isNumeric, notices),
    archived: habit['Archived?'] === 'true',
  };
}

/** Parses the zip of Loop Habit Tracker's "Export as CSV", from version 1.7 on. */
export function parseLoopExport(bytes: Uint8Array): PeerExport {
  const { habits, checkmarksByPosition } = readLoopArchive(bytes);
  const notices = new Set<ImportNotice>(['loopOmissions']);
  const counters = parseHabits(habits).map(habit => {
    const file = checkmarksByPosition.get(habit.Position);
    return convertHabit(habit, file ? parseCheckmarks(file) : [], notices);
  });
  return { source: 'loop', counters, notices };
}
