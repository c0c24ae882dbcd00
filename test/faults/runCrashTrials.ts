import assert from 'node:assert/strict';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { createCounter } from '../../src/state/counters';
import { stepCounter } from '../../src/state/counting';
import { readStoredData } from '../backupHelpers';
import { runCleanups } from '../cleanup';
import { buildCounterFields } from '../factories';
import { createFileStore, createTemporaryDirectory } from '../fileStore';
import type { TestStore } from '../testStore';
import { bundleChild, runChild } from './childProcess';
import { assertConsistency } from './consistency';
import {
  CRASH_SCENARIOS,
  type CrashScenario,
  type CrashScenarioName,
} from './crashScenarios';

interface CrashCounts {
  /** The scenario's file operations. A kill can precede any of them. */
  operationCount: number;
  /** Kills after which the data was that of the last reported commit. */
  atReportedCommit: number;
  /** Kills that came between a commit and its report. */
  atNextCommit: number;
}

/** A tap's event id is random, so it differs between two runs. */
const ID_KEYS = new Set(['id', 'closing_event_id']);

/** `sampleCount` distinct indexes below `indexCount`, or all if there are fewer. */
function sampleIndexes(
  indexCount: number,
  sampleCount: number,
  seed: number,
): number[] {
  const length = Math.min(sampleCount, indexCount);
  const samples = fc.shuffledSubarray([...Array(indexCount).keys()], {
    minLength: length,
    maxLength: length,
  });
  return fc.sample(samples, { seed, numRuns: 1, unbiased: true }).flat();
}

/** The schema and every record, as text. */
async function readSnapshot(app: TestStore): Promise<string> {
  const schema = await app.database.execute(
    'SELECT sql FROM sqlite_master ORDER BY name',
  );
  return JSON.stringify(
    [schema, await readStoredData(app)],
    (key, value: unknown) => (ID_KEYS.has(key) ? undefined : value),
  );
}

/** The snapshot at index n follows n commits of an uninterrupted run. */
async function recordSnapshots(
  scenario: CrashScenario,
  copyTemplate: () => string,
): Promise<string[]> {
  const snapshots = [await readSnapshot(await createFileStore(copyTemplate()))];
  await scenario.runActions(copyTemplate(), async app =>
    snapshots.push(await readSnapshot(app)),
  );
  return snapshots;
}

/** Launches the app after a kill. Returns which of `allowedSnapshots` it has, or throws. */
async function verifyRecovery(
  directory: string,
  allowedSnapshots: string[],
): Promise<number> {
  const app = await createFileStore(directory);
  assert.ifError(app.loggedErrors[0]);
  await assertConsistency(app);
  const snapshotIndex = allowedSnapshots.indexOf(await readSnapshot(app));
  assert.notEqual(
    snapshotIndex,
    -1,
    'The data matches neither the last reported commit nor the next',
  );

  const { counter } = await createCounter(app.store, buildCounterFields());
  const { summary } = await stepCounter(app.store, counter.id, 'inc');
  assert.equal(summary.value, 1);
  return snapshotIndex;
}

async function runTrialsIn(
  workDirectory: string,
  scenarioName: CrashScenarioName,
  killCount: number,
  seed: number,
): Promise<CrashCounts> {
  const scenario = CRASH_SCENARIOS[scenarioName];
  const bundlePath = bundleChild(join(workDirectory, 'bundle'));
  const templateDirectory = join(workDirectory, 'template');
  mkdirSync(templateDirectory);
  await scenario.prepareDirectory(templateDirectory);
  await runCleanups();

  function copyTemplate(): string {
    const directory = createTemporaryDirectory();
    cpSync(templateDirectory, directory, { recursive: true });
    return directory;
  }

  const snapshots = await recordSnapshots(scenario, copyTemplate);
  const { operationCount } = runChild(bundlePath, {
    scenarioName,
    directory: copyTemplate(),
    killIndex: null,
  });
  const counts = { operationCount, atReportedCommit: 0, atNextCommit: 0 };
  for (const killIndex of sampleIndexes(operationCount, killCount, seed)) {
    const directory = copyTemplate();
    const { commitCount } = runChild(bundlePath, {
      scenarioName,
      directory,
      killIndex,
    });
    const snapshotIndex = await verifyRecovery(
      directory,
      snapshots.slice(commitCount, commitCount + 2),
    ).catch((cause: unknown) => {
      throw new Error(`Recovery failed for killIndex ${killIndex}`, { cause });
    });
    counts[snapshotIndex === 0 ? 'atReportedCommit' : 'atNextCommit'] += 1;
    await runCleanups();
  }
  return counts;
}

/** Kills a child process at up to `killCount` moments of the scenario, and verifies each next launch. */
export async function runCrashTrials(
  scenarioName: CrashScenarioName,
  killCount: number,
  seed: number,
): Promise<CrashCounts> {
  // It outlives the cleanups that follow each trial.
  const workDirectory = mkdtempSync(join(tmpdir(), 'fivebar-crash-'));
  try {
    return await runTrialsIn(workDirectory, scenarioName, killCount, seed);
  } finally {
    await runCleanups();
    rmSync(workDirectory, { recursive: true });
  }
}
