import {
  createProStore,
  exportText,
  readFixture,
  readStoredData,
  stageContent,
} from '../../../test/backupHelpers';
import { buildHistory } from '../../../test/factories';
import { ImportError } from '../../backup/ImportError';
import { MAX_FILE_BYTE_COUNT } from '../../services/FileSystem';
import { stageImport } from '../../state/importing';

const BACKUP_TEXT = readFixture('backup-v1.json');
const BACKUP = JSON.parse(BACKUP_TEXT) as Record<string, object[]>;

async function getStagingError(content: string | Uint8Array) {
  return stageContent(await createProStore(), content).catch(
    (error: unknown) => error,
  );
}

function editBackup(fields: object) {
  return JSON.stringify({ ...BACKUP, ...fields });
}

function editFirstRecord(collection: string, fields: object) {
  const [firstRecord, ...otherRecords] = BACKUP[collection]!;
  return editBackup({
    [collection]: [{ ...firstRecord, ...fields }, ...otherRecords],
  });
}

it.each([
  ['an empty file', '', 'emptyFile'],
  ['plain text', 'Milk\nEggs, 12\n', 'unknownFormat'],
  ['another JSON object', '{"events":[{"title":"Party"}]}', 'unknownFormat'],
  ['a JSON array', '[{"schemaVersion":1}]', 'unknownFormat'],
  ['an image', Uint8Array.of(0x89, 0x50, 0x4e, 0x47), 'invalidEncoding'],
  [
    'a backup in Latin-1',
    Buffer.from('{"counters":[{"name":"Café au lait"}]}', 'latin1'),
    'invalidEncoding',
  ],
  [
    'a syntax error',
    BACKUP_TEXT.replace('"counters":', '"counters"'),
    'invalidJson',
  ],
  ['two concatenated backups', BACKUP_TEXT + BACKUP_TEXT, 'invalidJson'],
  ['very deep nesting', `{"a":${'['.repeat(100_000)}`, 'invalidJson'],
  [
    'half a backup',
    BACKUP_TEXT.slice(0, BACKUP_TEXT.length / 2),
    'truncatedFile',
  ],
  [
    'a record over 4 MB',
    `{"counters":[{"name":"${'a'.repeat(4.2 * 2 ** 20)}`,
    'recordTooLarge',
  ],
])('refuses %s', async (_description, content, reason) => {
  expect(await getStagingError(content)).toMatchObject({ reason });
});

it.each([
  'exportedAt',
  'settings',
  'counters',
  'events',
  'categories',
  'reminders',
])('requires %s', async path => {
  const error = await getStagingError(editBackup({ [path]: undefined }));

  expect(error).toMatchObject({ reason: 'invalidField', location: { path } });
});

it.each([
  ['counters', 'name', 'a'.repeat(41)],
  ['counters', 'step', 0],
  ['counters', 'value', '2'],
  ['counters', 'lastActiveDate', '2027-02-30'],
  ['events', 'at', '2027-01-08T10:00:00'],
  ['events', 'delta', 0.001],
  ['events', 'kind', 'add'],
  ['events', 'sortKey', Number.MAX_SAFE_INTEGER],
  ['categories', 'name', ' '],
  ['reminders', 'time', '25:00'],
])(
  'names the path of an invalid %s field %s',
  async (collection, field, value) => {
    const error = await getStagingError(
      editFirstRecord(collection, { [field]: value }),
    );

    expect(error).toMatchObject({
      reason: 'invalidField',
      location: { path: `${collection}[0].${field}` },
    });
  },
);

it.each(['counters', 'events', 'categories', 'reminders'])(
  'refuses duplicate ids in %s',
  async collection => {
    const records = BACKUP[collection]!;

    const error = await getStagingError(
      editBackup({ [collection]: [...records, records[0]] }),
    );

    expect(error).toMatchObject({ reason: 'duplicateId' });
  },
);

it.each(['events', 'reminders'])(
  'refuses %s of a missing counter',
  async collection => {
    const error = await getStagingError(
      editFirstRecord(collection, { counterId: 'missing' }),
    );

    expect(error).toMatchObject({ reason: 'missingCounter' });
  },
);

it('reports a newer schemaVersion that follows records it cannot parse', async () => {
  const app = await createProStore();
  app.fileSystem.maxReadLength = 8;

  const result = stageContent(
    app,
    '{"counters":[{"title":"Water"}],"schemaVersion":2}',
  );

  await expect(result).rejects.toMatchObject({ reason: 'newerVersion' });
});

it('says that the spreadsheet export is not a backup', async () => {
  const spreadsheet = await exportText(await createProStore(), 'spreadsheet');

  expect(await getStagingError(spreadsheet)).toMatchObject({
    reason: 'spreadsheetExport',
  });
});

it('refuses a file over 1 GB without reading it', async () => {
  const { store, fileSystem } = await createProStore();
  const readBytes = jest.fn();
  fileSystem.pickFile = async () => ({
    name: null,
    byteCount: MAX_FILE_BYTE_COUNT + 1,
    readBytes,
    async close() {},
  });

  await expect(stageImport(store)).rejects.toMatchObject({
    reason: 'fileTooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

it('closes a file that it refuses', async () => {
  const app = await createProStore();

  await expect(stageContent(app, 'Milk')).rejects.toThrow(ImportError);

  expect(app.fileSystem.cachedFileCount).toBe(0);
});

it('leaves the data unchanged when the file is cut at any byte before its closing brace', async () => {
  const { counter, events } = buildHistory({}, { '2027-01-07': 3 });
  const app = await createProStore({ counters: [counter], events });
  const expectedData = await readStoredData(app);
  const bytes = Buffer.from(
    editBackup({
      counters: BACKUP.counters!.slice(0, 1),
      events: BACKUP.events!.slice(0, 1),
      reminders: [],
    }),
  );

  for (let length = 0; length < bytes.length; length++) {
    await expect(stageContent(app, bytes.subarray(0, length))).rejects.toThrow(
      ImportError,
    );
  }

  expect(await readStoredData(app)).toEqual(expectedData);
});
