import { buildReminder } from '../../../test/factories';
import { createFakeClock } from '../../../test/fakeClock';
import type { ReminderSchedule } from '../../domain/reminder';
import { listOccurrences } from '../../domain/reminderOccurrences';

/** The next three occurrences as UTC times. */
function listTimes(
  schedule: Partial<ReminderSchedule>,
  now: string,
  timeZone = 'UTC',
) {
  const reminder = buildReminder({ counterId: 'water', ...schedule });
  const instant = {
    timestamp: Date.parse(now),
    timeZone: createFakeClock({ timeZone }),
  };
  return listOccurrences(reminder, instant, 3).map(({ timestamp }) =>
    new Date(timestamp).toISOString().replace(':00.000Z', 'Z'),
  );
}

it('keeps the wall-clock time across a change to summer time', () => {
  const times = listTimes(
    { kind: 'daily' },
    '2026-03-27T12:00Z',
    'Europe/Berlin',
  );

  expect(times).toEqual([
    '2026-03-28T07:00Z',
    '2026-03-29T06:00Z',
    '2026-03-30T06:00Z',
  ]);
});

it('fires after the gap on a day that skips its time', () => {
  const times = listTimes(
    { time: '02:30' },
    '2026-03-28T12:00Z',
    'Europe/Berlin',
  );

  expect(times).toEqual([
    '2026-03-29T01:30Z',
    '2026-03-30T00:30Z',
    '2026-03-31T00:30Z',
  ]);
});

it('fires once on a day that repeats its time', () => {
  const times = listTimes(
    { time: '01:30' },
    '2026-10-31T12:00Z',
    'America/New_York',
  );

  expect(times).toEqual([
    '2026-11-01T05:30Z',
    '2026-11-02T06:30Z',
    '2026-11-03T06:30Z',
  ]);
});

it('excludes an occurrence at the current instant', () => {
  const [nextTime] = listTimes({ kind: 'daily' }, '2027-01-08T08:00Z');

  expect(nextTime).toBe('2027-01-09T08:00Z');
});

it('reads weekday 1 as Monday and 7 as Sunday', () => {
  const times = listTimes(
    { kind: 'weekly', weekdays: [1, 7] },
    '2027-01-08T12:00Z',
  );

  expect(times).toEqual([
    '2027-01-10T08:00Z',
    '2027-01-11T08:00Z',
    '2027-01-17T08:00Z',
  ]);
});

it.each([
  ['2026-12-01T12:00Z', ['08', '11', '14']],
  ['2027-01-08T07:00Z', ['08', '11', '14']],
  ['2027-01-09T12:00Z', ['11', '14', '17']],
  ['2027-01-11T12:00Z', ['14', '17', '20']],
])('counts a custom interval from its anchor at %s', (now, expectedDays) => {
  const times = listTimes(
    { kind: 'custom', date: '2027-01-08', intervalDays: 3 },
    now,
  );

  expect(times).toEqual(expectedDays.map(day => `2027-01-${day}T08:00Z`));
});

it('keeps the pattern of a custom reminder that has no anchor', () => {
  const schedule = { kind: 'custom', intervalDays: 3 } as const;
  const [firstTime, secondTime] = listTimes(schedule, '2027-01-08T12:00Z');

  const [nextTime] = listTimes(schedule, firstTime);

  expect(nextTime).toBe(secondTime);
});

it('gives a once reminder one occurrence', () => {
  const times = listTimes(
    { kind: 'once', date: '2027-01-09' },
    '2027-01-08T12:00Z',
  );

  expect(times).toEqual(['2027-01-09T08:00Z']);
});

it('gives a once reminder no occurrence after its time', () => {
  const times = listTimes(
    { kind: 'once', date: '2027-01-08' },
    '2027-01-08T12:00Z',
  );

  expect(times).toEqual([]);
});
