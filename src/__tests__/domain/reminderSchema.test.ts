import * as v from 'valibot';
import { reminderFieldsSchema } from '../../domain/reminderSchema';

const DAILY_FIELDS = {
  kind: 'daily',
  time: '08:00',
  date: null,
  weekdays: [],
  intervalDays: null,
  message: null,
};

function parseFields(overrides: object) {
  return v.safeParse(reminderFieldsSchema, { ...DAILY_FIELDS, ...overrides });
}

it.each([
  ['kind', { kind: 'hourly' }],
  ['time', { time: '24:00' }],
  ['date', { kind: 'once', date: null }],
  ['date', { kind: 'once', date: '2027-02-30' }],
  ['weekdays', { kind: 'weekly', weekdays: [] }],
  ['weekdays.0', { kind: 'weekly', weekdays: [0] }],
  ['weekdays.0', { kind: 'weekly', weekdays: [8] }],
  ['intervalDays', { kind: 'custom', intervalDays: null }],
  ['intervalDays', { kind: 'custom', intervalDays: 1 }],
  ['intervalDays', { kind: 'custom', intervalDays: 2.5 }],
  ['intervalDays', { kind: 'custom', intervalDays: 31 }],
])('reports an issue at %s for %j', (expectedPath, overrides) => {
  const { issues } = parseFields(overrides);

  expect(issues?.map(issue => v.getDotPath(issue))).toEqual([expectedPath]);
});

it('clears the fields that the kind does not use', () => {
  const { output } = parseFields({
    date: '2027-01-09',
    weekdays: [1],
    intervalDays: 3,
  });

  expect(output).toEqual(DAILY_FIELDS);
});

it('sorts and deduplicates weekdays', () => {
  const { output } = parseFields({ kind: 'weekly', weekdays: [3, 1, 3] });

  expect(output).toMatchObject({ weekdays: [1, 3] });
});

it('turns a blank message into null', () => {
  expect(parseFields({ message: '  ' }).output).toMatchObject({
    message: null,
  });
});

it('limits a message to 500 code points', () => {
  expect(parseFields({ message: '👍'.repeat(500) }).success).toBe(true);
  expect(parseFields({ message: '👍'.repeat(501) }).success).toBe(false);
});

it('accepts a custom reminder without an anchor', () => {
  expect(parseFields({ kind: 'custom', intervalDays: 30 }).success).toBe(true);
});
