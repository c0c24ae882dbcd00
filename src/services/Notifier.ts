import type { Reminder } from '../domain/reminder';
import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Localised plain text. A tap on the notification opens `counterId`. */
export interface NotificationContent {
  counterId: string;
  title: string;
  body: string;
}

/** A reminder with its localised text. */
export interface ReminderRequest extends Reminder, NotificationContent {
  /** The title of the action that adds one step, or null for no action. */
  stepActionTitle: string | null;
  /** How many dated triggers a custom reminder gets, 1 to 10. */
  occurrenceCount: number;
}

/** Localised text that the operating system stores apart from the notifications. */
export interface NotifierLabels {
  /** Names the Android channel in the system settings. */
  channelName: string;
  /** Every distinct `stepActionTitle` in use. */
  stepActionTitles: string[];
}

/** A press on a notification's step action. */
export interface StepRequest {
  counterId: string;
  /** The same for every event of one delivery, and different for the next delivery. */
  idempotencyKey: string;
}

/** Local scheduled notifications. */
export interface Notifier {
  /** How many triggers can be pending at once. */
  readonly triggerLimit: number;
  /** False where the system may delay a notification to save battery. */
  readonly isDeliveryExact: boolean;
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Opens the app's notification settings in the system settings. */
  openSettings(): Promise<void>;
  /** Must precede `schedule`. */
  setLabels(labels: NotifierLabels): Promise<void>;
  /**
   * Schedules the triggers that `listTriggers` gives, and returns their ids. A
   * pending trigger with the same id is replaced.
   */
  schedule(reminder: ReminderRequest): Promise<string[]>;
  /** Notifications that were already delivered stay visible. */
  cancel(ids: string[]): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Displays the notifications of `reminderIds` that are due but that the system has delayed. */
  deliverOverdue(reminderIds: string[]): Promise<void>;
  /** Displays a notification now. */
  displayNotification(content: NotificationContent): Promise<void>;
  /** A tap that precedes the subscription is delivered once `handler` subscribes. */
  onOpen(handler: (counterId: string) => void): Unsubscribe;
  /** Queues like `onOpen`. A headless task runs until `handler` settles. */
  onStep(handler: (request: StepRequest) => Promise<void>): Unsubscribe;
}
