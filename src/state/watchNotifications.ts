import { RejectionError } from '../domain/RejectionError';
import type { StepRequest } from '../services/Notifier';
import type { Unsubscribe } from '../services/Unsubscribe';
import { stepCounter } from './counting';
import { loadState } from './loadState';
import type { StateStore } from './StateStore';

const STEP_REJECTIONS = ['locked', 'atMax', 'counterNotFound'] as const;

type StepFailure = (typeof STEP_REJECTIONS)[number] | 'writeFailed';

/** Returns why the step was not counted, or null if it was. */
async function applyStep(
  store: StateStore,
  { counterId, idempotencyKey }: StepRequest,
): Promise<StepFailure | null> {
  // The press can launch the process, and the stored `dayStartHour` decides the step's day.
  await loadState(store);
  if (store.getState().status !== 'ready') {
    return 'writeFailed';
  }
  try {
    await stepCounter(store, counterId, 'inc', idempotencyKey);
    return null;
  } catch (error) {
    if (error instanceof RejectionError) {
      return (
        STEP_REJECTIONS.find(reason => reason === error.reason) ?? 'writeFailed'
      );
    }
    store.services.logError(error);
    return 'writeFailed';
  }
}

/** Reports a failure in a notification, because a headless task has no screen for a toast. */
async function handleStepRequest(
  store: StateStore,
  request: StepRequest,
): Promise<void> {
  const failure = await applyStep(store, request);
  if (failure === null) {
    return;
  }
  const { counterId } = request;
  const { t } = store.i18n;
  await store.services.notifier.displayNotification({
    counterId,
    title:
      store.getState().summaries.get(counterId)?.counter.name ??
      t('common.appName'),
    body: t(`reminders.notCounted.${failure}`),
  });
}

/** Handles presses on notifications and on their step action. */
export function watchNotifications(store: StateStore): Unsubscribe {
  const { notifier, logError } = store.services;
  const subscriptions = [
    notifier.onOpen(counterId =>
      store.setState({ openedCounterId: counterId }),
    ),
    notifier.onStep(request =>
      handleStepRequest(store, request).catch(logError),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
