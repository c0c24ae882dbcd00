import fc from 'fast-check';
import { createProStore, listSummaries } from '../../../test/backupHelpers';
import { runCleanups } from '../../../test/cleanup';
import { buildCounter } from '../../../test/factories';
import { assertConsistency } from '../../../test/faults/consistency';
import {
  counterFieldsArbitrary,
  runUserActions,
  userActionsArbitrary,
} from '../../../test/userActions';
import { ALL_DAYS } from '../../domain/localDay';
import { computeStreak, getDisplayedStreak } from '../../domain/streak';
import { setCounterValue } from '../../state/counting';
import { undoLastEntry } from '../../state/historyEdits';
import { loadState } from '../../state/loadState';
import { readActiveDays } from '../../storage/dailyTotalRepository';

const PARAMETERS = { seed: 20270108, numRuns: 25 };

/** Each session runs with its own clock error and first weekday. */
const sessionsArbitrary = fc.array(
  fc.record({
    dayOffset: fc.constantFrom(0, 0, 1, -1, 2, 4, -4, 1000, -1000),
    localeTag: fc.constantFrom('en-GB', 'en-US'),
    actions: userActionsArbitrary,
  }),
  { minLength: 1, maxLength: 5 },
);

/** Calls `check` for each counter, on a correct clock, after sessions one day apart. */
async function assertAfterSessions(check) {
  const property = fc.asyncProperty(
    counterFieldsArbitrary,
    sessionsArbitrary,
    async (fields, sessions) => {
      const app = await createProStore({ counters: [buildCounter(fields)] });
      for (const { dayOffset, localeTag, actions } of sessions) {
        app.clock.advanceDays(1 + dayOffset);
        app.device.localeTags = [localeTag];
        await loadState(app.store);
        await runUserActions(app, actions);
        app.clock.advanceDays(-dayOffset);
      }
      await loadState(app.store);
      for (const summary of listSummaries(app)) {
        await check(app, summary);
      }
    },
  );
  await fc.assert(property.afterEach(runCleanups), PARAMETERS);
}

it('keeps values, totals and events in agreement', async () => {
  await assertAfterSessions(assertConsistency);
});

it('shows the streak of the recorded days', async () => {
  await assertAfterSessions(async ({ store, database }, { counter }) => {
    const { today } = store.getState();
    // A misdated day counts only once it has passed, or a tap has joined it.
    const activeDays = (
      await readActiveDays(database, counter.id, ALL_DAYS)
    ).filter(day => day < today || day <= counter.lastActiveDate);
    const expected = computeStreak(activeDays, today);

    expect(getDisplayedStreak(counter, today)).toBe(
      getDisplayedStreak(expected, today),
    );
  });
});

it('shows the goal streak that the daily totals give', async () => {
  await assertAfterSessions(
    async ({ store, database }, { counter, streak }) => {
      await database.execute(
        'UPDATE counters SET goal_open_period_start = NULL',
      );

      await loadState(store);

      expect(streak).toEqual(store.getState().summaries.get(counter.id).streak);
    },
  );
});

it('returns to the same value and streak after an event and Undo', async () => {
  await assertAfterSessions(async ({ store }, { counter, value, streak }) => {
    await setCounterValue(store, counter.id, 3);

    const summary = await undoLastEntry(store, counter.id);

    expect(summary).toMatchObject({ value, streak });
  });
});
