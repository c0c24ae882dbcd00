import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { type Platform, PROJECT_DIRECTORY } from './project';

const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const GRADLE_SCRIPT_PATH = path.join(
  PROJECT_DIRECTORY,
  'android/app/build.gradle',
);

const XCODE_COMPILER_PATH = path.join(PROJECT_DIRECTORY, 'ios/hermesc.sh');

/** What react-native-xcode.sh passes in a Release build with SOURCEMAP_FILE set. */
const XCODE_FLAGS = ['-O', '-output-source-map'];

export function parseHermesFlags(gradleScript: string): string[] {
  const flagList = /^\s*hermesFlags = (\[.*\])/m.exec(gradleScript)?.[1];
  if (flagList === undefined) {
    throw new Error('build.gradle does not assign hermesFlags on one line');
  }
  return JSON.parse(flagList) as string[];
}

/** Compiles with the compiler and flags of the release build for `platform`. */
export function compileBytecode(
  platform: Platform,
  bundlePath: string,
  bytecodePath: string,
): void {
  const commonArguments = [
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ];
  if (platform === 'android') {
    const flags = parseHermesFlags(readFileSync(GRADLE_SCRIPT_PATH, 'utf8'));
    execFileSync(HERMESC_PATH, [...commonArguments, ...flags]);
  } else {
    execFileSync(XCODE_COMPILER_PATH, [...commonArguments, ...XCODE_FLAGS], {
      env: { ...process.env, HERMESC_PATH },
    });
  }
}
