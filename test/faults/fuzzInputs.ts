import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { readFixture } from '../backupHelpers';
import { buildHabitsCsv, buildZip } from '../loopExport';
import {
  byteMutationArbitrary,
  mutateBytes,
  mutateText,
  textMutationsArbitrary,
} from './mutations';

export interface TypedAmount {
  text: string;
  localeTag: string;
}

export interface FileInputs {
  originalFile: Uint8Array;
  mutatedFiles: fc.Arbitrary<Uint8Array>;
}

const LOCALE_TAGS = ['en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ar-EG'];
const AMOUNTS = [
  0, 4.6, -2.25, 12, 1000, 12_345.5, 1_234_567.89, 999_999_999.99,
];

const BACKUP = readFixture('backup-v1.json');

/** The fields that a backup may omit. */
const OPTIONAL_FIELD_PATTERN =
  /,"(initialValue|createdDay|autoResetPeriod|goal|localDay|utcOffset|sortKey|origin|dayStartHour)":(\{.*?\}|[^,}]+)/g;

const LOOP_FILES: Record<string, string> = {
  'Habits.csv': buildHabitsCsv([
    {},
    {
      Position: '002',
      Name: 'Run',
      Type: 'NUMERICAL',
      FrequencyDenominator: '7',
      Unit: 'miles',
      'Target Type': 'AT_LEAST',
      'Target Value': '5.0',
    },
  ]),
  '001 Meditate/Checkmarks.csv':
    'Date,Value,Notes\n2027-01-08,YES_MANUAL,"Calm,\nquiet"\n2027-01-07,YES_AUTO,\n2027-01-06,YES_MANUAL,\n',
  '002 Run/Checkmarks.csv': '2027-01-07,3500\n2027-01-06,3\n2027-01-05,2000\n',
};

function createTextArbitrary(...originals: string[]): fc.Arbitrary<string> {
  return fc
    .tuple(fc.constantFrom(...originals), textMutationsArbitrary)
    .map(([text, mutations]) => mutateText(text, mutations));
}

function addByteMutation(
  files: fc.Arbitrary<Uint8Array>,
): fc.Arbitrary<Uint8Array> {
  return fc
    .tuple(files, byteMutationArbitrary)
    .map(([bytes, mutation]) => mutateBytes(bytes, mutation));
}

function createTextFileInputs(original: string, variant: string): FileInputs {
  return {
    originalFile: strToU8(original),
    mutatedFiles: addByteMutation(
      createTextArbitrary(original, variant).map(text => strToU8(text)),
    ),
  };
}

export const typedAmountArbitrary: fc.Arbitrary<TypedAmount> = fc.oneof(
  ...LOCALE_TAGS.map(localeTag =>
    createTextArbitrary(
      ...AMOUNTS.map(amount => amount.toLocaleString(localeTag)),
    ).map(text => ({ text, localeTag })),
  ),
);

export const backupInputs = createTextFileInputs(
  BACKUP,
  BACKUP.replace(OPTIONAL_FIELD_PATTERN, ''),
);

export const betterCounterInputs = createTextFileInputs(
  'Tea, green,1799222400123,1799308800456,1799395200789\nSay "hi",1799222400123\nUnused\n',
  '\uFEFF"Tea";" green";"1799222400123";"1799308800456"\r\n"Say ""hi""";"1799395200789";\r\n',
);

/** Mutates the text of one file before zipping, so that the mutation reaches the CSV parser. */
export const loopInputs: FileInputs = {
  originalFile: buildZip(LOOP_FILES),
  mutatedFiles: addByteMutation(
    fc.oneof(
      ...Object.entries(LOOP_FILES).map(([path, original]) =>
        createTextArbitrary(original).map(text =>
          buildZip({ ...LOOP_FILES, [path]: text }),
        ),
      ),
    ),
  ),
};
