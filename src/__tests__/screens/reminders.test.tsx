import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCounter, buildReminder } from '../../../test/factories';
import { pickDateTime } from '../../../test/FakeDateTimePicker';
import type { FakeNotifier } from '../../../test/fakeNotifier';
import {
  advanceTimers,
  fillField,
  findButton,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { Reminder } from '../../domain/reminder';

const MESSAGE_LABEL = 'Message (optional)';
const SWITCH_NAME = /^Reminder at/;

const water = buildCounter();

async function openDetail(
  schedules: Partial<Reminder>[],
  notifierState: Partial<FakeNotifier> = {},
) {
  const app = await renderApp({
    counters: [water],
    reminders: schedules.map(schedule =>
      buildReminder({ counterId: water.id, ...schedule }),
    ),
    beforeLaunch: ({ notifier }) => Object.assign(notifier, notifierState),
  });
  await pressButton('Water');
  return app;
}

async function openNewReminder(notifierState: Partial<FakeNotifier> = {}) {
  const app = await openDetail([], notifierState);
  await pressButton('Add reminder');
  return app;
}

function findSwitch() {
  return screen.findByRole('switch', { name: SWITCH_NAME });
}

describe('the editor', () => {
  it('names the next occurrence as the time changes', async () => {
    await openNewReminder();
    expect(screen.getByText('Next: tomorrow')).toBeOnTheScreen();

    await pressButton('Time');
    await pickDateTime('18:30');

    expect(screen.getByText('Next: today')).toBeOnTheScreen();
  });

  it('saves a custom reminder with its interval and anchor', async () => {
    await openNewReminder();

    await selectOption('Custom');
    await pressButton('More days between reminders');
    await pressButton('Start date');
    await pickDateTime('2027-01-08');
    await pressButton('Save reminder');

    expect(
      await screen.findByText(/^Every 3 days\sNext: Mon,? 11 Jan$/),
    ).toBeOnTheScreen();
  });

  it('dates a once reminder today if its time is still ahead', async () => {
    await openNewReminder();
    await selectOption('Once');

    await pressButton('Time');
    await pickDateTime('18:30');

    expect(screen.getByText('Next: today')).toBeOnTheScreen();
  });

  it('keeps the pattern of an imported custom reminder without an anchor', async () => {
    const { notifier } = await openDetail([
      { kind: 'custom', intervalDays: 30 },
    ]);
    const expectedTriggers = notifier.getTriggers();
    await pressButton('Reminder at 08:00');

    await pressButton('Save reminder');

    await findSwitch();
    expect(notifier.getTriggers()).toEqual(expectedTriggers);
  });

  it('refuses a once reminder in the past', async () => {
    const { store } = await openNewReminder();
    await selectOption('Once');
    await pressButton('Date');
    await pickDateTime('2027-01-08');
    expect(screen.getByText('Choose a time in the future')).toBeOnTheScreen();

    await pressButton('Save reminder');

    expect(store.getState().reminders).toEqual([]);
  });

  it('refuses a weekly reminder without a weekday', async () => {
    const { store } = await openNewReminder();
    await selectOption('Weekly');

    await pressButton('Save reminder');

    expect(screen.getAllByText('Choose at least one day')[0]).toBeOnTheScreen();
    expect(store.getState().reminders).toEqual([]);
  });

  it('replaces the trigger of an edited reminder', async () => {
    const { notifier } = await openDetail([{ kind: 'daily' }]);
    await pressButton('Reminder at 08:00');

    await pressButton('Time');
    await pickDateTime('21:15');
    await fillField(MESSAGE_LABEL, ' Drink up ');
    await pressButton('Save reminder');

    await findSwitch();
    expect(notifier.getTriggers()).toMatchObject([
      { body: 'Drink up', timestamp: Date.parse('2027-01-08T21:15Z') },
    ]);
  });

  it('saves the reminder disabled and shows an error when scheduling fails', async () => {
    await openNewReminder({ shouldFailSchedule: true });

    await pressButton('Save reminder');

    expect(await findSwitch()).not.toBeChecked();
    expect(
      screen.getByText(/^Couldn’t schedule this reminder/),
    ).toBeOnTheScreen();
  });

  it('keeps the typed message when the write fails', async () => {
    const { database } = await openNewReminder();
    await fillField(MESSAGE_LABEL, 'Drink up');
    database.failWrite();

    await pressButton('Save reminder');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Drink up')).toBeOnTheScreen();
  });

  it('creates one reminder when Save is pressed twice', async () => {
    const { store, database } = await openNewReminder();
    database.writeDelay = 1000;

    await pressButton('Save reminder');
    await pressButton('Save reminder');
    await advanceTimers(5000);

    expect(store.getState().reminders).toHaveLength(1);
  });

  it('asks before it discards an edit', async () => {
    await openNewReminder();
    await fillField(MESSAGE_LABEL, 'Drink up');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes without a question when nothing is edited', async () => {
    await openNewReminder();

    await pressButton('Cancel');

    expect(
      await screen.findByRole('heading', { name: 'Water' }),
    ).toBeOnTheScreen();
  });

  it('deletes a reminder after a confirmation', async () => {
    const { notifier } = await openDetail([{ kind: 'daily' }]);
    await pressButton('Reminder at 08:00');

    await pressButton('Delete reminder');
    await pressButton('Delete');

    await screen.findByRole('heading', { name: 'Water' });
    expect(screen.queryByText('08:00')).not.toBeOnTheScreen();
    expect(notifier.getTriggers()).toEqual([]);
  });

  it('says that delivery can be late where alarms are inexact', async () => {
    await openNewReminder({ isDeliveryExact: false });

    expect(screen.getByText(/up to an hour late/)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('cancels the trigger when a reminder is switched off', async () => {
    const { notifier } = await openDetail([{ enabled: true }]);

    await toggleSwitch(SWITCH_NAME);

    await waitFor(() => expect(notifier.getTriggers()).toEqual([]));
    expect(await findSwitch()).not.toBeChecked();
  });

  it('schedules the trigger when a reminder is switched on', async () => {
    const { notifier } = await openDetail([{ enabled: false }]);

    await toggleSwitch(SWITCH_NAME);

    await waitFor(() => expect(notifier.getTriggers()).toHaveLength(1));
    expect(await findSwitch()).toBeChecked();
  });

  it('shows a once reminder as done when its time passes', async () => {
    const { clock } = await openDetail([
      { kind: 'once', date: '2027-01-08', time: '12:01' },
    ]);
    expect(screen.queryByText('Done')).not.toBeOnTheScreen();

    clock.advanceTime(60_000);
    await advanceTimers(60_000);

    expect(screen.getByText('Done')).toBeOnTheScreen();
  });

  it('says so in the row of a reminder that exceeds the trigger limit', async () => {
    await openDetail(
      [{ kind: 'daily' }, { kind: 'weekly', weekdays: [1, 3] }],
      { triggerLimit: 2 },
    );

    expect(screen.getByText(/can’t hold more reminders/)).toHaveTextContent(
      /^Mon, Wed/,
    );
  });

  it('links to the settings after the permission is revoked', async () => {
    const { device, notifier } = await openDetail([{ kind: 'daily' }]);
    notifier.permission = 'denied';
    await act(() => device.emitForeground());

    await pressButton('Open settings');

    expect(notifier.openSettingsCount).toBe(1);
  });

  it('asks for the permission that an imported reminder lacks', async () => {
    const { notifier } = await openDetail([{ kind: 'daily' }], {
      permission: 'undetermined',
    });

    await pressButton('Allow notifications');

    await waitFor(() => expect(notifier.getTriggers()).toHaveLength(1));
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('a press on a notification', () => {
  it('opens Detail after a cold start', async () => {
    await renderApp({
      counters: [water],
      beforeLaunch: ({ notifier }) =>
        void notifier.pressNotification({ counterId: water.id }),
    });

    expect(
      await screen.findByRole('heading', { name: 'Water' }),
    ).toBeOnTheScreen();
  });

  it('opens Home if its counter is deleted', async () => {
    const { notifier } = await openDetail([]);

    await act(() => notifier.pressNotification({ counterId: 'deleted' }));

    expect(await findButton('New counter')).toBeOnTheScreen();
  });
});
