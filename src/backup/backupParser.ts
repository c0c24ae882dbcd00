// The package's index uses `export * as`, which React Native's Babel preset rejects.
import JSONParser from '@streamparser/json/jsonparser.js';
import { TokenizerError } from '@streamparser/json/tokenizer.js';
import { TokenParserError } from '@streamparser/json/tokenparser.js';
import type { ParsedTokenInfo } from '@streamparser/json/utils/types/parsedTokenInfo.js';
import TokenType from '@streamparser/json/utils/types/tokenType.js';
import { COLLECTIONS } from './exportFile';
import { ImportError } from './ImportError';

/** 4 MB. It bounds the memory that one record can take. */
const MAX_RECORD_BYTE_COUNT = 4 * 2 ** 20;

/** The parser's cost for each value grows with its depth. */
const MAX_DEPTH = 64;

const SELECTORS = [
  '$.schemaVersion',
  '$.exportedAt',
  '$.settings',
  ...COLLECTIONS.map(collection => `$.${collection}.*`),
];

/** A top-level field of the file or, with an `index`, one record of a collection. */
export interface JsonElement {
  key: string;
  index?: number;
  value: unknown;
}

interface BackupParser {
  /** The top-level keys so far whose value is an array, even an empty one. */
  arrayKeys: ReadonlySet<unknown>;
  /** Returns the elements that `chunk` completes. */
  parseChunk(chunk: Uint8Array): JsonElement[];
  /** Throws unless the closing brace has been parsed. */
  assertComplete(): void;
}

function toImportError(error: unknown): ImportError {
  if (error instanceof ImportError) {
    return error;
  }
  // The parser's only other source of errors is its `TextDecoder`.
  const isSyntaxError =
    error instanceof TokenizerError || error instanceof TokenParserError;
  return new ImportError(isSyntaxError ? 'invalidJson' : 'invalidEncoding');
}

/** A streaming parser that keeps no element after returning it. It throws `ImportError`. */
export function createBackupParser(): BackupParser {
  const parser = new JSONParser({ paths: SELECTORS, keepStack: false });
  const arrayKeys = new Set<unknown>();
  const elements: JsonElement[] = [];
  let depth = 0;
  let lastString: unknown;
  let pendingByteCount = 0;

  parser.onToken = ({ token, value }: ParsedTokenInfo) => {
    if (token === TokenType.STRING) {
      lastString = value;
    } else if (
      token === TokenType.LEFT_BRACE ||
      token === TokenType.LEFT_BRACKET
    ) {
      if (token === TokenType.LEFT_BRACKET && depth === 1) {
        arrayKeys.add(lastString);
      }
      depth += 1;
    } else if (
      token === TokenType.RIGHT_BRACE ||
      token === TokenType.RIGHT_BRACKET
    ) {
      depth -= 1;
    }
    if (depth > MAX_DEPTH) {
      throw new ImportError('invalidJson');
    }
  };
  parser.onValue = ({ key, value, stack }) => {
    const collection = stack[1]?.key;
    elements.push(
      collection === undefined
        ? { key: String(key), value }
        : { key: String(collection), index: Number(key), value },
    );
  };

  return {
    arrayKeys,
    parseChunk(chunk) {
      try {
        parser.write(chunk);
      } catch (error) {
        throw toImportError(error);
      }
      pendingByteCount =
        elements.length > 0 ? 0 : pendingByteCount + chunk.length;
      if (pendingByteCount > MAX_RECORD_BYTE_COUNT) {
        throw new ImportError('recordTooLarge');
      }
      return elements.splice(0);
    },
    assertComplete() {
      if (!parser.isEnded) {
        throw new ImportError('truncatedFile');
      }
    },
  };
}
