import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the standard output. Throws on a non-zero exit code. */
export function runReactNativeCli(cliArguments: string[]): string {
  const { status, stdout } = spawnSync(
    'npx',
    ['react-native', ...cliArguments],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (status !== 0) {
    throw new Error(
      `react-native ${cliArguments.join(' ')} exited with code ${status}`,
    );
  }
  return stdout;
}
