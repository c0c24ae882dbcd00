import assert from 'node:assert/strict';
import * as v from 'valibot';
import { ImportError } from '../../src/backup/ImportError';
import { amountSchema, sumAmounts } from '../../src/domain/amount';
import { clampToBounds, isAtBound } from '../../src/domain/bounds';
import type { CounterSummary } from '../../src/domain/counterSummary';
import { parseAmount } from '../../src/domain/parseAmount';
import { RejectionError } from '../../src/domain/RejectionError';
import { STATISTICS_RANGES } from '../../src/domain/statistics/statisticsPeriod';
import { stepCounter } from '../../src/state/counting';
import { loadUserEventCount } from '../../src/state/exporting';
import { undoLastEntry } from '../../src/state/historyEdits';
import type { ImportMode } from '../../src/state/importing';
import { readStreakDots } from '../../src/state/recentActivity';
import type { StateStore } from '../../src/state/StateStore';
import { loadHistoryPage, loadStatistics } from '../../src/state/statistics';
import { exportText, importContent, listSummaries } from '../backupHelpers';
import type { TestStore } from '../testStore';
import { assertConsistency } from './consistency';
import type { TypedAmount } from './fuzzInputs';

/** Any other outcome of a case throws. */
export type FuzzOutcome = 'accepted' | 'refused';

/** Without leading and trailing zeros, and with Arabic and full-width digits as ASCII. */
function getSignificantDigits(text: string): string {
  return (text.match(/\p{Nd}/gu) ?? [])
    .map(digit => digit.charCodeAt(0) % 16)
    .join('')
    .replace(/^0+|0+$/g, '');
}

export function checkAmount({ text, localeTag }: TypedAmount): FuzzOutcome {
  const { amount, error } = parseAmount(text, localeTag);
  if (error) {
    return 'refused';
  }
  v.assert(amountSchema, amount);
  assert.notEqual(amount, -0);
  assert.equal(
    getSignificantDigits(String(amount)),
    getSignificantDigits(text),
  );
  assert.equal(
    parseAmount(amount.toLocaleString(localeTag), localeTag).amount,
    amount,
  );
  return 'accepted';
}

async function checkStatistics(
  store: StateStore,
  counterId: string,
): Promise<void> {
  for (const range of STATISTICS_RANGES) {
    const { period, net, dailyNets, dailyAverage } = await loadStatistics(
      store,
      counterId,
      range,
    );
    assert.equal(
      sumAmounts(dailyNets.filter(dailyNet => dailyNet !== null)),
      net,
    );
    assert.ok(Number.isFinite(dailyAverage), `dailyAverage is ${dailyAverage}`);
    await loadHistoryPage(store, counterId, period.firstDay);
  }
}

async function checkCounter(
  store: StateStore,
  summary: CounterSummary,
): Promise<void> {
  const { counter, value } = summary;
  assert.equal(value, clampToBounds(value, counter));
  await readStreakDots(store, summary);
  await checkStatistics(store, counter.id);
  if (!counter.locked && !isAtBound(value, counter, 'inc')) {
    await stepCounter(store, counter.id, 'inc');
    assert.equal((await undoLastEntry(store, counter.id)).value, value);
    await stepCounter(store, counter.id, 'inc');
  }
}

/** It omits sort keys and sort orders, which an import limits. */
async function readUserData({ store }: TestStore): Promise<object> {
  const { summaries, categories, reminders } = store.getState();
  return {
    counters: Array.from(summaries, ([id, { counter, value }]) => [
      id,
      counter.name,
      counter.suffix,
      value,
    ]),
    categories: categories.map(({ id, name }) => [id, name]),
    reminders,
    userEventCount: await loadUserEventCount(store),
  };
}

async function checkRestore(app: TestStore): Promise<void> {
  const expected = await readUserData(app);
  await importContent(app, await exportText(app), 'replace');
  assert.deepEqual(await readUserData(app), expected);
}

/** Rejects with any error that has no message for the user. */
export async function attemptImport(
  app: TestStore,
  file: Uint8Array,
  mode: ImportMode,
): Promise<FuzzOutcome> {
  try {
    await importContent(app, file, mode);
    return 'accepted';
  } catch (error) {
    if (error instanceof ImportError || error instanceof RejectionError) {
      return 'refused';
    }
    throw error;
  }
}

/** Throws unless the data can be displayed, counted on, exported and restored. It adds taps. */
export async function checkImportedData(app: TestStore): Promise<void> {
  await assertConsistency(app);
  for (const summary of listSummaries(app)) {
    await checkCounter(app.store, summary);
  }
  await exportText(app, 'spreadsheet');
  await checkRestore(app);
}
