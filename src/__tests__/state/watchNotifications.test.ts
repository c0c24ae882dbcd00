import { buildCounter, buildReminder } from '../../../test/factories';
import {
  createTestStore,
  type TestStoreOptions,
} from '../../../test/testStore';
import type { Counter } from '../../domain/counter';
import { deleteCounter, editCounter } from '../../state/counters';
import type { StateStore } from '../../state/StateStore';

const COUNTER_ID = 'water';

/** Launches the app and delivers a daily reminder. */
async function deliverReminder(overrides: Partial<Counter> = {}) {
  const app = await createTestStore({
    counters: [buildCounter({ id: COUNTER_ID, ...overrides })],
    reminders: [buildReminder({ counterId: COUNTER_ID })],
  });
  return { ...app, notification: app.notifier.fireTrigger() };
}

/** Presses the step action before the store exists. */
async function launchFromStepAction(options: TestStoreOptions) {
  const { notification } = await deliverReminder();
  return createTestStore({
    ...options,
    counters: [buildCounter({ id: COUNTER_ID })],
    beforeLaunch(services) {
      options.beforeLaunch?.(services);
      void services.notifier.pressStepAction(notification);
    },
  });
}

function getValue(store: StateStore) {
  return store.getState().summaries.get(COUNTER_ID)?.value;
}

it('adds one step', async () => {
  const { store, notifier, notification } = await deliverReminder({
    step: 2.5,
  });

  await notifier.pressStepAction(notification);

  expect(getValue(store)).toBe(2.5);
});

it('counts a duplicated event once', async () => {
  const { store, notifier, notification } = await deliverReminder();

  await Promise.all([
    notifier.pressStepAction(notification),
    notifier.pressStepAction(notification),
  ]);

  expect(getValue(store)).toBe(1);
});

it('ignores an event that is replayed in a new process', async () => {
  const { notifier, notification, relaunch } = await deliverReminder();
  await notifier.pressStepAction(notification);
  const { store } = await relaunch();

  await notifier.pressStepAction(notification);

  expect(getValue(store)).toBe(1);
});

it('counts the next delivery of the same trigger again', async () => {
  const { store, notifier, notification } = await deliverReminder();
  await notifier.pressStepAction(notification);

  await notifier.pressStepAction(notifier.fireTrigger(notification.id));

  expect(getValue(store)).toBe(2);
});

it('applies the stored dayStartHour to a step that launches the process', async () => {
  const { store } = await launchFromStepAction({
    now: '2027-01-09T01:00Z',
    settings: { dayStartHour: 3 },
  });

  expect(store.getState().summaries.get(COUNTER_ID)?.counter).toMatchObject({
    value: 1,
    lastActiveDate: '2027-01-08',
  });
});

describe('a step that is not counted displays a notification', () => {
  it('says that the counter is locked', async () => {
    const { store, notifier, notification } = await deliverReminder();
    await editCounter(store, COUNTER_ID, { locked: true });

    await notifier.pressStepAction(notification);

    expect(notifier.displayedNotifications.at(-1)).toEqual({
      counterId: COUNTER_ID,
      title: 'Water',
      body: 'Not counted: this counter is locked.',
    });
  });

  it('says that the counter is at its maximum', async () => {
    const { notifier, notification } = await deliverReminder({
      value: 8,
      max: 8,
    });

    await notifier.pressStepAction(notification);

    expect(notifier.displayedNotifications.at(-1)?.body).toContain(
      'at its maximum',
    );
  });

  it('says that the counter is deleted', async () => {
    const { store, notifier, notification } = await deliverReminder();
    await deleteCounter(store, COUNTER_ID);

    await notifier.pressStepAction(notification);

    expect(notifier.displayedNotifications.at(-1)?.body).toContain(
      'has been deleted',
    );
  });

  it('reports a failed write', async () => {
    const { database, notifier, notification } = await deliverReminder();
    database.shouldFailWrites = true;

    await notifier.pressStepAction(notification);

    expect(notifier.displayedNotifications.at(-1)?.body).toContain(
      'couldn’t be saved',
    );
  });

  it('reports a database that does not open', async () => {
    const { notifier } = await launchFromStepAction({
      beforeLaunch(services) {
        services.openDatabase = () =>
          Promise.reject(new Error('SQLITE_CANTOPEN'));
      },
    });

    expect(notifier.displayedNotifications.at(-1)?.body).toContain(
      'couldn’t be saved',
    );
  });
});
