import * as v from 'valibot';
import { MAX_AMOUNT } from '../../domain/amount';
import { isStorableTimestamp, localDaySchema } from '../fieldSchemas';
import { ImportError } from '../ImportError';
import type { CsvFile } from './loopArchive';

/** Loop 2.3.1 and later write these names in place of the numbers. */
export const CHECKMARK_VALUES = {
  UNKNOWN: -1,
  NO: 0,
  YES_AUTO: 1,
  YES_MANUAL: 2,
  SKIP: 3,
};

/** A numeric habit's checkmark is its amount times this. */
export const CHECKMARK_SCALE = 1000;

type CheckmarkName = keyof typeof CHECKMARK_VALUES;

const integerTextSchema = v.pipe(
  v.string(),
  v.regex(/^-?\d+$/),
  v.transform(Number),
);

/** It becomes a goal's amount. */
const repetitionCountSchema = v.pipe(integerTextSchema, v.maxValue(MAX_AMOUNT));

/** Loop 2.3.1 renamed the two frequency columns and added the ones after `Color`. */
const habitSchema = v.object({
  Position: integerTextSchema,
  Name: v.pipe(v.string(), v.nonEmpty()),
  NumRepetitions: v.optional(repetitionCountSchema),
  Interval: v.optional(integerTextSchema),
  FrequencyNumerator: v.optional(repetitionCountSchema),
  FrequencyDenominator: v.optional(integerTextSchema),
  Color: v.pipe(v.string(), v.hexColor()),
  Type: v.optional(v.picklist(['YES_NO', 'NUMERICAL'])),
  Unit: v.optional(v.string()),
  'Target Type': v.optional(v.picklist(['AT_LEAST', 'AT_MOST'])),
  'Target Value': v.optional(
    v.pipe(
      v.string(),
      v.transform(Number),
      v.number(),
      v.minValue(0),
      v.maxValue(MAX_AMOUNT),
    ),
  ),
  'Archived?': v.optional(
    v.pipe(v.string(), v.toLowerCase(), v.picklist(['true', 'false'])),
  ),
});

const checkmarkSchema = v.object({
  Date: v.pipe(
    localDaySchema,
    v.check(day => isStorableTimestamp(Date.parse(day))),
  ),
  Value: v.union([
    v.pipe(
      v.picklist(Object.keys(CHECKMARK_VALUES) as CheckmarkName[]),
      v.transform(name => CHECKMARK_VALUES[name]),
    ),
    v.pipe(
      integerTextSchema,
      v.minValue(CHECKMARK_VALUES.UNKNOWN),
      v.maxValue(MAX_AMOUNT * CHECKMARK_SCALE),
    ),
  ]),
});

export type Habit = v.InferOutput<typeof habitSchema>;
export type Checkmark = v.InferOutput<typeof checkmarkSchema>;

/** Parses the rows from `firstRowIndex` on. An empty field counts as missing. */
function parseRows<Schema extends v.GenericSchema>(
  schema: Schema,
  { path, rows }: CsvFile,
  columnNames: string[],
  firstRowIndex: number,
): v.InferOutput<Schema>[] {
  return rows.slice(firstRowIndex).map((fields, index) => {
    const result = v.safeParse(
      schema,
      Object.fromEntries(
        columnNames.map((name, columnIndex) => [
          name,
          fields[columnIndex] || undefined,
        ]),
      ),
    );
    if (!result.success) {
      throw new ImportError('invalidLoopRow', {
        path,
        rowNumber: firstRowIndex + index + 1,
      });
    }
    return result.output;
  });
}

export function parseHabits(file: CsvFile): Habit[] {
  const [columnNames = []] = file.rows;
  if (!columnNames.includes('Position')) {
    throw new ImportError('invalidLoopRow', { path: file.path, rowNumber: 1 });
  }
  return parseRows(habitSchema, file, columnNames, 1);
}

/** Before Loop 2.3.1 the file has no header. */
export function parseCheckmarks(file: CsvFile): Checkmark[] {
  const hasHeader = file.rows[0]?.[0] === 'Date';
  return parseRows(checkmarkSchema, file, ['Date', 'Value'], hasHeader ? 1 : 0);
}
