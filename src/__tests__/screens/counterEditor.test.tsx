import { act, screen, within } from '@testing-library/react-native';
import { renderDetail } from '../../../test/counterApp';
import { buildCounter, buildCounterFields } from '../../../test/factories';
import { getCardNames } from '../../../test/home';
import {
  advanceTimers,
  fillField,
  pressButton,
  pressDialogButton,
  selectOption,
  toggleSwitch,
} from '../../../test/interactions';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import { deleteCounter, editCounter } from '../../state/counters';
import { readCounters } from '../../storage/counterRepository';

async function openNewCounter(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton('Create a counter');
  await fillField('Name', 'Bench press');
  return app;
}

async function openExistingCounter(
  ...parameters: Parameters<typeof renderDetail>
) {
  const app = await renderDetail(...parameters);
  await pressButton('Edit');
  return app;
}

describe('creating a counter', () => {
  it('needs only a name', async () => {
    const { database } = await openNewCounter();

    await pressButton('Save');

    expect(getCardNames()).toEqual(['Bench press']);
    expect(await readCounters(database)).toMatchObject([
      buildCounterFields({ name: 'Bench press' }),
    ]);
  });

  it('saves every field', async () => {
    const { database } = await openNewCounter();

    await selectOption('Coral');
    await fillField('Start value', '20');
    await fillField('Step', '2,5');
    await fillField('Unit', ' kg ');
    await pressButton('Goal');
    await selectOption('At most');
    await fillField('Amount', '1,000');
    await selectOption('A week');
    await selectOption('Monthly');
    await pressButton('Minimum, maximum and lock');
    await fillField('Minimum', '10');
    await fillField('Maximum', '200');
    await toggleSwitch('Lock');
    await pressButton('Save');

    expect(await readCounters(database)).toMatchObject([
      {
        color: '#FF8066',
        value: 20,
        startValue: 20,
        step: 2.5,
        suffix: 'kg',
        goal: { kind: 'atMost', amount: 1000, period: 'week' },
        autoResetPeriod: 'month',
        min: 10,
        max: 200,
        locked: true,
      },
    ]);
  });

  it('takes a negative start value from the sign button', async () => {
    const { database } = await openNewCounter();

    await fillField('Start value', '5');
    await pressButton('Change sign of Start value');
    await pressButton('Save');

    expect(await readCounters(database)).toMatchObject([{ value: -5 }]);
  });

  it('prefills the fields from a template', async () => {
    const { database } = await renderApp();

    await pressButton('Start with Water');
    await pressButton('Save');

    expect(await readCounters(database)).toMatchObject([
      {
        name: 'Water',
        suffix: 'glasses',
        autoResetPeriod: 'day',
        goal: { kind: 'atLeast', amount: 8, period: 'day' },
      },
    ]);
  });

  it('preselects a colour that no counter has', async () => {
    await renderApp({ counters: [buildCounter({ color: '#55A8FF' })] });

    await pressButton('New counter');

    expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
  });

  it('previews the card as the user types', async () => {
    await openNewCounter();

    await fillField('Start value', '20');
    await fillField('Step', '2.5');
    await fillField('Unit', 'kg');

    const queryOptions = { hidden: true };
    const preview = within(screen.getByTestId('counter-preview', queryOptions));
    expect(preview.getByText('Bench press', queryOptions)).toBeOnTheScreen();
    expect(preview.getByLabelText('20 kg', queryOptions)).toBeOnTheScreen();
    expect(
      preview.getByText('Each tap adds 2.5', queryOptions),
    ).toBeOnTheScreen();
  });

  it('creates one counter when Save is pressed twice', async () => {
    const { database } = await openNewCounter();
    database.writeDelay = 500;

    await pressButton('Save', 2);
    await advanceTimers(1500);

    expect(getCardNames()).toEqual(['Bench press']);
  });

  it('keeps the form after a failed write, so that Save can be retried', async () => {
    const { database } = await openNewCounter();
    database.failWrite();

    await pressButton('Save');
    await screen.findByText(/^Couldn’t save/);
    await pressButton('Save');

    expect(getCardNames()).toEqual(['Bench press']);
  });
});

describe('editing a counter', () => {
  it('keeps the value when the start value changes', async () => {
    const { database } = await openExistingCounter({ value: 5 });

    await fillField('Start value', '100');
    await pressButton('Save');

    expect(await readCounters(database)).toMatchObject([
      { startValue: 100, value: 5 },
    ]);
  });

  it('saves only the fields that the user changed', async () => {
    const { store, database, counterId } = await openExistingCounter();
    await fillField('Name', 'Tea');
    await act(() => editCounter(store, counterId, { locked: true }));

    await pressButton('Save');

    expect(await readCounters(database)).toMatchObject([
      { name: 'Tea', locked: true },
    ]);
  });

  it('keeps updatedAt when nothing changed', async () => {
    const updatedAt = '2027-01-02T09:00:00.000Z';
    const { database } = await openExistingCounter({
      updatedAt,
      goal: { kind: 'atLeast', amount: 8, period: 'day' },
    });

    await pressButton('Save');

    expect(await readCounters(database)).toMatchObject([{ updatedAt }]);
  });

  it('unlocks a locked counter', async () => {
    const { database } = await openExistingCounter({ locked: true });

    await pressButton('Minimum, maximum and lock');
    await toggleSwitch('Lock');
    await pressButton('Save');

    expect(await readCounters(database)).toMatchObject([{ locked: false }]);
  });

  it('keeps an imported colour selectable after another is chosen', async () => {
    await openExistingCounter({ color: '#123456' });

    await selectOption('Pink');
    await selectOption('Imported colour');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Imported colour',
    );
  });
});

describe('validation', () => {
  const getFieldError = (label: string) =>
    screen.getByLabelText(label).props.accessibilityHint as unknown;

  it.each([
    ['Name', '  ', 'Enter a name'],
    ['Start value', '', 'Enter a number'],
    ['Start value', 'ten', 'This isn’t a number'],
    ['Step', '0', 'Must be more than 0'],
  ])('refuses to save the %s "%s"', async (label, text, expectedError) => {
    const { database } = await openNewCounter();

    await fillField(label, text);
    await pressButton('Save');

    expect(getFieldError(label)).toBe(expectedError);
    expect(await readCounters(database)).toEqual([]);
  });

  it.each([
    ['Name', 'x'.repeat(41), 'Use 40 characters or fewer'],
    ['Unit', 'repetitions', 'Use 10 characters or fewer'],
    ['Step', '0.125', 'Use at most 2 decimal places'],
    [
      'Start value',
      '1000000000',
      'Use at most 9 digits before the decimal point',
    ],
  ])(
    'reports a %s past its limit before Save',
    async (label, text, expectedError) => {
      await openNewCounter();

      await fillField(label, text);

      expect(getFieldError(label)).toBe(expectedError);
    },
  );

  it('does not report an unfinished field before Save', async () => {
    await openNewCounter();

    await fillField('Step', '0.');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('expands a collapsed section that has an error on Save', async () => {
    await openNewCounter();
    await pressButton('Goal');
    await selectOption('At least');
    await pressButton('Goal');

    await pressButton('Save');

    expect(getFieldError('Amount')).toBe('Enter a number');
  });

  it('rejects a maximum below the current value', async () => {
    await openExistingCounter({ value: 12 });

    await pressButton('Minimum, maximum and lock');
    await fillField('Maximum', '10');
    await pressButton('Save');

    expect(getFieldError('Maximum')).toBe('Can’t be below the current value');
  });

  it('checks a bound against the value that starting over would give', async () => {
    const { database } = await openExistingCounter(
      {},
      { deltaByDay: { '2027-01-07': 56 } },
    );

    await pressButton('Goal');
    await selectOption('Daily');
    await pressButton('Minimum, maximum and lock');
    await fillField('Maximum', '10');
    await pressButton('Save');

    expect(await readCounters(database)).toMatchObject([{ max: 10 }]);
  });
});

describe('Cancel', () => {
  it('leaves at once when nothing was edited', async () => {
    await renderApp();
    await pressButton('Create a counter');

    await pressButton('Cancel');

    expect(screen.getByText('No counters yet')).toBeOnTheScreen();
  });

  it('keeps the typed text after Keep editing', async () => {
    await openNewCounter();

    await pressButton('Cancel');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bench press');
  });

  it('saves nothing after Discard', async () => {
    await openNewCounter();

    await pressButton('Cancel');
    await pressDialogButton('Discard');

    expect(await screen.findByText('No counters yet')).toBeOnTheScreen();
  });
});

it('closes when its counter is deleted', async () => {
  const { store, counterId } = await openExistingCounter();

  await act(() => deleteCounter(store, counterId));

  expect(await screen.findByText('No counters yet')).toBeOnTheScreen();
});
