import { Refusal } from '../errors';
import { formatCount } from '../format';
import { preview } from '../text';
import type { TextFile } from './archive';
import { asKeyword, type CellReader } from './cells';
import { findStart, readLines, type Line, type Start } from './csv';
import { createDayReader } from './dates';
import type { Reading } from './incoming';
import { mapPaced } from './pace';

export interface Table<Name extends string = string> {
  file: TextFile;
  start: Start;
  /** Whether the first line holds data, in place of names. */
  headless?: boolean;
  /** Where each wanted column is, of those that the file has. */
  columns: Map<Name, number>;
}

export interface Row<Name extends string = string> {
  number(): number;
  /** The file and the row, for messages. */
  place(): string;
  /** Empty when the file has no such column. */
  text(column: Name): string;
  read<T>(column: Name, reader: CellReader<T>): T;
}

const NO_COLUMN = { index: -1, readDay: () => undefined };
const LONGEST_NAME = 40;

const bare = (name: string) => asKeyword(name.slice(0, LONGEST_NAME)).replace(/[\s_?-]/g, '');

/** The table under the line that has most of these names, and two at least, in any case or order. */
export function findTable<Name extends string>(file: TextFile, names: readonly Name[]) {
  function locate(cells: string[]) {
    const header = cells.map(bare);
    const found = names.map((name) => [name, header.indexOf(bare(name))] as const);
    return new Map(found.filter(([, index]) => index >= 0));
  }
  const start = findStart(file, (cells) => locate(cells).size - 1);
  return start && ({ file, start, columns: locate(start.cells) } satisfies Table<Name>);
}

function checkShape({ file, start, columns }: Table, lines: Line[]) {
  const header = start.cells.map(bare);
  for (const [name, index] of columns) {
    if (header.includes(bare(name), index + 1)) {
      throw new Refusal(`${file.path}, row ${start.number}: two columns are named ${name}.`);
    }
  }
  const needed = Math.max(...columns.values()) + 1;
  const odd = lines.find(
    ({ cells }) => cells.length < needed || cells.slice(header.length).some((cell) => cell.trim()),
  );
  if (odd) {
    throw new Refusal(
      `${file.path}, row ${odd.number}: it has ${formatCount(odd.cells.length, 'cell')}, but the table has ${header.length} columns.`,
    );
  }
}

export function mapRows<Name extends string, Result>(
  table: Table<Name>,
  { pace, dateOrder }: Reading,
  convert: (row: Row<Name>) => Result,
): Promise<Result[]> {
  const { file, start, headless, columns } = table;
  const lines = readLines(file, start).slice(headless ? 0 : 1);
  checkShape(table, lines);

  // One row object moves down the table, since ten years are 200,000 cells.
  let line: Line = start;
  const place = () => `${file.path}, row ${line.number}`;
  const found = new Map(
    [...columns].map(([column, index]) => {
      const cells = () => lines.map((each) => each.cells[index] ?? '');
      return [column, { index, readDay: createDayReader(cells, place, dateOrder) }];
    }),
  );
  const row: Row<Name> = {
    number: () => line.number,
    place,
    text: (column) => line.cells[columns.get(column) ?? -1] ?? '',
    read(column, { read, expects }) {
      const { index, readDay } = found.get(column) ?? NO_COLUMN;
      const cell = line.cells[index] ?? '';
      const value = read(cell, readDay);
      if (value !== undefined) return value;
      if (!found.has(column)) {
        throw new Refusal(`${file.path}, row ${start.number}: there is no ${column} column.`);
      }
      const fault = cell.trim() ? `"${preview(cell, 40)}" isn't ${expects}` : 'is missing';
      throw new Refusal(`${place()}: ${column} ${fault}.`);
    },
  };

  return mapPaced(lines, pace, (next) => {
    line = next;
    return convert(row);
  });
}
