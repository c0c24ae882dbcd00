import type { ComponentType } from 'react';
import type { LocalDay, LocalTime } from '../domain/localDay';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Accessible name. */
  label: string;
  /** `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
  value: LocalDay | LocalTime;
  minimumDay?: LocalDay;
  maximumDay?: LocalDay;
  /** Receives the selection in the format of `value`. */
  onChange: (value: string) => void;
  /** The picker closed its own dialog; the parent must unmount it. */
  onClose: () => void;
}

/**
 * The platform's picker, open while it is mounted: inline on iOS and a dialog
 * on Android. It reads the theme and the locale from context.
 */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
