import { buildReminder } from '../../../test/factories';
import { createFakeClock } from '../../../test/fakeClock';
import type { Reminder } from '../../domain/reminder';
import { allocateTriggers } from '../../domain/reminderTriggers';

const NOW = {
  timestamp: Date.parse('2027-01-08T12:00Z'),
  timeZone: createFakeClock(),
};
const EVERY_TWO_DAYS = {
  kind: 'custom',
  date: '2027-01-09',
  intervalDays: 2,
} as const;

/** The number of triggers that each reminder gets. */
function countTriggers(schedules: Partial<Reminder>[], triggerLimit: number) {
  const reminders = schedules.map(schedule =>
    buildReminder({ counterId: 'water', ...schedule }),
  );
  const triggers = allocateTriggers(reminders, NOW, triggerLimit);
  return reminders.map(
    ({ id }) => triggers.filter(trigger => trigger.reminderId === id).length,
  );
}

it('gives every reminder all its triggers below the limit', () => {
  const counts = countTriggers(
    [
      { kind: 'once', date: '2027-01-09' },
      { kind: 'daily' },
      { kind: 'weekly', weekdays: [1, 3] },
      EVERY_TWO_DAYS,
    ],
    60,
  );

  expect(counts).toEqual([1, 1, 2, 10]);
});

it('allocates repeating triggers before dated ones', () => {
  const counts = countTriggers(
    [EVERY_TWO_DAYS, { kind: 'weekly', weekdays: [1, 3] }],
    2,
  );

  expect(counts).toEqual([0, 2]);
});

it('allocates a distant next occurrence before the second occurrence of another reminder', () => {
  const counts = countTriggers(
    [EVERY_TWO_DAYS, { kind: 'once', date: '2030-01-01' }],
    2,
  );

  expect(counts).toEqual([1, 1]);
});

it('gives the remaining triggers to the earliest occurrences', () => {
  const counts = countTriggers(
    [{ ...EVERY_TWO_DAYS, intervalDays: 30 }, EVERY_TWO_DAYS],
    6,
  );

  expect(counts).toEqual([1, 5]);
});

it('gives a weekly reminder no trigger unless all its weekdays fit', () => {
  const counts = countTriggers(
    [
      { kind: 'daily' },
      { kind: 'weekly', weekdays: [1, 3, 5] },
      { kind: 'daily' },
    ],
    3,
  );

  expect(counts).toEqual([1, 0, 1]);
});
