import type { Goal } from '../goal';
import { PERIODS, type Period } from '../period';
import type { StatisticsRange } from './statisticsPeriod';

/** What one bar can stand for. Weeks are offered so that a weekly goal has bars to compare with. */
export function getBarUnits(
  range: StatisticsRange,
  goal: Goal | null,
): Period[] {
  const isOfferedByUnit = {
    day: true,
    week: goal?.period === 'week' && range !== 'last7Days',
    month: range === 'last12Months' || range === 'allTime',
  };
  return PERIODS.filter(unit => isOfferedByUnit[unit]);
}
