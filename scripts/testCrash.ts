import { runCrashTrials } from '../test/faults/runCrashTrials';
import { runSuite } from './faults/runSuite';

void runSuite(
  { taps: 500, replace: 250, merge: 250, migration: Infinity },
  runCrashTrials,
);
