import { runCrashTrials } from '../test/faults/runCrashTrials';
import { runSuite } from './faults/runSuite';

void runSuite(
  { taps: 500, replace: 50, merge: 50, migration: Infinity },
  runCrashTrials,
);
