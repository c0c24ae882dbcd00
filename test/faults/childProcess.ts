import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CrashScenarioName } from './crashScenarios';

const MODULES_DIRECTORY = join(__dirname, '../../node_modules');

/** Optimising SQLite's WebAssembly would take longer than the child runs. */
const NODE_FLAGS = ['--liftoff-only'];

interface ChildOptions {
  scenarioName: CrashScenarioName;
  directory: string;
  /** The index of the file operation at which the child is killed. Null lets it finish. */
  killIndex: number | null;
}

interface ChildReport {
  commitCount: number;
  operationCount: number;
}

/** Bundles `crashChild.ts` and returns the bundle's path. */
export function bundleChild(outputDirectory: string): string {
  execFileSync(
    join(MODULES_DIRECTORY, '.bin/vite'),
    [
      'build',
      `--config=${join(__dirname, 'vite.config.mjs')}`,
      `--outDir=${outputDirectory}`,
    ],
    { encoding: 'utf8' },
  );
  return join(outputDirectory, 'crashChild.cjs');
}

export function runChild(
  bundlePath: string,
  { scenarioName, directory, killIndex }: ChildOptions,
): ChildReport {
  // A synchronous write to a full pipe fails with EAGAIN, so stdout is a file.
  const logPath = join(directory, 'child.log');
  const logDescriptor = openSync(logPath, 'w');
  const { status, signal, stderr } = spawnSync(
    process.execPath,
    [
      ...NODE_FLAGS,
      bundlePath,
      scenarioName,
      directory,
      String(killIndex ?? Infinity),
    ],
    {
      stdio: ['ignore', logDescriptor, 'pipe'],
      encoding: 'utf8',
      env: { ...process.env, NODE_PATH: MODULES_DIRECTORY },
    },
  );
  closeSync(logDescriptor);
  assert.ok(
    killIndex === null ? status === 0 : signal === 'SIGKILL',
    `The child ended with status ${status} and signal ${signal}: ${stderr}`,
  );

  const lines = readFileSync(logPath, 'utf8').split('\n');
  return {
    commitCount: lines.filter(line => line === 'commit').length,
    operationCount: lines.filter(line => line === 'operation').length,
  };
}
