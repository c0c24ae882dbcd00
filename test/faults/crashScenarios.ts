import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { millisecondsInHour } from 'date-fns/constants';
import { stepCounter } from '../../src/state/counting';
import type { ImportMode } from '../../src/state/importing';
import { importContent, readFixture } from '../backupHelpers';
import { buildCounter } from '../factories';
import { createFileStore } from '../fileStore';
import type { TestStore } from '../testStore';
import { buildLargeBackup } from './largeBackup';

export interface CrashScenario {
  /** Writes the files that exist before the child process starts. */
  prepareDirectory(directory: string): Promise<void>;
  /** Launches the app on `directory`, and awaits `reportCommit` after each action. */
  runActions(
    directory: string,
    reportCommit: (app: TestStore) => unknown,
  ): Promise<void>;
}

/** Enough for the write-ahead log to reach its automatic checkpoint. */
const TAP_COUNT = 200;

const TAPPED_COUNTER = buildCounter({
  id: 'tapped-counter',
  step: 0.1,
  autoResetPeriod: 'day',
  goal: { kind: 'atLeast', amount: 0.2, period: 'day' },
});

const tapScenario: CrashScenario = {
  async prepareDirectory(directory) {
    await createFileStore(directory, { counters: [TAPPED_COUNTER] });
  },
  async runActions(directory, reportCommit) {
    const app = await createFileStore(directory);
    for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex++) {
      app.clock.advanceTime(5 * millisecondsInHour);
      await stepCounter(
        app.store,
        TAPPED_COUNTER.id,
        tapIndex % 4 === 3 ? 'dec' : 'inc',
      );
      await reportCommit(app);
    }
  },
};

/** The file's new events precede the stored ones, so a merge replays them all. */
function createImportScenario(mode: ImportMode): CrashScenario {
  return {
    async prepareDirectory(directory) {
      const app = await createFileStore(directory);
      await importContent(app, readFixture('backup-v1.json'), 'replace');
      await importContent(app, await buildLargeBackup(1000), 'merge');
      writeFileSync(
        join(directory, 'backup.json'),
        await buildLargeBackup(6000),
      );
    },
    async runActions(directory, reportCommit) {
      const app = await createFileStore(directory);
      await importContent(
        app,
        readFileSync(join(directory, 'backup.json')),
        mode,
      );
      await reportCommit(app);
    },
  };
}

/** The first launch creates the file and migrates it. */
const migrationScenario: CrashScenario = {
  async prepareDirectory() {},
  async runActions(directory, reportCommit) {
    await reportCommit(await createFileStore(directory));
  },
};

export const CRASH_SCENARIOS = {
  taps: tapScenario,
  replace: createImportScenario('replace'),
  merge: createImportScenario('merge'),
  migration: migrationScenario,
};

export type CrashScenarioName = keyof typeof CRASH_SCENARIOS;

export const CRASH_SCENARIO_NAMES = Object.keys(
  CRASH_SCENARIOS,
) as CrashScenarioName[];
