import type { Counter } from '../../domain/counter';
import type { Statistics } from '../../domain/statistics/statistics';

/** The props that every panel of the Statistics screen takes. */
export interface StatisticsProps {
  counter: Counter;
  statistics: Statistics;
}
