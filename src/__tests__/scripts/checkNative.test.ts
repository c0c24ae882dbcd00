import {
  findBundleErrors,
  MAX_BYTECODE_BYTES,
} from '../../../scripts/native/checkBundle';
import { parseHermesFlags } from '../../../scripts/native/compileBytecode';
import {
  compareSignatures,
  parseJavaSignatures,
  parseKotlinSignatures,
  parseObjectiveCSignatures,
} from '../../../scripts/native/signatures';

describe('release bundle', () => {
  const bundle = {
    platform: 'ios' as const,
    modulePaths: ['index.js', 'node_modules/library/test/index.js'],
    bytecodeByteCount: MAX_BYTECODE_BYTES,
  };

  it('accepts production modules at the size limit', () => {
    expect(findBundleErrors(bundle)).toEqual([]);
  });

  it.each(['dev/fakeBilling.ts', 'test/fakeClock.ts'])(
    'rejects %s',
    modulePath => {
      const errors = findBundleErrors({
        ...bundle,
        modulePaths: ['index.js', modulePath],
      });

      expect(errors).toEqual([`The ios release bundle contains ${modulePath}`]);
    },
  );

  it('rejects module paths that are not relative to the project', () => {
    const errors = findBundleErrors({
      ...bundle,
      modulePaths: ['../app/index.js'],
    });

    expect(errors).toEqual(['The ios source map does not list index.js']);
  });

  it('rejects bytecode above the size limit', () => {
    const errors = findBundleErrors({
      ...bundle,
      bytecodeByteCount: MAX_BYTECODE_BYTES + 1,
    });

    expect(errors).toEqual([
      expect.stringContaining(`the limit is ${MAX_BYTECODE_BYTES}`),
    ]);
  });
});

describe('Hermes flags', () => {
  it('parses the hermesFlags list of a Gradle script', () => {
    const gradleScript = 'react {\n    hermesFlags = ["-O", "-g0"]\n}';

    expect(parseHermesFlags(gradleScript)).toEqual(['-O', '-g0']);
  });

  it('throws when the assignment is commented out', () => {
    const gradleScript = 'react {\n    // hermesFlags = ["-O"]\n}';

    expect(() => parseHermesFlags(gradleScript)).toThrow(
      'does not assign hermesFlags',
    );
  });
});

describe('signatures', () => {
  it('converts an abstract Java method to Kotlin types', () => {
    const source =
      'public abstract @Nullable WritableMap getColor(double tone, String name);';

    expect(parseJavaSignatures(source)).toEqual([
      'getColor(Double, String): WritableMap?',
    ]);
  });

  it('parses a Kotlin override that spans several lines', () => {
    const source =
      'override fun queryPrice(\n  productId: String,\n  promise: Promise,\n) {}';

    expect(parseKotlinSignatures(source)).toEqual([
      'queryPrice(String, Promise): Unit',
    ]);
  });

  it('parses an Objective-C method that spans several lines', () => {
    const source =
      '- (void)setTone:(double)tone\n    name:(NSString *)name\n{\n}';

    expect(parseObjectiveCSignatures(source)).toEqual([
      '(void)setTone:(double)tone name:(NSString *)name',
    ]);
  });

  it('reports a method whose parameter type differs', () => {
    const errors = compareSignatures(
      'Module.kt',
      ['setTone(Double): Unit'],
      ['setTone(Int): Unit'],
    );

    expect(errors).toEqual([
      'Module.kt does not implement setTone(Double): Unit',
    ]);
  });

  it('reports generated code in which no method was found', () => {
    expect(compareSignatures('Module.kt', [], [])).toEqual([
      'Codegen declares no method for Module.kt',
    ]);
  });
});
