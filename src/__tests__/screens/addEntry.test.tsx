import { act, screen } from '@testing-library/react-native';
import { renderDetail } from '../../../test/counterApp';
import { pickDateTime } from '../../../test/FakeDateTimePicker';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../test/interactions';
import { readEvents } from '../../../test/readEvents';
import { deleteCounter } from '../../state/counters';

async function renderAddEntry(...parameters: Parameters<typeof renderDetail>) {
  const app = await renderDetail(...parameters);
  await pressButton('Add entry');
  return app;
}

async function pickEarlierTime(day: string, time: string) {
  await selectOption('Earlier');
  await pressButton('Day');
  await pickDateTime(day);
  await pressButton('Time');
  await pickDateTime(time);
}

it('logs one step now by default and returns to Detail', async () => {
  const app = await renderAddEntry({ step: 2.5 });

  await pressButton('Save entry');

  expect(screen.getByLabelText('2.5 glasses')).toBeOnTheScreen();
  expect(await readEvents(app.database, app.counterId)).toMatchObject([
    { delta: 2.5, timestamp: app.clock.getTimestamp() },
  ]);
});

it('logs a decrease after the sign toggle', async () => {
  const app = await renderAddEntry();
  await fillField('Amount', '3');

  await pressButton('Change sign of Amount');
  await pressButton('Save entry');

  expect(await readEvents(app.database, app.counterId)).toMatchObject([
    { kind: 'dec', delta: -3 },
  ]);
});

it('reads the picked day and time in the local time zone', async () => {
  const app = await renderAddEntry({}, { timeZone: 'Asia/Tokyo' });

  await pickEarlierTime('2027-01-05', '08:00');
  await pressButton('Save entry');

  expect(await readEvents(app.database, app.counterId)).toMatchObject([
    { localDay: '2027-01-05', timestamp: Date.parse('2027-01-04T23:00Z') },
  ]);
});

describe('when the day starts at 03:00', () => {
  const settings = { dayStartHour: 3 };

  it('dates 01:00 after the midnight that ends the picked day', async () => {
    const app = await renderAddEntry({}, { settings });

    await pickEarlierTime('2027-01-04', '01:00');
    expect(
      screen.getByText(/early hours of Tuesday 5 January/),
    ).toBeOnTheScreen();
    await pressButton('Save entry');

    expect(await readEvents(app.database, app.counterId)).toMatchObject([
      { localDay: '2027-01-04', timestamp: Date.parse('2027-01-05T01:00Z') },
    ]);
  });

  it('counts for the day of a dot that is pressed at 01:00', async () => {
    const app = await renderDetail({}, { settings, now: '2027-01-08T01:00Z' });

    await pressButton('Tuesday 5 January, not counted');
    await pressButton('Save entry');

    expect(await readEvents(app.database, app.counterId)).toMatchObject([
      { localDay: '2027-01-05' },
    ]);
  });
});

it.each([
  ['0', 'Can’t be 0'],
  ['abc', 'This isn’t a number'],
  ['11', 'That would go above the maximum of 10'],
])('rejects the amount "%s" beside the field', async (text, expectedError) => {
  const app = await renderAddEntry({ max: 10 });

  await fillField('Amount', text);
  await pressButton('Save entry');

  expect(screen.getByHintText(expectedError)).toHaveDisplayValue(text);
  expect(await readEvents(app.database, app.counterId)).toEqual([]);
});

it('rejects a time in the future', async () => {
  const app = await renderAddEntry();

  await pickEarlierTime('2027-01-08', '12:01');
  await pressButton('Save entry');

  expect(
    screen.getByText('That time is still in the future'),
  ).toBeOnTheScreen();
  expect(await readEvents(app.database, app.counterId)).toEqual([]);
});

it('logs one entry for a double press on Save', async () => {
  const app = await renderAddEntry();
  app.database.writeDelay = 500;

  await pressButton('Save entry', 2);
  await screen.findByText('Entry added');

  expect(await readEvents(app.database, app.counterId)).toHaveLength(1);
});

it('keeps the typed amount after a failed write', async () => {
  const { database } = await renderAddEntry();
  await fillField('Amount', '42');
  database.failWrite();

  await pressButton('Save entry');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('42');
});

it('asks before it discards a typed amount', async () => {
  await renderAddEntry();
  await fillField('Amount', '42');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes without a question when nothing was edited', async () => {
  await renderAddEntry();

  await pressButton('Cancel');

  expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
});

it('closes when its counter is deleted', async () => {
  const { store, counterId } = await renderAddEntry();

  await act(() => deleteCounter(store, counterId));

  expect(await screen.findByText('No counters yet')).toBeOnTheScreen();
});
