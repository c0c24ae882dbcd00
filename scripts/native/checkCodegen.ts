import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runReactNativeCli } from './project';
import {
  compareSignatures,
  parseJavaSignatures,
  parseKotlinSignatures,
  parseObjectiveCSignatures,
} from './signatures';

const PACKAGE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'modules/fivebar-native',
);

/** Reads the file below `directory` whose path ends with `pathSuffix`. */
function readNestedFile(directory: string, pathSuffix: string): string {
  const filePath = readdirSync(directory, {
    recursive: true,
    encoding: 'utf8',
  }).find(entry => entry.endsWith(`/${pathSuffix}`));
  if (filePath === undefined) {
    throw new Error(`${directory} contains no ${pathSuffix}`);
  }
  return readFileSync(path.join(directory, filePath), 'utf8');
}

function checkKotlinModule(name: string, outputDirectory: string): string[] {
  const fileName = `${name}Module.kt`;
  const abstractClass = readNestedFile(
    outputDirectory,
    `Native${name}Spec.java`,
  );
  return compareSignatures(
    fileName,
    parseJavaSignatures(abstractClass),
    parseKotlinSignatures(readNestedFile(PACKAGE_DIRECTORY, fileName)),
  );
}

function checkObjectiveCModule(
  name: string,
  outputDirectory: string,
): string[] {
  const fileName = `${name}Module.mm`;
  const header = readNestedFile(
    outputDirectory,
    'FivebarNativeSpec/FivebarNativeSpec.h',
  );
  const protocol = new RegExp(`@protocol Native${name}Spec .*?@end`, 's').exec(
    header,
  );
  return compareSignatures(
    fileName,
    parseObjectiveCSignatures(protocol?.[0] ?? ''),
    parseObjectiveCSignatures(readNestedFile(PACKAGE_DIRECTORY, fileName)),
  );
}

/** Returns an error for each method of a `NativeX.ts` that `XModule.kt` or `XModule.mm` lacks. */
export function checkCodegen(outputDirectory: string): string[] {
  runReactNativeCli([
    'codegen',
    '--source=library',
    `--path=${PACKAGE_DIRECTORY}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const moduleNames = readdirSync(path.join(PACKAGE_DIRECTORY, 'src')).flatMap(
    fileName => /^Native(\w+)\.ts$/.exec(fileName)?.[1] ?? [],
  );
  console.log(`codegen: ${moduleNames.join(', ')}`);

  return moduleNames.flatMap(name => [
    ...checkKotlinModule(name, outputDirectory),
    ...checkObjectiveCModule(name, outputDirectory),
  ]);
}
