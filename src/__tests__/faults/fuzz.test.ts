import {
  FUZZ_TARGET_NAMES,
  runFuzzCases,
} from '../../../test/faults/runFuzzCases';

const CASE_COUNT = 100;
const SEED = 20270108;

it.each(FUZZ_TARGET_NAMES)(
  'gives a valid result or a clear refusal for each mutated %s input',
  async targetName => {
    const counts = await runFuzzCases(targetName, CASE_COUNT, SEED);

    expect(counts.accepted).toBeGreaterThan(0);
    expect(counts.refused).toBeGreaterThan(0);
  },
);
