import { createFakeClock } from '../../../test/fakeClock';
import {
  addDays,
  getLocalDay,
  getLocalTime,
  getTimestampAt,
  getTimestampWithinDay,
  getWeekday,
  isLocalDay,
} from '../../domain/localDay';

const newYork = createFakeClock({ timeZone: 'America/New_York' });

it('takes the day from the local time', () => {
  expect(getLocalDay(Date.parse('2027-01-08T23:00Z'), 540)).toBe('2027-01-09');
});

it('assigns a time before dayStartHour to the previous day', () => {
  expect(getLocalDay(Date.parse('2026-09-05T01:00Z'), 0, 3)).toBe('2026-09-04');
});

it('applies an offset that is not a whole hour', () => {
  expect(getLocalTime(Date.parse('2027-01-08T12:00Z'), 345)).toBe('17:45');
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('numbers Sunday 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});

it.each(['2027-02-30', '2027-1-8', '2027-01-08T00:00Z', ''])(
  'rejects "%s" as a day',
  text => {
    expect(isLocalDay(text)).toBe(false);
  },
);

it('moves a time that daylight saving skips forward by the gap', () => {
  expect(getTimestampAt(newYork, '2026-03-08', '02:30')).toBe(
    Date.parse('2026-03-08T03:30-04:00'),
  );
});

it('takes the first occurrence of a time that daylight saving repeats', () => {
  expect(getTimestampAt(newYork, '2026-11-01', '01:30')).toBe(
    Date.parse('2026-11-01T01:30-04:00'),
  );
});

it('puts a time before dayStartHour on the next calendar date', () => {
  expect(getTimestampWithinDay(newYork, '2026-09-04', '01:00', 3)).toBe(
    Date.parse('2026-09-05T01:00-04:00'),
  );
});
