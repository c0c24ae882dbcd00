// Checks the phone builds as far as possible without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking } from './native/checkAutolinking';
import { checkBundle } from './native/checkBundle';
import { checkCodegen } from './native/checkCodegen';
import { PLATFORMS } from './native/project';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fivebar-native-'));

try {
  const errors = [
    ...checkAutolinking(),
    ...checkCodegen(outputDirectory),
    ...PLATFORMS.flatMap(platform => checkBundle(platform, outputDirectory)),
  ];
  if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
