// Extracts method signatures in a normal form, so that equal strings mean that
// an implementation matches its generated declaration.

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

function convertJavaType(javaType: string): string {
  const typeName = javaType.replace('@Nullable ', '');
  const kotlinType = KOTLIN_TYPES_BY_JAVA_TYPE[typeName] ?? typeName;
  return typeName === javaType ? kotlinType : `${kotlinType}?`;
}

function splitParameters(parameterList: string): string[] {
  return parameterList
    .split(',')
    .map(parameter => parameter.trim())
    .filter(Boolean);
}

/** Returns the abstract methods in the form of `parseKotlinSignatures`. */
export function parseJavaSignatures(source: string): string[] {
  const matches = source.matchAll(/public abstract (.+) (\w+)\((.*)\);/g);
  return [...matches].map(([, returnType = '', name, parameterList = '']) => {
    const parameterTypes = splitParameters(parameterList).map(parameter =>
      convertJavaType(parameter.replace(/ \w+$/, '')),
    );
    return `${name}(${parameterTypes.join(', ')}): ${convertJavaType(returnType)}`;
  });
}

/** Returns the overriding methods, such as `getUtcOffset(Double): Double`. */
export function parseKotlinSignatures(source: string): string[] {
  const matches = source.matchAll(
    /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g,
  );
  return [...matches].map(
    ([, name, parameterList = '', returnType = 'Unit']) => {
      const parameterTypes = splitParameters(parameterList).map(parameter =>
        parameter.replace(/^\w+: /, ''),
      );
      return `${name}(${parameterTypes.join(', ')}): ${returnType}`;
    },
  );
}

/** Returns the instance methods, such as `(NSNumber *)getUtcOffset:(double)timestamp`. */
export function parseObjectiveCSignatures(source: string): string[] {
  return [...source.matchAll(/^- ([^;{]+)/gm)].map(([, signature = '']) =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

export function compareSignatures(
  fileName: string,
  expected: string[],
  actual: string[],
): string[] {
  if (expected.length === 0) {
    return [`Codegen declares no method for ${fileName}`];
  }
  return expected
    .filter(signature => !actual.includes(signature))
    .map(signature => `${fileName} does not implement ${signature}`);
}
