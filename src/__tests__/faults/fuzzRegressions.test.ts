import {
  createProStore,
  exportText,
  importContent,
  listSummaries,
  readFixture,
  stageContent,
} from '../../../test/backupHelpers';
import { buildCounterFields } from '../../../test/factories';
import { buildHabitsCsv, buildZip } from '../../../test/loopExport';
import { createCounter } from '../../state/counters';

const BACKUP_TEXT = readFixture('backup-v1.json');

async function restoreOwnBackup(app) {
  await importContent(app, await exportText(app), 'replace');
}

function listNames(app) {
  return listSummaries(app).map(({ counter }) => counter.name);
}

it.each([
  ['events[0].localDay', '"localDay":"2027-01-06"', '"localDay":"+010000-01"'],
  ['events[0].id', '"id":"28a5343e', '"id":"\\u000028a5343e'],
  ['counters[1].updatedAt', '2027-01-06T08:50', '9999-01-01T00:00'],
])(
  'refuses a value of %s that it could not export again',
  async (path, original, replacement) => {
    const staging = stageContent(
      await createProStore(),
      BACKUP_TEXT.replace(original, replacement),
    );

    await expect(staging).rejects.toMatchObject({
      reason: 'invalidField',
      location: { path },
    });
  },
);

it('refuses a Loop frequency that is too large for a goal', async () => {
  const file = buildZip({
    'Habits.csv': buildHabitsCsv([{ FrequencyNumerator: '1000000000' }]),
  });

  await expect(
    stageContent(await createProStore(), file),
  ).rejects.toMatchObject({ reason: 'invalidLoopRow' });
});

it('refuses a merge whose replay would pass the limit of a past value', async () => {
  const app = await createProStore();
  await importContent(app, BACKUP_TEXT, 'replace');
  const backup = JSON.parse(BACKUP_TEXT);
  backup.events.push({ ...backup.events.at(-1), id: 'large', delta: 1e13 });

  await expect(
    importContent(app, JSON.stringify(backup), 'merge'),
  ).rejects.toMatchObject({ reason: 'aboveMax' });
});

it('restores a counter that was added after the highest sortOrder', async () => {
  const app = await createProStore();
  await importContent(
    app,
    BACKUP_TEXT.replace('"sortOrder":2', '"sortOrder":8640000000000000'),
    'replace',
  );
  await createCounter(app.store, buildCounterFields({ name: 'Last' }));

  await restoreOwnBackup(app);

  expect(listNames(app)).toContain('Last');
});

it.each([
  ['U+0000', '\0Tea 👍'],
  ['U+FEFF', 'T\ufeffea 👍'],
  ['an unpaired surrogate', 'Tea 👍\ud83d'],
])(
  'removes %s from a typed name, which could not be restored',
  async (_, name) => {
    const app = await createProStore();

    await createCounter(app.store, buildCounterFields({ name }));

    expect(listNames(app)).toEqual(['Tea 👍']);
  },
);

it('removes U+FEFF from a name in another app’s file', async () => {
  const app = await createProStore();

  await importContent(app, 'T\ufeffea,1767268800000', 'merge');

  expect(listNames(app)).toEqual(['Tea']);
});
