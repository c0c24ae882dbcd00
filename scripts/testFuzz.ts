import { runFuzzCases } from '../test/faults/runFuzzCases';
import { runSuite } from './faults/runSuite';

void runSuite(
  { amount: 70_000, backup: 15_000, betterCounter: 7_500, loop: 7_500 },
  runFuzzCases,
);
