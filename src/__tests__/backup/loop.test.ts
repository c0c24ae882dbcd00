import { zipSync } from 'fflate';
import {
  createProStore,
  exportText,
  importContent,
  importIntoEmptyStore,
  listSummaries,
  readStoredData,
  stageContent,
} from '../../../test/backupHelpers';
import { buildHabitsCsv, buildZip } from '../../../test/loopExport';
import { MAX_PEER_BYTE_COUNT } from '../../backup/peers/PeerExport';

const NUMERIC_HABIT = {
  Name: 'Run',
  Type: 'NUMERICAL',
  Unit: 'km',
  'Target Type': 'AT_LEAST',
  'Target Value': '5.0',
};

function buildExport(habit: object, checkmarkRows: string[] = []) {
  return buildZip({
    'Habits.csv': buildHabitsCsv([habit]),
    'Checkmarks.csv': 'Date,Unescaped, "name,\n',
    '001 Habit/Checkmarks.csv': ['Date,Value,Notes', ...checkmarkRows, ''].join(
      '\n',
    ),
    '001 Habit/Scores.csv': '2027-01-07,0.0519\n',
  });
}

async function stageExport(content: Uint8Array) {
  return stageContent(await createProStore(), content);
}

it('counts only the days that the user checked', async () => {
  const rows = [
    '2027-01-07,YES_MANUAL,"Calm,\nquiet"',
    '2027-01-06,YES_AUTO,',
    '2027-01-05,SKIP,',
    '2027-01-04,NO,',
    '2027-01-03,UNKNOWN,',
    '2027-01-02,YES_MANUAL,',
  ];

  const { events } = await importIntoEmptyStore(buildExport({}, rows), 'merge');

  expect(events).toMatchObject([
    { localDay: '2027-01-02', valueAfter: 1 },
    { localDay: '2027-01-07', valueAfter: 2 },
  ]);
});

it('divides a numeric value by 1000 and adds up the days', async () => {
  const content = buildExport(NUMERIC_HABIT, [
    '2027-01-07,3500,',
    '2027-01-06,SKIP,',
    '2027-01-05,2000,',
  ]);

  const { events } = await importIntoEmptyStore(content, 'merge');

  expect(events).toMatchObject([
    { delta: 2, valueAfter: 2 },
    { delta: 3.5, valueAfter: 5.5 },
  ]);
});

it('carries over the name, unit, colour and archived flag', async () => {
  const content = buildExport({
    ...NUMERIC_HABIT,
    Name: '"Run, ""fast"""',
    'Archived?': 'true',
  });

  const { counters } = await importIntoEmptyStore(content, 'merge');

  expect(counters).toMatchObject([
    { name: 'Run, "fast"', suffix: 'km', color: '#FF8F00', archived: true },
  ]);
});

it.each([
  [NUMERIC_HABIT, { kind: 'atLeast', amount: 5, period: 'day' }],
  [
    { ...NUMERIC_HABIT, 'Target Type': 'AT_MOST', FrequencyDenominator: '30' },
    { kind: 'atMost', amount: 5, period: 'month' },
  ],
  [
    { FrequencyNumerator: '3', FrequencyDenominator: '7' },
    { kind: 'atLeast', amount: 3, period: 'week' },
  ],
  [{ ...NUMERIC_HABIT, 'Target Value': '0.0' }, null],
])('converts the target of %j', async (habit, goal) => {
  const { counters } = await importIntoEmptyStore(buildExport(habit), 'merge');

  expect(counters[0]!.goal).toEqual(goal);
});

it.each([
  ['goalOmitted', buildExport({ FrequencyDenominator: '3' }), { goal: null }],
  [
    'unitShortened',
    buildExport({ ...NUMERIC_HABIT, Unit: 'nautical miles' }),
    { suffix: 'nautical m' },
  ],
  [
    'amountRounded',
    buildExport(NUMERIC_HABIT, ['2027-01-07,1005,']),
    { value: 1.01 },
  ],
])('reports %s in the summary', async (notice, content, record) => {
  expect(await stageExport(content)).toMatchObject({
    notices: ['loopOmissions', notice],
    counters: [{ record }],
  });
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps each entry on its date in %s',
  async timeZone => {
    const { events } = await importIntoEmptyStore(
      buildExport({}, ['2027-01-05,YES_MANUAL,']),
      'merge',
      { timeZone },
    );

    expect(events).toMatchObject([{ localDay: '2027-01-05' }]);
  },
);

it('does not date today’s entry in the future', async () => {
  const now = '2027-01-08T09:00Z';

  const { events } = await importIntoEmptyStore(
    buildExport({}, ['2027-01-08,YES_MANUAL,']),
    'merge',
    { now },
  );

  expect(events).toMatchObject([{ timestamp: Date.parse(now) }]);
});

it.each([
  [
    '1.8',
    'Position,Name,Description,NumRepetitions,Interval,Color\n001,Read,,1,1,#00897B\n002,跑步,,1,1,#FF8F00\n',
  ],
  [
    '2.0',
    'Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Read,,,1,1,#00897B\n002,跑步,,,1,1,#FF8F00\n',
  ],
])(
  'reads the layout of Loop %s, joining directories on the position',
  async (_version, habitsCsv) => {
    const content = buildZip({
      'Habits.csv': habitsCsv,
      '001 Read/Checkmarks.csv':
        '2027-01-07,2\n2027-01-06,1\n2027-01-05,3\n2027-01-04,-1\n',
      '002/Checkmarks.csv': '2027-01-07,3500\n2027-01-06,0\n',
    });

    const { counters } = await importIntoEmptyStore(content, 'merge');

    expect(counters).toMatchObject([
      { name: 'Read', value: 1 },
      { name: '跑步', value: 3.5 },
    ]);
  },
);

it('reads mixed line endings', async () => {
  const content = buildExport({}, [
    '2027-01-07,2,\r',
    '2027-01-06,2,',
    '2027-01-05,2,\r',
  ]);

  expect((await importIntoEmptyStore(content, 'merge')).events).toHaveLength(3);
});

it('imports a habit that has no directory with no events', async () => {
  const { counters } = await importIntoEmptyStore(
    buildZip({ 'Habits.csv': buildHabitsCsv([{}]) }),
    'merge',
  );

  expect(counters).toMatchObject([{ name: 'Meditate', value: 0 }]);
});

it('reads an export that was zipped again inside a directory', async () => {
  const content = buildZip({
    '__MACOSX/2027 Loop/._Habits.csv': '\0',
    '2027 Loop/Habits.csv': buildHabitsCsv([{}]),
    '2027 Loop/Checkmarks.csv': 'Date,"Meditate,\n',
    '2027 Loop/001 Meditate/Checkmarks.csv': '2027-01-07,2\n',
  });

  expect((await importIntoEmptyStore(content, 'merge')).events).toHaveLength(1);
});

it('adds nothing when the same file is imported again in another time zone', async () => {
  const content = buildExport(NUMERIC_HABIT, ['2027-01-07,3500,']);
  const app = await createProStore();
  await importContent(app, content, 'merge');
  const expectedData = await readStoredData(app);
  app.clock.setTimeZone('Asia/Tokyo');

  await importContent(app, content, 'merge');

  expect(await readStoredData(app)).toEqual(expectedData);
});

it('takes a day’s greater total from a later export', async () => {
  const app = await createProStore();
  await importContent(
    app,
    buildExport(NUMERIC_HABIT, ['2027-01-07,3000,']),
    'merge',
  );

  await importContent(
    app,
    buildExport(NUMERIC_HABIT, ['2027-01-07,5000,']),
    'merge',
  );

  expect(listSummaries(app)).toMatchObject([{ value: 5 }]);
});

it('gives records that survive a backup', async () => {
  const app = await createProStore();
  await importContent(
    app,
    buildExport(NUMERIC_HABIT, ['2027-01-07,3500,']),
    'merge',
  );

  expect(await importIntoEmptyStore(await exportText(app), 'replace')).toEqual(
    await readStoredData(app),
  );
});

it.each(['07/01/2027,3500,', '2027-01-07,3.5,', '2027-01-07,3500,"Unclosed'])(
  'names the file and row of %s',
  async row => {
    await expect(
      stageExport(buildExport(NUMERIC_HABIT, [row])),
    ).rejects.toMatchObject({
      reason: 'invalidLoopRow',
      location: { path: '001 Habit/Checkmarks.csv', rowNumber: 2 },
    });
  },
);

it('refuses a zip file without Habits.csv', async () => {
  await expect(
    stageExport(buildZip({ 'notes.txt': 'Milk' })),
  ).rejects.toMatchObject({ reason: 'unknownFormat' });
});

it('refuses a truncated zip file', async () => {
  await expect(
    stageExport(buildExport({}).subarray(0, 200)),
  ).rejects.toMatchObject({ reason: 'invalidZip' });
});

it('refuses a zip file that unpacks to over 50 MB', async () => {
  const content = zipSync({
    'Habits.csv': new Uint8Array(MAX_PEER_BYTE_COUNT + 1),
  });

  await expect(stageExport(content)).rejects.toMatchObject({
    reason: 'peerFileTooLarge',
  });
});
