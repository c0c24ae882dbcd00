import type { AdSlot } from './AdSlot';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { Database } from './Database';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './Device';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { Notifier } from './Notifier';

/** Everything platform-specific. An entry point builds it and passes it in. */
export interface Services {
  openDatabase: () => Promise<Database>;
  clock: Clock;
  device: Device;
  haptics: Haptics;
  notifier: Notifier;
  billing: Billing;
  fileSystem: FileSystem;
  AdSlot: AdSlot;
  DateTimePicker: DateTimePicker;
  /** Writes a handled error to the local log. */
  logError: (error: unknown) => void;
}
