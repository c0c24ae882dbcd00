import { CRASH_SCENARIO_NAMES } from '../../../test/faults/crashScenarios';
import { runCrashTrials } from '../../../test/faults/runCrashTrials';

const KILL_COUNT = 3;
const SEED = 20270108;

it.each(CRASH_SCENARIO_NAMES)(
  'keeps every reported commit after SIGKILL during %s',
  async scenarioName => {
    const counts = await runCrashTrials(scenarioName, KILL_COUNT, SEED);

    expect(counts.atReportedCommit + counts.atNextCommit).toBe(KILL_COUNT);
  },
);
