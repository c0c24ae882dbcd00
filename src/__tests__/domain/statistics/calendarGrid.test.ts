import { buildCalendarGrid } from '../../../domain/statistics/calendarGrid';

const MONDAY = 1;
const SUNDAY = 7;

/** From a Thursday to a Friday. */
const THIRTY_DAYS = { firstDay: '2026-12-10', lastDay: '2027-01-08' };
const FOURTEEN_MONTHS = { firstDay: '2025-12-20', lastDay: '2027-01-08' };

describe('buildCalendarGrid', () => {
  it.each([
    [MONDAY, 3],
    [SUNDAY, 4],
  ])(
    'with first weekday %i puts a Thursday in column %i',
    (firstWeekday, columnIndex) => {
      const { cells } = buildCalendarGrid(THIRTY_DAYS, 0, firstWeekday);

      expect(cells[0]).toEqual({ dayIndex: 0, rowIndex: 0, columnIndex });
    },
  );

  it('gives a short period a row for each week', () => {
    const { cells } = buildCalendarGrid(THIRTY_DAYS, 0, MONDAY);

    expect(cells.at(-1)).toEqual({ dayIndex: 29, rowIndex: 4, columnIndex: 4 });
  });

  it('gives a long period a row for each month', () => {
    const { cells } = buildCalendarGrid(FOURTEEN_MONTHS, 0, MONDAY);

    expect(cells.at(-1)).toEqual({
      dayIndex: 384,
      rowIndex: 11,
      columnIndex: 7,
    });
  });

  it('shows the latest 12 months on the first page', () => {
    expect(buildCalendarGrid(FOURTEEN_MONTHS, 0, MONDAY)).toMatchObject({
      days: { firstDay: '2026-02-01', lastDay: '2027-01-08' },
      hasEarlierPage: true,
    });
  });

  it('starts the last page on the first day of the period', () => {
    expect(buildCalendarGrid(FOURTEEN_MONTHS, 1, MONDAY)).toMatchObject({
      days: { firstDay: '2025-12-20', lastDay: '2026-01-31' },
      hasEarlierPage: false,
    });
  });
});
