// Usage: crashChild <scenarioName> <directory> <killIndex>
//
// Runs the scenario, and prints a line for each commit and each file operation.
// It sends itself SIGKILL instead of running the operation at `killIndex`. Unlike
// a timer in the parent, that reaches the same moment on any machine.

import fs from 'node:fs';
import { runCleanups } from '../cleanup';
import { CRASH_SCENARIOS, type CrashScenarioName } from './crashScenarios';

/** The functions through which SQLite changes its files. */
const FILE_OPERATIONS = [
  'writeSync',
  'fsyncSync',
  'ftruncateSync',
  'unlinkSync',
] as const;

const [scenarioName, directory = '', killIndex] = process.argv.slice(2);
const { writeSync } = fs;
let operationIndex = 0;

/** Unbuffered, so that the kill discards no line. */
function printLine(line: string): void {
  writeSync(process.stdout.fd, `${line}\n`);
}

function interceptFileOperation(name: (typeof FILE_OPERATIONS)[number]): void {
  const runOperation = fs[name];
  Object.assign(fs, {
    [name](...parameters: unknown[]): unknown {
      if (operationIndex === Number(killIndex)) {
        process.kill(process.pid, 'SIGKILL');
      }
      operationIndex += 1;
      printLine('operation');
      return Reflect.apply(runOperation, fs, parameters);
    },
  });
}

FILE_OPERATIONS.forEach(interceptFileOperation);
void CRASH_SCENARIOS[scenarioName as CrashScenarioName]
  .runActions(directory, () => printLine('commit'))
  .finally(runCleanups);
