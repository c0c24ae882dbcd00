import { millisecondsInMinute } from 'date-fns/constants';
import type { Unsubscribe } from '../services/Unsubscribe';
import { verifyEntitlement, watchEntitlement } from './entitlement';
import { loadState } from './loadState';
import type { StateStore } from './StateStore';
import { syncReminders } from './syncReminders';
import { getTimeContext } from './timeContext';
import { watchNotifications } from './watchNotifications';

/** Runs at launch, on foreground and on Retry. It does not wait for `Billing`. */
export async function refreshApp(store: StateStore): Promise<void> {
  store.setState({ hasAdFailed: false });
  await loadState(store);
  if (store.getState().status === 'ready') {
    void verifyEntitlement(store);
    await syncReminders(store);
  }
}

/** Checks on every full minute, which also catches a change of clock or time zone. */
function watchDayBoundary(store: StateStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleCheck(): void {
    const elapsedTime =
      store.services.clock.getTimestamp() % millisecondsInMinute;
    timer = setTimeout(() => {
      if (getTimeContext(store).today !== store.getState().today) {
        void loadState(store);
      }
      scheduleCheck();
    }, millisecondsInMinute - elapsedTime);
  }

  scheduleCheck();
  return () => clearTimeout(timer);
}

/** Loads the state and keeps it current until the returned function is called. */
export function startApp(store: StateStore): Unsubscribe {
  const subscriptions = [
    store.services.device.onForeground(() => void refreshApp(store)),
    watchDayBoundary(store),
    watchEntitlement(store),
    watchNotifications(store),
  ];
  void refreshApp(store);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
