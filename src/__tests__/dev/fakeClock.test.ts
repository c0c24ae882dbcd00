import { createFakeClock } from '../../../test/fakeClock';

it.each([
  ['Europe/London', '2027-01-08T12:00Z', 0],
  ['Europe/Berlin', '2027-03-28T00:59Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00Z', 120],
  ['Asia/Kathmandu', '2027-01-08T12:00Z', 345],
  ['America/St_Johns', '2027-01-08T12:00Z', -210],
])(
  'gives %s at %s a UTC offset of %i minutes',
  (timeZone, now, expectedOffset) => {
    const clock = createFakeClock({ now, timeZone });

    expect(clock.getUtcOffset(clock.getTimestamp())).toBe(expectedOffset);
  },
);
