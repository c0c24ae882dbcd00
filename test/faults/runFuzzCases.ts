import assert from 'node:assert/strict';
import fc from 'fast-check';
import type { ImportMode } from '../../src/state/importing';
import { exportText, importContent } from '../backupHelpers';
import { runCleanups } from '../cleanup';
import { createFileStore, createTemporaryDirectory } from '../fileStore';
import { flushPromises } from '../testStore';
import {
  attemptImport,
  checkAmount,
  checkImportedData,
  type FuzzOutcome,
} from './fuzzChecks';
import {
  backupInputs,
  betterCounterInputs,
  loopInputs,
  typedAmountArbitrary,
  type FileInputs,
} from './fuzzInputs';

export const FUZZ_TARGET_NAMES = [
  'amount',
  'backup',
  'betterCounter',
  'loop',
] as const;

type FuzzTargetName = (typeof FUZZ_TARGET_NAMES)[number];
type OutcomeCounts = Record<FuzzOutcome, number>;

interface RunParameters {
  numRuns: number;
  seed: number;
}

async function countOutcomes<Input>(
  inputs: fc.Arbitrary<Input>,
  checkInput: (input: Input) => FuzzOutcome | Promise<FuzzOutcome>,
  parameters: RunParameters,
): Promise<OutcomeCounts> {
  const counts = { accepted: 0, refused: 0 };
  const property = fc.asyncProperty(inputs, async input => {
    const outcome = await checkInput(input);
    counts[outcome] += 1;
  });
  await fc.assert(property, {
    ...parameters,
    unbiased: true,
    endOnFailure: true,
  });
  return counts;
}

/** Every case starts from the data of `originalFile`. */
async function fuzzImporter(
  { originalFile, mutatedFiles }: FileInputs,
  modes: ImportMode[],
  parameters: RunParameters,
): Promise<OutcomeCounts> {
  const app = await createFileStore(createTemporaryDirectory());
  // No case depends on durability, and waiting for the disk would dominate the run.
  await app.database.execute('PRAGMA synchronous = OFF');
  await importContent(app, originalFile, 'merge');
  const initialBackup = await exportText(app);
  // Many files give the same data, which is checked once.
  const checkedBackups = new Set([initialBackup]);

  async function checkCase([file, mode]: [
    Uint8Array,
    ImportMode,
  ]): Promise<FuzzOutcome> {
    // No case waits for the event loop, which Ctrl-C and Jest's timeout need.
    await flushPromises();
    app.database.statements.length = 0;
    app.fileSystem.sharedFiles.length = 0;
    const outcome = await attemptImport(app, file, mode);
    const backup = await exportText(app);
    if (!checkedBackups.has(backup)) {
      checkedBackups.add(backup);
      await checkImportedData(app);
    }
    if (backup !== initialBackup) {
      assert.equal(outcome, 'accepted', 'A refused file changed the data');
      await importContent(app, initialBackup, 'replace');
    }
    // `loadState` and `syncReminders` log their errors instead of rejecting.
    assert.ifError(app.loggedErrors[0]);
    return outcome;
  }

  return countOutcomes(
    fc.tuple(mutatedFiles, fc.constantFrom(...modes)),
    checkCase,
    parameters,
  ).finally(runCleanups);
}

/** Checks `caseCount` mutated inputs. It rejects with the first that is neither accepted nor refused cleanly. */
export function runFuzzCases(
  targetName: FuzzTargetName,
  caseCount: number,
  seed: number,
): Promise<OutcomeCounts> {
  const parameters = { numRuns: caseCount, seed };
  switch (targetName) {
    case 'amount':
      return countOutcomes(typedAmountArbitrary, checkAmount, parameters);
    case 'backup':
      return fuzzImporter(backupInputs, ['replace', 'merge'], parameters);
    case 'betterCounter':
      return fuzzImporter(betterCounterInputs, ['merge'], parameters);
    case 'loop':
      return fuzzImporter(loopInputs, ['merge'], parameters);
  }
}
