import {
  getLocalDay,
  getLocalTime,
  getTimestampAt,
  type LocalDay,
  type TimeZone,
} from '../domain/localDay';
import type { DateTimePickerProps } from '../services/DateTimePicker';

// The system picker exchanges instants and displays them in the system's time
// zone. These conversions use `timeZone`, because the zone of `Date` can be stale.

/** The day that a time is picked on. No time zone changes its offset on it. */
const REFERENCE_DAY = '2024-07-01';

/** The time that a day is picked at. A clock change can skip midnight. */
const REFERENCE_TIME = '12:00';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function getPickerDates(
  timeZone: TimeZone,
  { mode, value, minimumDay, maximumDay }: DateTimePickerProps,
): PickerDates {
  if (mode === 'time') {
    return { value: new Date(getTimestampAt(timeZone, REFERENCE_DAY, value)) };
  }
  const createDate = (day: LocalDay): Date =>
    new Date(getTimestampAt(timeZone, day, REFERENCE_TIME));
  return {
    value: createDate(value),
    minimumDate: minimumDay ? createDate(minimumDay) : undefined,
    maximumDate: maximumDay ? createDate(maximumDay) : undefined,
  };
}

/** Returns `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export function formatPickedDate(
  timeZone: TimeZone,
  mode: DateTimePickerProps['mode'],
  date: Date,
): string {
  const timestamp = date.getTime();
  const utcOffset = timeZone.getUtcOffset(timestamp);
  return mode === 'time'
    ? getLocalTime(timestamp, utcOffset)
    : getLocalDay(timestamp, utcOffset);
}
