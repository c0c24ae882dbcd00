import { strToU8, zipSync } from 'fflate';

/** The columns of Loop 2.3.1, with the values of a daily yes-or-no habit. */
const DEFAULT_HABIT = {
  Position: '001',
  Name: 'Meditate',
  Type: 'YES_NO',
  Question: '',
  Description: '',
  FrequencyNumerator: '1',
  FrequencyDenominator: '1',
  Color: '#FF8F00',
  Unit: '',
  'Target Type': '',
  'Target Value': '',
  'Archived?': 'false',
};

/** The fields are written as given, without quoting. */
export function buildHabitsCsv(
  habits: Partial<typeof DEFAULT_HABIT>[],
): string {
  const rows = habits.map(habit =>
    Object.values({ ...DEFAULT_HABIT, ...habit }),
  );
  return [Object.keys(DEFAULT_HABIT), ...rows]
    .map(fields => `${fields.join(',')}\n`)
    .join('');
}

export function buildZip(textByPath: Record<string, string>): Uint8Array {
  const files = Object.entries(textByPath).map(
    ([path, text]) => [path, strToU8(text)] as const,
  );
  return zipSync(Object.fromEntries(files));
}
