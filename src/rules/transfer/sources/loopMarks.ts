import type { Day } from '../../days';
import { Refusal } from '../../errors';
import type { TextFile } from '../archive';
import { asKeyword, day, wholeNumber, type CellReader } from '../cells';
import { findStart } from '../csv';
import { readingsOf } from '../dates';
import type { Reading } from '../incoming';
import { findTable, mapRows, type Table } from '../table';

const VALUES = { unknown: -1, no: 0, yes_auto: 1, yes_manual: 2, skip: 3 };
const VALUES_BY_NAME = new Map(Object.entries(VALUES));
const AMOUNT_SCALE = 1000;
const COLUMNS = ['Date', 'Value', 'Notes'] as const;

export interface Mark {
  date: Day;
  value: number;
  noted: boolean;
}

export interface Target {
  /** Null in older files, which don't give it. */
  amount: number | null;
  atMost: boolean;
}

const markValue: CellReader<number> = {
  expects: "one of Loop's marks or a plain whole number",
  read: (cell, readDay) => VALUES_BY_NAME.get(asKeyword(cell)) ?? wholeNumber.read(cell, readDay),
};

// Up to Loop 2.3.0 the file has no header.
function findHeadless(file: TextFile): Table<(typeof COLUMNS)[number]> | undefined {
  const start = findStart(file, ([date = '', value]) =>
    Number(value !== undefined && Object.values(readingsOf(date)).some(Boolean)),
  );
  const columns = COLUMNS.slice(0, start?.cells.length).map((name, at) => [name, at] as const);
  return start && { file, start, headless: true, columns: new Map(columns) };
}

/** One habit's Checkmarks.csv. */
export async function readMarks(file: TextFile, reading: Reading): Promise<Mark[]> {
  if (!file.text().trim()) return [];
  const table = findTable(file, COLUMNS) ?? findHeadless(file);
  if (!table) throw new Refusal(`${file.path}, row 1: it has no date and value.`);
  const marks = new Map<Day, Mark>();
  await mapRows(table, reading, (row) => {
    const [date, value] = [row.read('Date', day), row.read('Value', markValue)];
    if (marks.has(date) && marks.get(date)?.value !== value) {
      throw new Refusal(`${row.place()}: ${date} is there twice, with different values.`);
    }
    marks.set(date, { date, value, noted: !!row.text('Notes').trim() });
  });
  return [...marks.values()];
}

export const isAmount = ({ value }: Mark) => value > VALUES.skip;

function meets(value: number, { amount, atMost }: Target) {
  if (amount === null) return value > 0;
  return atMost ? value / AMOUNT_SCALE <= amount : value / AMOUNT_SCALE >= amount;
}

/** What a day was. Only a measured habit has a target. */
export function judge({ value }: Mark, target: Target | null) {
  if (value === VALUES.skip) return { done: false, rest: true };
  if (target) return { done: value >= 0 && meets(value, target), rest: false };
  return { done: value === VALUES.yes_manual, rest: value === VALUES.yes_auto };
}
