import { act, screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../test/interactions';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { flushPromises } from '../../../test/testStore';
import { addDays } from '../../domain/localDay';

const MONDAY = '2027-01-04';
const MONDAY_MORNING = `${MONDAY}T08:00Z`;

/** The labels of the editor's goal options. */
interface GoalInput {
  kind: string;
  amount: string;
  period: string;
  startOver: string;
}

/** Creates the counter in the editor and opens its Detail. */
async function createAndOpenCounter(name: string, goal?: GoalInput) {
  await pressButton('Create a counter');
  await fillField('Name', name);
  if (goal) {
    await pressButton('Goal');
    await selectOption(goal.kind);
    await fillField('Amount', goal.amount);
    await selectOption(goal.period);
    await selectOption(goal.startOver);
  }
  await pressButton('Save');
  await pressButton(name);
}

/** Brings the app to the foreground at 08:00, `dayOffset` days after `MONDAY`. */
async function resumeOnDay({ clock, device }: RenderedApp, dayOffset: number) {
  clock.setTime(`${addDays(MONDAY, dayOffset)}T08:00Z`);
  await act(async () => {
    device.emitForeground();
    await flushPromises();
  });
}

it('starts water over the next morning, and keeps its history and streak', async () => {
  const app = await renderApp({ now: MONDAY_MORNING, isPro: true });
  await createAndOpenCounter('Water', {
    kind: 'At least',
    amount: '8',
    period: 'A day',
    startOver: 'Daily',
  });
  await pressButton('Increase Water', 8);

  await resumeOnDay(app, 1);

  expect(screen.getByLabelText('0')).toBeOnTheScreen();
  expect(screen.getByText('0 of 8 today')).toBeOnTheScreen();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  await pressButton('Statistics');
  expect(
    await screen.findByLabelText('Best day, 8, Yesterday'),
  ).toBeOnTheScreen();
});

it('counts four weeks of Monday, Wednesday and Friday at the gym as a 4-week streak', async () => {
  const app = await renderApp({ now: MONDAY_MORNING });
  await createAndOpenCounter('Gym', {
    kind: 'At least',
    amount: '3',
    period: 'A week',
    startOver: 'Weekly',
  });

  for (const weekOffset of [0, 7, 14, 21]) {
    for (const dayOffset of [0, 2, 4]) {
      await resumeOnDay(app, weekOffset + dayOffset);
      await pressButton('Increase Gym');
    }
  }

  expect(screen.getByText('4-week streak')).toBeOnTheScreen();
});

it('ends seven days without cigarettes on one entry, and restores them on Undo', async () => {
  const app = await renderApp({ now: MONDAY_MORNING });
  await createAndOpenCounter('Cigarettes', {
    kind: 'At most',
    amount: '0',
    period: 'A day',
    startOver: 'Daily',
  });

  await resumeOnDay(app, 7);
  expect(screen.getByText('7-day streak')).toBeOnTheScreen();

  await pressButton('Increase Cigarettes');
  expect(screen.getByText('0-day streak')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByText('7-day streak')).toBeOnTheScreen();
});

it('joins two streaks when the forgotten day between them is added', async () => {
  const app = await renderApp({ now: MONDAY_MORNING });
  await createAndOpenCounter('Reading');
  await pressButton('Increase Reading');
  await resumeOnDay(app, 2);
  await pressButton('Increase Reading');
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();

  await pressButton('Tuesday 5 January, not counted');
  await pressButton('Save entry');

  expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Longest 3 days')).toBeOnTheScreen();
});

it('plays the goal haptic once in full screen, at tap 108', async () => {
  const { haptics } = await renderApp();
  const countGoalHaptics = () =>
    haptics.playedPatterns.filter(pattern => pattern === 'goal').length;
  await createAndOpenCounter('Mantra', {
    kind: 'At least',
    amount: '108',
    period: 'A day',
    startOver: 'Daily',
  });
  await pressButton('Full screen');

  await pressButton('Increase Mantra', 107);
  expect(countGoalHaptics()).toBe(0);

  await pressButton('Increase Mantra');
  expect(countGoalHaptics()).toBe(1);

  await pressButton('Increase Mantra');
  expect(countGoalHaptics()).toBe(1);
  expect(screen.getByLabelText('109')).toBeOnTheScreen();
});
