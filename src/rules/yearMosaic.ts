import { addDays, addMonths, daysBetween, weekdayOf, type Day } from './days';

const MONTHS_ACROSS = 4;
// Seven days and a gap; a month's name, six weeks and a gap.
const MONTH_COLUMNS = 8;
const NAME_ROWS = 2;
const MONTH_ROWS = NAME_ROWS + 7;

export const YEAR_MOSAIC = {
  columns: MONTHS_ACROSS * MONTH_COLUMNS - 1,
  rows: (12 / MONTHS_ACROSS) * MONTH_ROWS - 1,
};

/** A year as twelve small calendars: each month's corner, and a cell for each of its days. */
export const yearMosaic = (newYear: Day, firstWeekday: number) =>
  Array.from({ length: 12 }, (_, month) => {
    const first = addMonths(newYear, month);
    const column = (month % MONTHS_ACROSS) * MONTH_COLUMNS;
    const row = Math.floor(month / MONTHS_ACROSS) * MONTH_ROWS;
    const blanks = (weekdayOf(first) - firstWeekday + 7) % 7;
    const cells = Array.from({ length: daysBetween(first, addMonths(first, 1)) }, (_, date) => ({
      day: addDays(first, date),
      column: column + ((blanks + date) % 7),
      row: row + NAME_ROWS + Math.floor((blanks + date) / 7),
    }));
    return { first, column, row, cells };
  });
