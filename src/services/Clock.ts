import type { TimeZone } from '../domain/localDay';

/**
 * The current time and time zone. `Date` is no substitute: Hermes keeps the
 * previous time zone until the process ends.
 */
export interface Clock extends TimeZone {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number;
}
