import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  type Platform,
  PLATFORMS,
  PROJECT_DIRECTORY,
  runReactNativeCli,
} from './project';

interface CliConfiguration {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
  return readdirSync(directory).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

function listNativeDependencies(): string[] {
  const { dependencies } = JSON.parse(
    readFileSync(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8'),
  ) as { dependencies: Record<string, string> };
  return Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
}

/** Returns an error for each native dependency that a platform does not link. */
export function checkAutolinking(): string[] {
  const { dependencies } = JSON.parse(
    runReactNativeCli(['config']),
  ) as CliConfiguration;
  const nativeDependencies = listNativeDependencies();
  console.log(`autolinking: ${nativeDependencies.length} native dependencies`);

  return nativeDependencies.flatMap(name =>
    PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
      platform => `${name} is not autolinked on ${platform}`,
    ),
  );
}
