import { buildCounter, buildReminder } from '../../../test/factories';
import { createTestStore } from '../../../test/testStore';
import {
  createReminder,
  disableReminder,
  editReminder,
} from '../../state/reminders';

const water = buildCounter();
const reminder = buildReminder({ counterId: water.id });

it('stores the ids of the scheduled triggers', async () => {
  const { store, notifier } = await createTestStore({ counters: [water] });

  await createReminder(store, water.id, {
    ...reminder,
    kind: 'weekly',
    weekdays: [1, 3],
  });

  const [{ scheduledIds }] = store.getState().reminders;
  expect(scheduledIds).toHaveLength(2);
  expect(scheduledIds).toEqual(await notifier.getScheduledIds());
});

it('rejects a once reminder in the past', async () => {
  const { store } = await createTestStore({ counters: [water] });

  const outcome = createReminder(store, water.id, {
    ...reminder,
    kind: 'once',
    date: '2027-01-08',
  });

  await expect(outcome).rejects.toMatchObject({ reason: 'pastReminder' });
  expect(store.getState().reminders).toEqual([]);
});

it('does not ask for permission at launch', async () => {
  const { notifier } = await createTestStore({
    counters: [water],
    reminders: [reminder],
    beforeLaunch: services => (services.notifier.permission = 'undetermined'),
  });

  expect(notifier.permission).toBe('undetermined');
});

it('leaves no trigger of a reminder whose edit failed to schedule', async () => {
  const { store, notifier } = await createTestStore({
    counters: [water],
    reminders: [reminder],
  });
  notifier.shouldFailSchedule = true;

  await editReminder(store, reminder.id, { ...reminder, message: 'Drink up' });

  expect(notifier.getTriggers()).toEqual([]);
});

it('keeps the previous reminder and its trigger when the write fails', async () => {
  const { store, database, notifier } = await createTestStore({
    counters: [water],
    reminders: [reminder],
  });
  database.failWrite();

  const outcome = editReminder(store, reminder.id, {
    ...reminder,
    time: '21:00',
  });

  await expect(outcome).rejects.toThrow('disk is full');
  expect(store.getState().reminders).toMatchObject([{ time: '08:00' }]);
  expect(notifier.getTriggers()).toMatchObject([
    { schedule: { time: '08:00' } },
  ]);
});

it('advances updatedAt when a reminder is disabled', async () => {
  const { store } = await createTestStore({
    counters: [water],
    reminders: [reminder],
  });

  await disableReminder(store, reminder.id);

  expect(store.getState().reminders).toMatchObject([
    { updatedAt: '2027-01-08T12:00:00.000Z' },
  ]);
});

it('keeps updatedAt when it schedules a stored reminder', async () => {
  const { store } = await createTestStore({
    counters: [water],
    reminders: [reminder],
  });

  expect(store.getState().reminders).toMatchObject([
    { updatedAt: reminder.updatedAt },
  ]);
});
