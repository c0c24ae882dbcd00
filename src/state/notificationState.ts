export interface NotificationState {
  /** The counter of a tapped notification, until the navigator has opened it. */
  openedCounterId: string | null;
}

export const INITIAL_NOTIFICATION_STATE: NotificationState = {
  openedCounterId: null,
};
