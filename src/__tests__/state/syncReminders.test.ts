import { buildCounter, buildReminder } from '../../../test/factories';
import {
  createTestStore,
  flushPromises,
  type TestStoreOptions,
} from '../../../test/testStore';
import type { Reminder } from '../../domain/reminder';
import { archiveCounter, restoreCounter } from '../../state/archive';
import { deleteCounter, editCounter } from '../../state/counters';
import { stepCounter } from '../../state/counting';
import { refreshApp } from '../../state/lifecycle';
import { deleteReminder } from '../../state/reminders';
import { updateSettings } from '../../state/settings';
import { syncReminders } from '../../state/syncReminders';

const water = buildCounter();
const EVERY_TWO_DAYS = {
  kind: 'custom',
  date: '2027-01-09',
  intervalDays: 2,
} as const;

function launchWithReminders(
  schedules: Partial<Reminder>[],
  options: TestStoreOptions = {},
) {
  return createTestStore({
    counters: [water],
    reminders: schedules.map(schedule =>
      buildReminder({ counterId: water.id, ...schedule }),
    ),
    ...options,
  });
}

describe('triggers', () => {
  it('moves a custom reminder to the new time zone and leaves no old trigger', async () => {
    const { store, clock, notifier } = await launchWithReminders(
      [{ kind: 'custom', date: '2026-06-10', time: '22:00', intervalDays: 2 }],
      { now: '2026-06-10T13:00Z', timeZone: 'America/New_York' },
    );
    const expectedDays = [11, 13, 15, 17, 19, 21, 23, 25, 27, 29];

    clock.setTimeZone('America/Los_Angeles');
    await refreshApp(store);

    expect(notifier.getTriggers().map(trigger => trigger.timestamp)).toEqual(
      expectedDays.map(day => Date.parse(`2026-06-${day}T05:00Z`)),
    );
  });

  it('keeps the next occurrence of seven custom reminders within the iOS limit', async () => {
    const schedules = [2, 3, 4, 5, 6, 7, 9].map(month => ({
      ...EVERY_TWO_DAYS,
      date: `2027-0${month}-01`,
    }));

    const { notifier } = await launchWithReminders(schedules);

    const days = notifier.getTriggers().map(trigger => trigger.schedule.date);
    expect(days).toHaveLength(60);
    expect(days).toEqual(
      expect.arrayContaining(schedules.map(({ date }) => date)),
    );
  });

  it('refills a custom reminder to ten triggers at launch', async () => {
    const { clock, notifier, relaunch } = await launchWithReminders([
      EVERY_TWO_DAYS,
    ]);
    notifier.fireTrigger();
    clock.advanceDays(1);

    await relaunch();

    expect(notifier.getTriggers()).toHaveLength(10);
    expect(notifier.getTriggers()[9].schedule.date).toBe('2027-01-29');
  });

  it('cancels a trigger that the database does not know', async () => {
    const { store, notifier } = await launchWithReminders([]);
    await notifier.schedule({
      ...buildReminder({ counterId: 'deleted' }),
      title: 'Tea',
      body: 'Time to count Tea',
      stepActionTitle: null,
      occurrenceCount: 1,
    });

    await syncReminders(store);

    expect(notifier.getTriggers()).toEqual([]);
  });

  it('cancels the triggers of a deleted counter', async () => {
    const { store, notifier } = await launchWithReminders([EVERY_TWO_DAYS]);

    await deleteCounter(store, water.id);

    expect(notifier.getTriggers()).toEqual([]);
  });

  it('pauses the reminders of an archived counter', async () => {
    const { store, notifier } = await launchWithReminders([{ kind: 'daily' }], {
      isPro: true,
    });

    await archiveCounter(store, water.id);

    expect(notifier.getTriggers()).toEqual([]);
  });

  it('resumes the reminders of a restored counter', async () => {
    const { store, notifier } = await launchWithReminders([{ kind: 'daily' }], {
      counters: [{ ...water, archived: true }],
    });

    await restoreCounter(store, water.id);

    expect(notifier.getTriggers()).toHaveLength(1);
  });

  it('uses the calendar date before the counting day starts', async () => {
    const { notifier } = await launchWithReminders([{ time: '02:00' }], {
      now: '2027-01-09T01:00Z',
      settings: { dayStartHour: 3 },
    });

    expect(notifier.getTriggers()).toMatchObject([
      { timestamp: Date.parse('2027-01-09T02:00Z') },
    ]);
  });

  it('keeps the triggers while the permission is revoked', async () => {
    const { store, notifier } = await launchWithReminders([{ kind: 'daily' }]);
    notifier.permission = 'denied';

    await refreshApp(store);

    expect(notifier.getTriggers()).toHaveLength(1);
  });
});

describe('text', () => {
  it('follows an edit of the counter', async () => {
    const { store, notifier } = await launchWithReminders([{ kind: 'daily' }]);

    await editCounter(store, water.id, { name: 'Tea', step: 2.5 });

    expect(notifier.getTriggers()).toMatchObject([
      { title: 'Tea', body: 'Time to count Tea', stepActionTitle: '+2.5' },
    ]);
  });

  it('follows a change of language', async () => {
    const { store, notifier } = await launchWithReminders([{ kind: 'daily' }]);

    await updateSettings(store, { language: 'de' });

    expect(notifier.getTriggers()).toMatchObject([
      { body: 'Zeit zum Zählen: Water' },
    ]);
  });

  it('shows the message as typed', async () => {
    const { notifier } = await launchWithReminders([
      { message: 'Drink {{name}} & smile' },
    ]);

    expect(notifier.getTriggers()).toMatchObject([
      { body: 'Drink {{name}} & smile' },
    ]);
  });

  it('offers no step action for a locked counter', async () => {
    const { store, notifier } = await launchWithReminders([{ kind: 'daily' }]);

    await editCounter(store, water.id, { locked: true });

    expect(notifier.getTriggers()).toMatchObject([{ stepActionTitle: null }]);
  });
});

describe('a delayed alarm', () => {
  it.each([
    { kind: 'daily' },
    { kind: 'once', date: '2027-01-09' },
    EVERY_TWO_DAYS,
  ] as const)('is delivered once for a $kind reminder', async schedule => {
    const { store, clock, notifier } = await launchWithReminders([schedule]);
    clock.setTime('2027-01-09T08:20Z');

    await syncReminders(store);
    await syncReminders(store);

    expect(notifier.displayedNotifications).toMatchObject([{ title: 'Water' }]);
  });

  it('is not delivered for a deleted reminder', async () => {
    const { store, clock, notifier } = await launchWithReminders([
      { id: 'morning' },
    ]);
    clock.setTime('2027-01-09T08:20Z');

    await deleteReminder(store, 'morning');

    expect(notifier.displayedNotifications).toEqual([]);
  });
});

describe('a run', () => {
  it('skips the reminders that have not changed', async () => {
    const { store, notifier } = await launchWithReminders([EVERY_TWO_DAYS]);
    const schedule = jest.spyOn(notifier, 'schedule');

    await syncReminders(store);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('recreates pending triggers in a new process', async () => {
    const { notifier, relaunch } = await launchWithReminders([
      { kind: 'daily' },
    ]);
    const schedule = jest.spyOn(notifier, 'schedule');

    await relaunch();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('restores a trigger that the system dropped', async () => {
    const { store, notifier } = await launchWithReminders([{ kind: 'daily' }]);
    await notifier.cancel(await notifier.getScheduledIds());

    await syncReminders(store);

    expect(notifier.getTriggers()).toHaveLength(1);
  });

  it('loses no trigger if it never finishes', async () => {
    const { notifier, relaunch } = await launchWithReminders([EVERY_TWO_DAYS]);
    jest.spyOn(notifier, 'schedule').mockReturnValue(new Promise(() => {}));

    await relaunch();

    expect(notifier.getTriggers()).toHaveLength(10);
  });

  it('does not block a tap while it waits for the notifier', async () => {
    const { notifier, relaunch } = await launchWithReminders([
      { kind: 'daily' },
    ]);
    jest.spyOn(notifier, 'schedule').mockReturnValue(new Promise(() => {}));
    const { store } = await relaunch();

    const { summary } = await stepCounter(store, water.id, 'inc');

    expect(summary.value).toBe(1);
  });

  it('waits for the previous run', async () => {
    const { store, notifier } = await launchWithReminders([{ kind: 'daily' }]);
    const getScheduledIds = jest
      .spyOn(notifier, 'getScheduledIds')
      .mockReturnValue(new Promise(() => {}));

    void syncReminders(store);
    void syncReminders(store);
    await flushPromises();

    expect(getScheduledIds).toHaveBeenCalledTimes(1);
  });

  it('retries a reminder that the previous run failed to schedule', async () => {
    const { store, notifier } = await launchWithReminders([{ kind: 'daily' }], {
      beforeLaunch: services => (services.notifier.shouldFailSchedule = true),
    });
    notifier.shouldFailSchedule = false;

    await syncReminders(store);

    expect(notifier.getTriggers()).toHaveLength(1);
  });

  it('logs an error of the notifier instead of rejecting', async () => {
    const { store, notifier, loggedErrors } = await launchWithReminders([
      { kind: 'daily' },
    ]);
    const error = new Error('getScheduledIds failed');
    jest.spyOn(notifier, 'getScheduledIds').mockRejectedValue(error);

    await syncReminders(store);

    expect(loggedErrors).toEqual([error]);
  });
});
