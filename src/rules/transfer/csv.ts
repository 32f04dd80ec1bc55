import Papa from 'papaparse';
import { Refusal } from '../errors';
import { formatNumber } from '../format';
import type { TextFile } from './archive';

const ROW_LIMIT = 2_000_000;
const DELIMITERS = [',', ';', '\t', '|'];
// How far down a header is looked for.
const TOP = { characters: 16_000, rows: 50 };

export interface Line {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** The line that a table starts with, and how the file separates cells and lines. */
export interface Start extends Line {
  delimiter: string;
  newline: '\r' | '\n';
  /** Whether a space follows each delimiter. */
  padded: boolean;
}

/** The first line near the top with the highest score above 0, under any usual delimiter. */
export function findStart(file: TextFile, score: (cells: string[]) => number): Start | undefined {
  const top = file.text().slice(0, TOP.characters);
  // Splitting at \n also serves \r\n, and files that mix the two.
  const newline = /^[^\r\n]*\r(?!\r?\n)/.test(top) ? '\r' : '\n';
  const linesBy = (delimiter: string) =>
    Papa.parse<string[]>(top, { delimiter, newline, preview: TOP.rows }).data;
  let start: Start | undefined;
  let best = 0;
  for (const sign of DELIMITERS) {
    // A quote counts only at the very start of a cell, so a space before it joins the delimiter.
    const quotesAfterSpace = linesBy(sign).some((cells) =>
      cells.some((cell) => cell.startsWith(' "')),
    );
    for (const delimiter of quotesAfterSpace ? [`${sign} `, sign] : [sign]) {
      for (const [index, cells] of linesBy(delimiter).entries()) {
        const points = score(cells);
        if (points <= best) continue;
        best = points;
        const padded = cells.slice(1).every((cell) => cell.startsWith(' '));
        start = { number: index + 1, cells, delimiter, newline, padded };
      }
    }
  }
  return start;
}

/** The lines from the start on that hold anything. */
export function readLines(file: TextFile, start: Start): Line[] {
  const { delimiter, newline, padded } = start;
  const text = file.text();
  const lines: Line[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    fastMode: false,
    step({ data: cells, errors, meta: { cursor } }) {
      if (++number > ROW_LIMIT) {
        throw new Refusal(`${file.path} has more than ${formatNumber(ROW_LIMIT)} rows.`);
      }
      if (number < start.number) return;
      if (errors.length > 0) {
        throw new Refusal(
          `${file.path}, row ${number}: a quotation mark is out of place or never closed.`,
        );
      }
      // A last cell without quotes has taken in the \r of its line's end.
      if (text.startsWith('\r\n', cursor - 2) && text[cursor - 3] !== '"') {
        cells.push(cells.pop()?.replace(/\r$/, '') ?? '');
      }
      if (!cells.some((cell) => cell.trim())) return;
      lines.push({ number, cells: padded ? cells.map((cell) => cell.replace(/^ /, '')) : cells });
    },
  });
  return lines;
}

/** The header, after the mark that tells a spreadsheet that the file is UTF-8. */
export const writeHeader = (names: string[]) => Papa.BYTE_ORDER_MARK + Papa.unparse([names]);

/** Further lines, with every text in quotes. */
export const writeLines = (rows: unknown[][]) =>
  `\r\n${Papa.unparse(rows, { quotes: (value) => typeof value === 'string' })}`;
