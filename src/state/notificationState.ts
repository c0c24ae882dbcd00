import type { NotificationPermission } from '../services/Notifier';

/** What the last `syncReminders` run achieved for one reminder. */
export interface ScheduleResult {
  /** `unallocated`: the reminder has passed or exceeds `Notifier.triggerLimit`. */
  status: 'scheduled' | 'unallocated' | 'failed';
  scheduledIds: string[];
  /** The serialised text and triggers of a scheduled reminder. */
  fingerprint?: string;
}

export interface NotificationState {
  /** The counter of a tapped notification, until the navigator has opened it. */
  openedCounterId: string | null;
  /** Null until it is first read. */
  notificationPermission: NotificationPermission | null;
  /**
   * By reminder id. It is not stored, so each process recreates every trigger
   * once: a force-stop on Android clears the alarms but keeps their ids.
   */
  scheduleResults: ReadonlyMap<string, ScheduleResult>;
}

export const INITIAL_NOTIFICATION_STATE: NotificationState = {
  openedCounterId: null,
  notificationPermission: null,
  scheduleResults: new Map(),
};
