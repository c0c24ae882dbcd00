import type { Reminder } from '../domain/reminder';
import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** A reminder with its localised text. */
export interface ReminderRequest extends Reminder {
  title: string;
  body: string;
  /** How many dated triggers a custom reminder gets, 1 to 10. */
  occurrenceCount: number;
}

/** Local scheduled notifications. */
export interface Notifier {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Returns the ids of the scheduled triggers. */
  schedule(reminder: ReminderRequest): Promise<string[]>;
  cancel(ids: string[]): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  onOpen(handler: (counterId: string) => void): Unsubscribe;
}
