import fc from 'fast-check';

/** What a mutation may write in place of each kind of token. */
const TOKEN_KINDS = {
  digit: { pattern: /\d/g, replacements: [...'0123456789'] },
  number: {
    pattern: /(?<=^|,|":|\[)-?\d+(\.\d+)?(?=$|[,}\]])/gm,
    replacements: [
      ...['0', '-0', '-1', '7', '31', '0.01', '0.001', '0.30000000000000004'],
      ...['1440', '-1440', '999999999.99', '-999999999.99', '1000000000'],
      ...['999999999990', '10000000000000', '253370764800000'],
      ...['8640000000000000', '9007199254740993', '1.76727E+12', '1e999'],
    ],
  },
  day: {
    pattern: /\d{4}-\d\d-\d\d/g,
    replacements: [
      ...['0000-01-01', '0001-01-01', '1969-12-31', '2027-01-10'],
      ...['2027-02-29', '2028-02-29', '9998-12-31', '9999-12-31'],
      ...['+010000-01', '-000001-01', '08/01/2027'],
    ],
  },
  word: {
    pattern: /\b[A-Za-z_]{3,}\b(?!":)/g,
    replacements: [
      ...['inc', 'dec', 'set', 'reset', 'user', 'period', 'bound'],
      ...['day', 'week', 'month', 'atMost', 'daily', 'custom', 'true', 'false'],
      ...['NUMERICAL', 'AT_MOST', 'YES_MANUAL', '__proto__', 'constructor'],
      ...['', ' ', '\0', '\\u0000', '\\ud83d', "'; DROP TABLE counters; --"],
      ...['👍'.repeat(40), '\\ud83d'.repeat(40), 'x'.repeat(41)],
    ],
  },
  jsonValue: {
    pattern: /(?<=":)("[^"\\]*"|[\w.-]+)/g,
    replacements: ['null', 'true', '5', '""', '"\\u0000"', '[]', '{}'],
  },
  character: {
    pattern: /./gsu,
    replacements: ['', ...'"\\{}[],;:.+-e \t\r\n\0\u00a0\u200f\ufeff’٫٤５²'],
  },
  line: { pattern: /.*\n/g, replacements: ['', '\n'] },
};

type TokenKind = keyof typeof TOKEN_KINDS;

/** Indexes wrap around, so any mutation applies to any input. */
interface TextMutation {
  tokenKind: TokenKind;
  operation: 'replace' | 'copyOtherToken' | 'duplicate';
  tokenIndex: number;
  replacementIndex: number;
}

interface ByteMutation {
  operation: 'overwrite' | 'truncate';
  offset: number;
  byte: number;
}

export const textMutationsArbitrary: fc.Arbitrary<TextMutation[]> = fc.array(
  fc.record({
    tokenKind: fc.constantFrom(...(Object.keys(TOKEN_KINDS) as TokenKind[])),
    operation: fc.constantFrom(
      'replace',
      'replace',
      'replace',
      'copyOtherToken',
      'duplicate',
    ),
    tokenIndex: fc.nat(),
    replacementIndex: fc.nat(),
  }),
  { minLength: 1, maxLength: 3 },
);

/** Null in most cases, because few files stay valid after one. */
export const byteMutationArbitrary: fc.Arbitrary<ByteMutation | null> =
  fc.oneof(
    { weight: 5, arbitrary: fc.constant(null) },
    fc.record({
      operation: fc.constantFrom('overwrite', 'truncate'),
      offset: fc.nat(),
      byte: fc.nat(255),
    }),
  );

function applyTextMutation(text: string, mutation: TextMutation): string {
  const { pattern, replacements } = TOKEN_KINDS[mutation.tokenKind];
  const matches = Array.from(text.matchAll(pattern));
  const match = matches[mutation.tokenIndex % matches.length];
  if (!match) {
    return (
      text && applyTextMutation(text, { ...mutation, tokenKind: 'character' })
    );
  }
  const [token] = match;
  const candidates = {
    replace: replacements,
    copyOtherToken: matches.map(([otherToken]) => otherToken),
    duplicate: [token + token],
  }[mutation.operation];
  return (
    text.slice(0, match.index) +
    candidates[mutation.replacementIndex % candidates.length] +
    text.slice(match.index + token.length)
  );
}

export function mutateText(text: string, mutations: TextMutation[]): string {
  return mutations.reduce(applyTextMutation, text);
}

export function mutateBytes(
  bytes: Uint8Array,
  mutation: ByteMutation | null,
): Uint8Array {
  if (mutation === null) {
    return bytes;
  }
  const offset = mutation.offset % bytes.length;
  return mutation.operation === 'truncate'
    ? bytes.slice(0, offset)
    : bytes.map((byte, index) => (index === offset ? mutation.byte : byte));
}
