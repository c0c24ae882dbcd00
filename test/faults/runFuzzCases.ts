import fc from 'fast-check';
import type { ImportMode } from '../../src/state/importing';
import { exportText, importContent } from '../backupHelpers';
import { runCleanups } from '../cleanup';
import { createFileStore, createTemporaryDirectory } from '../fileStore';
import type { TestStore } from '../testStore';
import { checkAmount, checkImport, type FuzzOutcome } from './fuzzChecks';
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

  async function checkCase([file, mode]: [
    Uint8Array,
    ImportMode,
  ]): Promise<FuzzOutcome> {
    app.database.statements.length = 0;
    app.fileSystem.sharedFiles.length = 0;
    const outcome = await checkImport(app, file, mode);
    if (outcome === 'accepted') {
      await importContent(app, initialBackup, 'replace');
    }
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
