import Papa from 'papaparse';
import { isStorableTimestamp } from '../fieldSchemas';
import { ImportError } from '../ImportError';
import { decodeText } from '../readFile';
import { normalizeText } from './normalizeText';
import type { PeerCounter, PeerExport } from './PeerExport';

// BetterCounter writes one row for each counter: its name, then the timestamp of
// each increment, with no quoting. A spreadsheet that saves the file again may
// pad its rows, quote its fields, change its delimiter or round its timestamps.

/** A smaller integer before the first timestamp is part of the name. */
const TIMESTAMP_PATTERN = /^\s*\d{12,}\s*$/;
const INTEGER_PATTERN = /^\s*-?\d+\s*$/;
const DELIMITER_PATTERN = /([,;\t]) *"?\d{12}/;
const EMBEDDED_TIMESTAMP_PATTERN = /\d{12}/;

/** Excel's optional first line. */
const DELIMITER_HINT_PATTERN = /^sep=.$/m;

/** An escaped quote, or a quoted field that holds a delimiter. */
const CSV_QUOTING_PATTERN = /""|(^|[,;\t])"[^",;\t]*[,;\t][^"]*"/;

/** `1.76727E+12`, `1767268800000.00` or `1,767,268,800,000` after a delimiter. */
const REFORMATTED_TIMESTAMP_PATTERN =
  /[,;\t]"?(\d([.,]\d+)?E\+?1\d|\d{13}\.\d|\d([.,'’ \u00A0\u202F]\d{3}){4})/i;

/** Scientific notation keeps 6 of 13 digits, also when it is formatted as an integer again. */
const ROUNDED_TIMESTAMP_UNIT = 10_000_000;
const MIN_ROUNDED_ENTRY_COUNT = 3;

/** Quotes are part of a name unless every row starts with one or a field needs them. */
function hasCsvQuoting(lines: string[]): boolean {
  return (
    lines.every(line => /^("|[\s,;]*$)/.test(line)) ||
    lines.some(line => CSV_QUOTING_PATTERN.test(line))
  );
}

function splitLine(
  line: string,
  delimiter: string,
  isQuoted: boolean,
): string[] {
  if (isQuoted) {
    const { data, errors } = Papa.parse<string[]>(line, { delimiter });
    if (errors.length === 0) {
      return data[0] ?? [];
    }
  }
  return line.split(delimiter);
}

function dropPadding(fields: string[]): string[] {
  let length = fields.length;
  while (fields[length - 1]?.trim() === '') {
    length -= 1;
  }
  return fields.slice(0, length);
}

/** The index of the first timestamp, or `fields.length`. The first field is always a name. */
function findNameEnd(fields: string[]): number {
  const index = fields.findIndex(
    (field, fieldIndex) => fieldIndex > 0 && TIMESTAMP_PATTERN.test(field),
  );
  return index === -1 ? fields.length : index;
}

function parseRow(fields: string[], rowNumber: number): PeerCounter {
  const nameEnd = findNameEnd(fields);
  const nameFields = dropPadding(fields.slice(0, nameEnd));
  const name = normalizeText(nameFields.join(','));
  const timestamps = fields
    .slice(nameEnd)
    .map(field => (INTEGER_PATTERN.test(field) ? Number(field) : NaN));
  const hasMalformedTimestamp =
    nameFields.slice(1).some(field => EMBEDDED_TIMESTAMP_PATTERN.test(field)) ||
    !timestamps.every(isStorableTimestamp);
  if (name === '' || hasMalformedTimestamp) {
    throw new ImportError('invalidBetterCounterRow', { rowNumber });
  }
  const isRounded =
    timestamps.length >= MIN_ROUNDED_ENTRY_COUNT &&
    timestamps.every(timestamp => timestamp % ROUNDED_TIMESTAMP_UNIT === 0);
  if (isRounded) {
    throw new ImportError('reformattedTimestamps');
  }
  return {
    name,
    entries: timestamps
      .sort((left, right) => left - right)
      .map(time => ({ time, amount: 1 })),
  };
}

export function parseBetterCounterExport(bytes: Uint8Array): PeerExport {
  const text = decodeText(bytes);
  if (REFORMATTED_TIMESTAMP_PATTERN.test(text)) {
    throw new ImportError('reformattedTimestamps');
  }
  const delimiter = DELIMITER_PATTERN.exec(text)?.[1];
  // Without a timestamp, any text file would pass as a list of names.
  if (delimiter === undefined) {
    throw new ImportError('unknownFormat');
  }

  const lines = text.replace(DELIMITER_HINT_PATTERN, '').split(/\r\n|\r|\n/);
  const isQuoted = hasCsvQuoting(lines);
  const counters = lines.flatMap((line, index) => {
    const fields = dropPadding(splitLine(line, delimiter, isQuoted));
    return fields.length === 0 ? [] : [parseRow(fields, index + 1)];
  });
  return {
    source: 'betterCounter',
    counters,
    notices: new Set(['betterCounterOmissions']),
  };
}
