import fc from 'fast-check';
import {
  createProStore,
  exchangeBackups,
  exportText,
  importContent,
  listSummaries,
  readStoredData,
} from '../../../test/backupHelpers';
import { runCleanups } from '../../../test/cleanup';
import { buildCounter } from '../../../test/factories';
import type { TestStore } from '../../../test/testStore';
import {
  counterFieldsArbitrary,
  runUserActions,
  userActionsArbitrary,
} from '../../../test/userActions';
import { clampToBounds } from '../../domain/bounds';
import { loadState } from '../../state/loadState';

const PARAMETERS = { seed: 20270108, numRuns: 60 };

const roundsArbitrary = fc.array(
  fc.tuple(userActionsArbitrary, userActionsArbitrary),
  { minLength: 1, maxLength: 3 },
);

/** Calls `check` on two phones that share a counter, act alone and exchange backups between rounds. */
async function assertForDivergedPhones(
  check: (first: TestStore, second: TestStore) => Promise<void>,
) {
  const property = fc.asyncProperty(
    counterFieldsArbitrary,
    roundsArbitrary,
    async (fields, rounds) => {
      const counters = [buildCounter(fields)];
      const first = await createProStore({
        counters,
        now: '2027-01-08T12:00:00.000Z',
      });
      // On a tie of `updatedAt` each phone keeps its own record; the offset avoids ties.
      const second = await createProStore({
        counters,
        now: '2027-01-08T12:00:00.500Z',
      });
      for (const [index, [firstActions, secondActions]] of rounds.entries()) {
        if (index > 0) {
          await exchangeBackups(first, second);
        }
        await runUserActions(first, firstActions);
        await runUserActions(second, secondActions);
      }
      await check(first, second);
    },
  );
  await fc.assert(property.afterEach(runCleanups), PARAMETERS);
}

/** The display order and the settings belong to each phone. */
async function readSharedData(phone: TestStore) {
  const { counters, events, dailyTotals, reminders } =
    await readStoredData(phone);
  const valueById = Object.fromEntries(
    counters.map(counter => [counter.id, counter.value]),
  );
  return { valueById, events, dailyTotals, reminders };
}

function listOutOfBoundsSummaries(phone: TestStore) {
  return listSummaries(phone).filter(
    ({ value, counter }) => value !== clampToBounds(value, counter),
  );
}

it('restores every record with an export and Replace all', async () => {
  await assertForDivergedPhones(async (first, second) => {
    // A date that moves back can reopen a period outside the bounds, which an import repairs.
    await loadState(first.store);
    fc.pre(listOutOfBoundsSummaries(first).length === 0);
    const expectedData = await readStoredData(first);
    const backup = await exportText(first);
    await importContent(first, await exportText(second), 'replace');

    await importContent(first, backup, 'replace');

    expect(await readStoredData(first)).toEqual(expectedData);
  });
});

it('gives the same data for merging twice as for merging once', async () => {
  await assertForDivergedPhones(async (first, second) => {
    const backup = await exportText(second);
    await importContent(first, backup, 'merge');
    const expectedData = await readStoredData(first);

    await importContent(first, backup, 'merge');

    expect(await readStoredData(first)).toEqual(expectedData);
  });
});

it('converges when both phones export and then both merge', async () => {
  await assertForDivergedPhones(async (first, second) => {
    await exchangeBackups(first, second);

    expect(await readSharedData(first)).toEqual(await readSharedData(second));
  });
});

it('converges when one phone merges and sends its result back', async () => {
  await assertForDivergedPhones(async (first, second) => {
    await importContent(second, await exportText(first), 'merge');
    await importContent(first, await exportText(second), 'merge');

    expect(await readSharedData(first)).toEqual(await readSharedData(second));
  });
});

it.each(['merge', 'replace'] as const)(
  'displays no value outside its bounds after %s',
  async mode => {
    await assertForDivergedPhones(async (first, second) => {
      await importContent(first, await exportText(second), mode);

      expect(listOutOfBoundsSummaries(first)).toEqual([]);
    });
  },
);
