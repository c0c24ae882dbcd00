import Papa from 'papaparse';
import type { Counter } from '../domain/counter';
import type { CountEvent } from '../domain/countEvent';
import { getLocalTime } from '../domain/localDay';
import type { Database } from '../services/Database';
import type { OutputFile } from '../services/FileSystem';
import { readCategories } from '../storage/categoryRepository';
import type { ProgressHandler } from '../storage/progress';
import { forEachEventBatch } from './storedRecords';

type Cell = string | number;

const COLUMN_NAMES = [
  'counter',
  'category',
  'day',
  'time',
  'kind',
  'delta',
  'value_after',
  'unit',
  'origin',
  'timestamp',
];

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses text with a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Text that looks like a formula gets a leading apostrophe; a negative number does not. */
function serializeRows(rows: Cell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function toRow(
  event: CountEvent,
  counter: Counter,
  categoryName: string,
): Cell[] {
  return [
    counter.name,
    categoryName,
    event.localDay,
    getLocalTime(event.timestamp, event.utcOffset),
    event.kind,
    event.delta,
    event.valueAfter,
    counter.suffix,
    event.origin,
    new Date(event.timestamp).toISOString(),
  ];
}

/** Whether `text` starts with this export's header, in any delimiter and quoting. */
export function hasSpreadsheetHeader(text: string): boolean {
  const words = text.match(/\w+/g) ?? [];
  return COLUMN_NAMES.every((name, index) => words[index] === name);
}

/** Writes every event as RFC 4180 CSV, in batches. The caller holds the storage mutex. */
export async function writeSpreadsheet(
  database: Database,
  file: OutputFile,
  onProgress: ProgressHandler,
): Promise<void> {
  const categories = await readCategories(database);
  await file.appendText(BYTE_ORDER_MARK + serializeRows([COLUMN_NAMES]));
  await forEachEventBatch(database, onProgress, (events, counter) => {
    const category = categories.find(({ id }) => id === counter.categoryId);
    return file.appendText(
      serializeRows(
        events.map(event => toRow(event, counter, category?.name ?? '')),
      ),
    );
  });
}
