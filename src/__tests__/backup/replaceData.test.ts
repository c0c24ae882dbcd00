import {
  createProStore,
  exportText,
  importContent,
  importIntoEmptyStore,
  listSummaries,
  readFixture,
  readStoredData,
  stageContent,
} from '../../../test/backupHelpers';
import {
  buildCategory,
  buildCounter,
  buildEvent,
  buildHistory,
  buildReminder,
} from '../../../test/factories';
import type { TestStoreOptions } from '../../../test/testStore';
import { MAX_AMOUNT } from '../../domain/amount';
import { stepCounter } from '../../state/counting';
import { undoLastEntry } from '../../state/historyEdits';

const BACKUP_TEXT = readFixture('backup-v1.json');
const BACKUP = JSON.parse(BACKUP_TEXT) as object;

const ADDED_FIELDS = [
  'initialValue',
  'createdDay',
  'autoResetPeriod',
  'goal',
  'localDay',
  'utcOffset',
  'sortKey',
  'origin',
  'updatedAt',
  'dayStartHour',
];

function omitAddedFields(backup: string) {
  return JSON.stringify(JSON.parse(backup), (key, value: unknown) =>
    ADDED_FIELDS.includes(key) ? undefined : value,
  );
}

function escapeNonAscii(text: string) {
  return text.replace(
    /[\u0080-\uFFFF]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** A fresh install after Replace all with the backup of a store that holds `seeds`. */
async function restoreSeeds(seeds: TestStoreOptions) {
  const app = await createProStore();
  await importContent(
    app,
    await exportText(await createProStore(seeds)),
    'replace',
  );
  return app;
}

describe('reading', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
    ['CRLF', BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['pretty-printing', `\n${JSON.stringify(BACKUP, null, '\t')}\n\n`],
    [
      'another key order',
      JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse())),
    ],
    [
      'unknown fields',
      BACKUP_TEXT.replaceAll('{"', '{"extra":{"events":[1]},"'),
    ],
    ['escaped characters', escapeNonAscii(BACKUP_TEXT)],
    ['another spelling of UTC', BACKUP_TEXT.replaceAll('.000Z', '+00:00')],
  ])(
    'imports a backup saved again with %s the same',
    async (_description, content) => {
      expect(await importIntoEmptyStore(content, 'replace')).toEqual(
        await importIntoEmptyStore(BACKUP_TEXT, 'replace'),
      );
    },
  );

  it.each([1, 2, 3, 5])(
    'keeps a name that is split across chunks of %d bytes',
    async maxReadLength => {
      const name = 'Tea, "green" 茶 👍';
      const app = await createProStore({ counters: [buildCounter({ name })] });
      app.fileSystem.maxReadLength = maxReadLength;

      await importContent(app, `\uFEFF${await exportText(app)}`, 'replace');

      expect(listSummaries(app)).toMatchObject([{ counter: { name } }]);
    },
  );

  it('derives the added fields that a file lacks', async () => {
    const counter = buildCounter({
      value: 13,
      createdAt: '2027-01-01T20:00:00.000Z',
    });
    const timestamp = Date.parse('2027-01-07T23:00Z');
    const events = [
      buildEvent({
        counterId: counter.id,
        timestamp,
        delta: 3,
        valueAfter: 13,
      }),
    ];
    const backup = omitAddedFields(
      await exportText(await createProStore({ counters: [counter], events })),
    );

    expect(
      await importIntoEmptyStore(backup, 'replace', { timeZone: 'Asia/Tokyo' }),
    ).toMatchObject({
      counters: [
        {
          initialValue: 10,
          createdDay: '2027-01-02',
          autoResetPeriod: 'none',
          goal: null,
        },
      ],
      events: [
        {
          localDay: '2027-01-08',
          utcOffset: 540,
          sortKey: timestamp,
          origin: 'user',
        },
      ],
    });
  });

  it('takes value as the missing initialValue of a counter with no events', async () => {
    const backup = await exportText(
      await createProStore({ counters: [buildCounter({ value: 7 })] }),
    );

    const { counters } = await importIntoEmptyStore(
      omitAddedFields(backup),
      'replace',
    );

    expect(counters).toMatchObject([{ initialValue: 7 }]);
  });

  it('summarises the file and what replacing would lose', async () => {
    const { counter, events } = buildHistory(
      {},
      { '2027-01-06': 1, '2027-01-07': 1 },
    );

    const staged = await stageContent(
      await createProStore({ counters: [counter], events }),
      BACKUP_TEXT,
    );

    expect(staged).toMatchObject({
      source: 'fivebar',
      userEventCount: 11,
      days: { firstDay: '2027-01-06', lastDay: '2027-01-08' },
      localOnlyCounts: { counterCount: 1, userEventCount: 2 },
    });
  });
});

describe('Replace all', () => {
  it('removes every record that the file lacks', async () => {
    const { counter, events } = buildHistory({}, { '2027-01-07': 3 });
    const reminders = [buildReminder({ counterId: counter.id })];
    const app = await createProStore({
      counters: [counter],
      events,
      reminders,
      categories: [buildCategory()],
    });

    await importContent(app, BACKUP_TEXT, 'replace');

    expect(await readStoredData(app)).toEqual(
      await importIntoEmptyStore(BACKUP_TEXT, 'replace'),
    );
  });

  it('stores values and streaks as the file has them', async () => {
    const tally = {
      value: 50,
      currentStreak: 3,
      longestStreak: 30,
      lastActiveDate: '2027-01-07',
    };
    const counter = buildCounter(tally);

    const app = await restoreSeeds({
      counters: [counter],
      events: [buildEvent({ counterId: counter.id })],
    });

    expect(listSummaries(app)).toMatchObject([{ counter: tally }]);
  });

  it('accepts past values and set deltas beyond MAX_AMOUNT', async () => {
    const counter = buildCounter({ value: -MAX_AMOUNT });
    const events = [
      buildEvent({
        counterId: counter.id,
        sortKey: 1,
        delta: MAX_AMOUNT,
        valueAfter: 1_999_999_999.98,
      }),
      buildEvent({
        counterId: counter.id,
        sortKey: 2,
        kind: 'set',
        delta: -2_999_999_999.97,
        valueAfter: -MAX_AMOUNT,
      }),
    ];

    const app = await restoreSeeds({ counters: [counter], events });

    expect((await readStoredData(app)).events).toEqual(events);
  });

  it('steps from the start value when a past period closed outside the bounds', async () => {
    const { counter, events } = buildHistory(
      { autoResetPeriod: 'day', max: 5 },
      { '2027-01-07': 8 },
    );
    const app = await restoreSeeds({ counters: [counter], events });

    await stepCounter(app.store, counter.id, 'inc');

    expect(
      (await readStoredData(app)).events.map(event => event.valueAfter),
    ).toEqual([8, 0, 1]);
  });

  it('resets a value that would be displayed outside the bounds', async () => {
    const { counter, events } = buildHistory(
      { autoResetPeriod: 'day', max: 5 },
      { '2027-01-08': 8 },
    );

    const app = await restoreSeeds({ counters: [counter], events });

    expect(listSummaries(app)).toMatchObject([{ value: 5 }]);
  });

  it('uses the dayStartHour of the file to decide which value is displayed', async () => {
    const { counter, events } = buildHistory(
      { autoResetPeriod: 'day', max: 5 },
      { '2027-01-07': 8 },
    );
    const source = await createProStore({
      counters: [counter],
      events,
      settings: { dayStartHour: 3 },
    });
    const app = await createProStore({ now: '2027-01-08T01:00Z' });

    await importContent(app, await exportText(source), 'replace');

    expect(listSummaries(app)).toMatchObject([{ value: 5 }]);
  });

  it('makes a counter of a missing category uncategorised', async () => {
    const { counters } = await importIntoEmptyStore(
      JSON.stringify({ ...BACKUP, categories: [] }),
      'replace',
    );

    expect(counters[0]).toMatchObject({ name: 'Water', categoryId: null });
  });

  it('schedules the imported reminders in place of the old ones', async () => {
    const counter = buildCounter();
    const app = await createProStore({
      counters: [counter],
      reminders: [buildReminder({ counterId: counter.id })],
    });

    await importContent(app, BACKUP_TEXT, 'replace');

    expect(
      app.notifier.getTriggers().map(trigger => trigger.schedule.kind),
    ).toEqual(['weekly', 'weekly', 'once']);
  });

  it('disables a once reminder that has passed', async () => {
    const { reminders } = await importIntoEmptyStore(BACKUP_TEXT, 'replace', {
      now: '2027-03-01T12:00Z',
    });

    expect(reminders).toMatchObject([
      { kind: 'weekly', enabled: true },
      { kind: 'once', enabled: false },
    ]);
  });

  it('ignores an entitlement in the file', async () => {
    const app = await createProStore();

    await importContent(
      app,
      JSON.stringify({ ...BACKUP, entitlement: { isPro: false } }),
      'replace',
    );

    expect(app.store.getState().entitlement.isPro).toBe(true);
  });

  it('leaves nothing to undo', async () => {
    const counter = buildCounter();
    const app = await createProStore({ counters: [counter] });
    await stepCounter(app.store, counter.id, 'inc');

    await importContent(app, await exportText(app), 'replace');

    await expect(undoLastEntry(app.store, counter.id)).rejects.toMatchObject({
      reason: 'nothingToUndo',
    });
  });
});
