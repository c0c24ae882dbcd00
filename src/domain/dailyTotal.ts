import { roundAmount, sumAmounts } from './amount';
import type { DayRange, LocalDay } from './localDay';

/** The aggregate of one counter's events on one local day. */
export interface DailyTotal {
  localDay: LocalDay;
  /** 0 or more. */
  positiveDeltaSum: number;
  /** 0 or less. */
  negativeDeltaSum: number;
  /** The `valueAfter` of the day's last event. */
  closingValue: number;
  /**
   * The `sortKey` of the day's last event. After a flight west, a later day can
   * close before an earlier one.
   */
  closingSortKey: number;
  /** Events whose origin is `user`. */
  userEventCount: number;
  /** `inc` and `set` events. */
  activeEventCount: number;
}

export function getDailyNet(
  total: Pick<DailyTotal, 'positiveDeltaSum' | 'negativeDeltaSum'>,
): number {
  return roundAmount(total.positiveDeltaSum + total.negativeDeltaSum);
}

export function sumDailyNets(totals: DailyTotal[]): number {
  return sumAmounts(totals.map(getDailyNet));
}

export function filterTotals(
  totals: DailyTotal[],
  range: DayRange,
): DailyTotal[] {
  return totals.filter(
    ({ localDay }) => localDay >= range.firstDay && localDay <= range.lastDay,
  );
}
