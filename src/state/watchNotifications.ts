import type { Unsubscribe } from '../services/Unsubscribe';
import type { StateStore } from './StateStore';

export function watchNotifications(store: StateStore): Unsubscribe {
  return store.services.notifier.onOpen(counterId =>
    store.setState({ openedCounterId: counterId }),
  );
}
