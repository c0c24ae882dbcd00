import { runFuzzCases } from '../test/faults/runFuzzCases';
import { runSuite } from './faults/runSuite';

void runSuite(
  { amount: 40_000, backup: 30_000, betterCounter: 15_000, loop: 15_000 },
  runFuzzCases,
);
