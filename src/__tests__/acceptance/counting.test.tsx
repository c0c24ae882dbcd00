import { screen, within } from '@testing-library/react-native';
import { buildCounter, buildReminder } from '../../../test/factories';
import { getCardNames, swipeCard } from '../../../test/home';
import {
  getButton,
  pressButton,
  pressDialogButton,
} from '../../../test/interactions';
import { readEvents } from '../../../test/readEvents';
import { renderApp } from '../../../test/renderApp';
import { readCounter, readCounters } from '../../storage/counterRepository';
import { readReminders } from '../../storage/reminderRepository';

const NOW = '2027-01-08T12:00Z';

it('check 2: two taps with step 2.5 show "5 kg" and log two inc events', async () => {
  const counter = buildCounter({ name: 'Bench', step: 2.5, suffix: 'kg' });
  const { database } = await renderApp({ counters: [counter] });

  await pressButton('Increase Bench', 2);

  expect(await screen.findByLabelText('5 kg')).toBeOnTheScreen();
  expect(await readEvents(database, counter.id)).toMatchObject([
    { kind: 'inc', delta: 2.5, valueAfter: 2.5 },
    { kind: 'inc', delta: 2.5, valueAfter: 5 },
  ]);
});

it('check 3: a tap on a locked counter keeps the value and shows "Locked"', async () => {
  const counter = buildCounter({ value: 7, locked: true });
  const { database } = await renderApp({ counters: [counter] });

  await pressButton('Increase Water');

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
  expect(within(getButton('Water')).getByText('7')).toBeOnTheScreen();
  expect(await readCounter(database, counter.id)).toMatchObject({ value: 7 });
});

it('check 4: a tap at the maximum keeps the value and logs no event', async () => {
  const counter = buildCounter({ value: 10, max: 10 });
  const { database } = await renderApp({ counters: [counter] });

  await pressButton('Increase Water');

  expect(
    await screen.findByText('Already at the maximum of 10'),
  ).toBeOnTheScreen();
  expect(within(getButton('Water')).getByText('10')).toBeOnTheScreen();
  expect(await readEvents(database, counter.id)).toEqual([]);
});

it('check 5: after a swipe, Cancel keeps the counter and Delete removes it with its reminders', async () => {
  const counter = buildCounter();
  const { database, notifier } = await renderApp({
    counters: [counter],
    reminders: [buildReminder({ counterId: counter.id })],
  });

  await swipeCard('Water');
  expect(
    await screen.findByText('Delete this counter and its history?'),
  ).toBeOnTheScreen();
  await pressDialogButton('Cancel');
  expect(getCardNames()).toEqual(['Water']);
  expect(notifier.getTriggers()).toHaveLength(1);

  await swipeCard('Water');
  await pressDialogButton('Delete');
  expect(await screen.findByText('No counters yet')).toBeOnTheScreen();
  expect(await readCounters(database)).toEqual([]);
  expect(await readReminders(database)).toEqual([]);
  expect(notifier.getTriggers()).toEqual([]);
});

it('check 6: a tap today extends a streak of 3 that was last active yesterday', async () => {
  const counter = buildCounter({
    value: 20,
    lastActiveDate: '2027-01-07',
    currentStreak: 3,
    longestStreak: 3,
  });
  const { database } = await renderApp({ counters: [counter], now: NOW });

  await pressButton('Increase Water');

  expect(await within(getButton('Water')).findByText('4')).toBeOnTheScreen();
  expect(await readCounter(database, counter.id)).toMatchObject({
    currentStreak: 4,
    longestStreak: 4,
  });
});

it('check 7: a streak last active three days ago shows 0 and keeps its longest', async () => {
  const counter = buildCounter({
    lastActiveDate: '2027-01-05',
    currentStreak: 5,
    longestStreak: 9,
  });
  await renderApp({ counters: [counter], now: NOW });
  expect(getButton('Water')).not.toHaveAccessibilityValue({ text: /streak/ });

  await pressButton('Water');

  expect(await screen.findByText('0-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Longest 9 days')).toBeOnTheScreen();
});
