import { readFileSync, statSync } from 'node:fs';
import { SourceMap, type SourceMapPayload } from 'node:module';
import path from 'node:path';
import { compileBytecode } from './compileBytecode';
import { type Platform, PROJECT_DIRECTORY, runReactNativeCli } from './project';

export const MAX_BYTECODE_BYTES = 4_000_000;

const REPORTED_PACKAGE_COUNT = 10;

interface Bundle {
  platform: Platform;
  /** Relative to the project directory. */
  modulePaths: string[];
  bytecodeByteCount: number;
}

function formatKilobytes(byteCount: number): string {
  return `${Math.round(byteCount / 1000)} kB`;
}

function getPackageName(modulePath: string): string {
  return (
    /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? 'fivebar'
  );
}

/** Attributes whole lines, because Metro starts each module on a new line. */
function printLargestPackages(code: string, sourceMap: SourceMap): void {
  const byteCounts = new Map<string, number>();
  code.split('\n').forEach((line, lineIndex) => {
    const entry = sourceMap.findEntry(lineIndex, line.length);
    const name = getPackageName(
      'originalSource' in entry ? entry.originalSource : '',
    );
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + line.trim().length);
  });
  const largestPackages = [...byteCounts]
    .sort(([, left], [, right]) => right - left)
    .slice(0, REPORTED_PACKAGE_COUNT);
  for (const [name, byteCount] of largestPackages) {
    console.log(`${formatKilobytes(byteCount).padStart(9)}  ${name}`);
  }
}

export function findBundleErrors({
  platform,
  modulePaths,
  bytecodeByteCount,
}: Bundle): string[] {
  const errors = modulePaths
    .filter(modulePath => /^(dev|test|src\/__tests__)\//.test(modulePath))
    .map(modulePath => `The ${platform} release bundle contains ${modulePath}`);
  if (!modulePaths.includes('index.js')) {
    errors.push(`The ${platform} source map does not list index.js`);
  }
  if (bytecodeByteCount > MAX_BYTECODE_BYTES) {
    errors.push(
      `The ${platform} bytecode has ${bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  return errors;
}

/** Bundles index.js for release, compiles it to Hermes bytecode and returns the errors. */
export function checkBundle(
  platform: Platform,
  outputDirectory: string,
): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags that the Gradle and Xcode builds pass.
  runReactNativeCli([
    'bundle',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--assets-dest=${outputDirectory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  compileBytecode(platform, bundlePath, bytecodePath);

  const payload = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  ) as SourceMapPayload;
  const modulePaths = payload.sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  const bytecodeByteCount = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatKilobytes(bytecodeByteCount)} of bytecode from ${modulePaths.length} modules. Largest packages, as JavaScript:`,
  );
  printLargestPackages(
    readFileSync(bundlePath, 'utf8'),
    new SourceMap(payload),
  );

  return findBundleErrors({ platform, modulePaths, bytecodeByteCount });
}
