import { createCounterStore } from '../../../test/counterStore';
import { buildEntry } from '../../../test/factories';
import { editCounter } from '../../state/counters';
import { setCounterValue, stepCounter } from '../../state/counting';
import { addEntry, deleteEntry, undoLastEntry } from '../../state/historyEdits';
import { updateSettings } from '../../state/settings';

const DAILY = { autoResetPeriod: 'day' };

describe('after a tap misdated into the future', () => {
  const MISDATED_TIME = '2030-01-01T12:00Z';

  it('applies an added entry after an earlier set', async () => {
    const { store, counterId, clock, incrementAt } = await createCounterStore();
    await incrementAt(MISDATED_TIME);
    clock.setTime('2027-01-09T12:00Z');
    await setCounterValue(store, counterId, 70);
    await incrementAt('2027-01-10T12:00Z');

    const summary = await addEntry(
      store,
      counterId,
      buildEntry(5, '2027-01-10T08:00Z'),
    );

    expect(summary.value).toBe(76);
  });

  it('applies an added entry before a later set', async () => {
    const { store, counterId, clock, incrementAt } = await createCounterStore();
    await incrementAt(MISDATED_TIME, '2027-01-09T12:00Z');
    clock.setTime('2027-01-10T12:00Z');
    await setCounterValue(store, counterId, 70);

    const summary = await addEntry(
      store,
      counterId,
      buildEntry(5, '2027-01-10T08:00Z'),
    );

    expect(summary.value).toBe(70);
  });

  it('shows an added entry that is the first of today’s period', async () => {
    const { store, counterId, clock, incrementAt } =
      await createCounterStore(DAILY);
    await incrementAt(MISDATED_TIME, '2027-01-09T12:00Z');
    clock.setTime('2027-01-10T12:00Z');

    const summary = await addEntry(
      store,
      counterId,
      buildEntry(5, '2027-01-10T08:00Z'),
    );

    expect(summary.value).toBe(5);
  });

  it('shows an entry added to a period that started twice', async () => {
    const { store, counterId, incrementAt } = await createCounterStore(DAILY);
    await incrementAt('2027-01-09T07:00Z', MISDATED_TIME, '2027-01-09T12:00Z');

    const summary = await addEntry(
      store,
      counterId,
      buildEntry(5, '2027-01-09T08:00Z'),
    );

    expect(summary.value).toBe(6);
  });

  it.each([
    ['with events', '2027-01-09T20:00Z'],
    ['with no events', '2027-01-10T20:00Z'],
  ])(
    'keeps an entry for an earlier period %s out of today’s value',
    async (_, time) => {
      const { store, counterId, incrementAt } = await createCounterStore(DAILY);
      await incrementAt(
        MISDATED_TIME,
        '2027-01-09T12:00Z',
        '2027-01-11T12:00Z',
      );

      const summary = await addEntry(store, counterId, buildEntry(5, time));

      expect(summary.value).toBe(1);
    },
  );
});

describe('after a flight east', () => {
  it('shows an entry for today whose time precedes yesterday’s last tap', async () => {
    const { store, counterId, clock, incrementAt } = await createCounterStore(
      DAILY,
      { timeZone: 'America/New_York' },
    );
    await incrementAt('2027-01-07T22:00-05:00');
    clock.setTimeZone('Asia/Tokyo');
    clock.setTime('2027-01-08T23:00+09:00');

    const summary = await addEntry(
      store,
      counterId,
      buildEntry(5, '2027-01-08T09:00+09:00'),
    );

    expect(summary.value).toBe(5);
  });
});

describe('after the date moves back', () => {
  it('joins the streak when a tap fills the missed day', async () => {
    const { store, incrementAt, getSummary } = await createCounterStore(
      {},
      { deltaByDay: { '2027-01-06': 1, '2027-01-07': 1 } },
    );
    await incrementAt('2027-01-09T01:00Z');
    await updateSettings(store, { dayStartHour: 3 });

    await incrementAt('2027-01-09T01:05Z');

    expect(getSummary().streak).toMatchObject({ current: 4, longest: 4 });
  });

  it('rejects + on a past period’s value that is above a lowered max', async () => {
    const { store, counterId } = await createCounterStore(DAILY, {
      deltaByDay: { '2027-01-07': 8 },
      now: '2027-01-08T01:00Z',
    });
    await editCounter(store, counterId, { max: 5 });
    await updateSettings(store, { dayStartHour: 3 });

    await expect(stepCounter(store, counterId, 'inc')).rejects.toMatchObject({
      reason: 'atMax',
      bound: 5,
    });
  });

  it('ends the streak when Undo also removes a later day’s reset', async () => {
    const { store, counterId, incrementAt, readEvents } =
      await createCounterStore(DAILY);
    await incrementAt('2027-01-09T01:00Z', '2027-01-08T23:00Z');
    const [, firstTap] = await readEvents();
    await deleteEntry(store, firstTap);

    const summary = await undoLastEntry(store, counterId);

    expect(summary.streak).toMatchObject({ current: 0, longest: 0 });
  });
});
