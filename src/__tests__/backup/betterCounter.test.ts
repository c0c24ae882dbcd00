import {
  createProStore,
  exportText,
  importContent,
  importIntoEmptyStore,
  listSummaries,
  readStoredData,
  stageContent,
} from '../../../test/backupHelpers';
import { MAX_PEER_BYTE_COUNT } from '../../backup/peers/PeerExport';
import { editCounter } from '../../state/counters';

const EXPORT_TEXT =
  'Tea, green,1767268800000,1767355200000\nSay "hi",1767268800000\nUnused\n';

it('gives each timestamp an event worth 1', async () => {
  const { counters, events } = await importIntoEmptyStore(
    'Tea,1767268800000,1767355200000\n',
    'merge',
  );

  expect(counters).toMatchObject([
    { name: 'Tea', value: 2, longestStreak: 2, createdDay: '2026-01-01' },
  ]);
  expect(events).toMatchObject([
    { timestamp: 1767268800000, kind: 'inc', delta: 1, valueAfter: 1 },
    { timestamp: 1767355200000, kind: 'inc', delta: 1, valueAfter: 2 },
  ]);
});

it.each([
  'Tea, green',
  'Squats,20',
  '"Quoted"',
  '"Big" cups',
  '12" pizza',
  '[Work] Coffee',
  '{x}',
  'a;b',
  '茶 👍',
])('keeps the name %s as it is written', async name => {
  const { counters } = await importIntoEmptyStore(
    `${name},1767268800000\nUnused\n`,
    'merge',
  );

  expect(counters).toMatchObject([
    { name, value: 1 },
    { name: 'Unused', value: 0 },
  ]);
});

it('counts equal timestamps separately', async () => {
  const { events } = await importIntoEmptyStore(
    'Tea,1767268800000,1767268800000\n',
    'merge',
  );

  expect(events.map(event => event.valueAfter)).toEqual([1, 2]);
});

it('dates an event by this phone’s time zone and start of day', async () => {
  const options = {
    timeZone: 'Pacific/Auckland',
    settings: { dayStartHour: 3 },
  };

  const { events } = await importIntoEmptyStore(
    'Tea,1767268800000,1767279600000\n',
    'merge',
    options,
  );

  expect(events.map(event => event.localDay)).toEqual([
    '2026-01-01',
    '2026-01-02',
  ]);
});

it('shortens a name to 40 code points and says so', async () => {
  const staged = await stageContent(
    await createProStore(),
    `${'👍'.repeat(41)},1767268800000\n`,
  );

  expect(staged.counters[0]!.record.name).toBe('👍'.repeat(40));
  expect(staged.notices).toContain('nameShortened');
});

it('changes nothing when the same file is imported again in another time zone', async () => {
  const app = await createProStore();
  await importContent(app, EXPORT_TEXT, 'merge');
  const expectedData = await readStoredData(app);
  app.clock.setTimeZone('America/Los_Angeles');

  await importContent(app, EXPORT_TEXT, 'merge');

  expect(await readStoredData(app)).toEqual(expectedData);
});

it('adds the new entries of a later export to the counter that the user has edited', async () => {
  const app = await createProStore();
  await importContent(app, 'Tea,1767268800000\n', 'merge');
  await editCounter(app.store, listSummaries(app)[0]!.counter.id, {
    name: 'Sencha',
  });

  await importContent(app, 'Tea,1767268800000,1767355200000\n', 'merge');

  expect(listSummaries(app)).toMatchObject([
    { value: 2, counter: { name: 'Sencha' } },
  ]);
});

it('gives records that survive a backup', async () => {
  const app = await createProStore();
  await importContent(app, EXPORT_TEXT, 'merge');

  expect(await importIntoEmptyStore(await exportText(app), 'replace')).toEqual(
    await readStoredData(app),
  );
});

it.each([
  [
    'a byte-order mark and CRLF',
    `\uFEFF${EXPORT_TEXT.replaceAll('\n', '\r\n')}`,
  ],
  [
    'padded rows',
    'Tea, green,1767268800000,1767355200000\n"Say ""hi""",1767268800000,,\nUnused,,,\n,,,\n',
  ],
  ['semicolons', EXPORT_TEXT.replaceAll(',', ';')],
  ['a delimiter hint', `sep=,\n${EXPORT_TEXT}`],
  [
    'a name joined in one cell',
    EXPORT_TEXT.replace('Tea, green', '"Tea, green",'),
  ],
  ['tabs', EXPORT_TEXT.replaceAll(',', '\t')],
  [
    'quoted fields',
    '"Tea"," green","1767268800000","1767355200000"\n"Say ""hi""","1767268800000"\n"Unused"\n',
  ],
])(
  'imports a file that a spreadsheet saved with %s the same',
  async (_description, content) => {
    expect(await importIntoEmptyStore(content, 'merge')).toEqual(
      await importIntoEmptyStore(EXPORT_TEXT, 'merge'),
    );
  },
);

it.each([
  'Tea,1.76727E+12',
  'Tea;1,76727E+12',
  'Tea,1767268800000.00',
  'Tea,"1,767,268,800,000"',
  'Tea,1767270000000,1767360000000,1767440000000',
])('refuses the reformatted timestamps of %s', async content => {
  await expect(importIntoEmptyStore(content, 'merge')).rejects.toMatchObject({
    reason: 'reformattedTimestamps',
  });
});

it.each([
  'Coffee,1767268800000,soon',
  'Coffee,at 1767268800000',
  '\0,1767268800000',
  'Coffee,1767268800000000',
  ',1767268800000',
])('names the invalid row %j', async row => {
  await expect(
    importIntoEmptyStore(`Tea,1767268800000\n${row}\n`, 'merge'),
  ).rejects.toMatchObject({
    reason: 'invalidBetterCounterRow',
    location: { rowNumber: 2 },
  });
});

it('refuses a file over 50 MB', async () => {
  const content = Buffer.alloc(MAX_PEER_BYTE_COUNT + 1, 'Tea,1767268800000\n');

  await expect(importIntoEmptyStore(content, 'merge')).rejects.toMatchObject({
    reason: 'peerFileTooLarge',
  });
});
