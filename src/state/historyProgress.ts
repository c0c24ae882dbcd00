import type { ProgressHandler } from '../storage/progress';
import type { StateStore } from './StateStore';

/** Publishes what `operation` reports as `historyProgress` until it settles. */
export async function trackHistoryProgress<Result>(
  store: StateStore,
  operation: (onProgress: ProgressHandler) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(historyProgress =>
      store.setState({ historyProgress }),
    );
  } finally {
    store.setState({ historyProgress: null });
  }
}
