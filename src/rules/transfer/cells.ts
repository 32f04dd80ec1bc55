import type { Day } from '../days';
import { parseJson } from '../json';
import { readInstant, readTime } from './dates';
import { writeJson } from './json';

export interface CellReader<T> {
  /** Completes "… isn't", as in "a date". */
  expects: string;
  /** Undefined when the cell holds something else. */
  read(cell: string, readDay: (cell: string) => Day | undefined): T | undefined;
}

/** One field's way into a CSV cell and back. What is read is then checked by the record's schema. */
export interface Cell<T, Read = unknown> extends CellReader<Read> {
  write(value: T): string | number | boolean | null;
}

/** A value that means the same whatever spaces surround it. */
const plain = <T extends string | number | boolean>(
  expects: string,
  read: CellReader<T>['read'],
): Cell<T, T> => ({
  expects,
  write: (value) => value,
  read: (cell, readDay) => read(cell.trim(), readDay),
});

/** An empty cell is null. */
export const optional = <T, Read>(cell: Cell<T, Read>): Cell<T | null, Read | null> => ({
  expects: cell.expects,
  write: (value) => (value === null ? null : cell.write(value)),
  read: (text, readDay) => (text.trim() ? cell.read(text, readDay) : null),
});

export const asKeyword = (cell: string) =>
  cell.normalize('NFKC').trim().toLowerCase().replace(/\b\.$/, '');

export const keyword = plain('a word', asKeyword);
export const day = plain<Day>('a date such as 2024-01-31', (cell, readDay) => readDay(cell));
export const instant = plain('a date and time', readInstant);
export const clockTime = plain('a time such as 18:30', (cell) => readTime(cell)?.slice(0, 5));

/** Refuses 1,000, which could be one or a thousand. */
export const decimal = plain('a plain number', (cell) => {
  const digits = cell.normalize('NFKC').replace(/ (?=\d{3}\b)/g, '');
  const isClear = /^[+-]?\d+(\.\d+|,\d\d?|([.,]\d+)?e[+-]?\d+)?$/i.test(digits);
  return isClear ? Number(digits.replace(',', '.')) : undefined;
});

export const wholeNumber = plain('a plain whole number', (cell, readDay) => {
  const value = /\.\d{3}$/.test(cell) ? undefined : decimal.read(cell, readDay);
  return Number.isInteger(value) ? value : undefined;
});

// A spreadsheet saves true and false in its own language.
const YES = 'true yes 1 wahr vrai verdadero verdadeiro vero waar'.split(' ');
const NO = 'false no 0 falsch faux falso onwaar'.split(' ');
const FLAGS = new Map([...YES, ...NO].map((word) => [word, YES.includes(word)]));

export const flag = plain<boolean>('true or false', (cell) => FLAGS.get(cell.toLowerCase()));

// An apostrophe goes before what a spreadsheet could take for a formula, before empty text, which
// would read as null, and before text that would itself look as if it had been given one.
const NEEDS_APOSTROPHE = /^'*([=+\-@＝＋－＠\s]|$)|^'+"/;
// Half an emoji has no UTF-8 form, so such text is written as JSON, after an apostrophe.
const HALF_CHARACTER = /[\ud800-\udfff]/u;

const spelledOut = (value: string) => `'${writeJson(value)}`;

function writeText(value: string) {
  if (HALF_CHARACTER.test(value)) return spelledOut(value);
  return NEEDS_APOSTROPHE.test(value) ? `'${value}` : value;
}

function readText(cell: string) {
  if (!cell.startsWith("'")) return cell;
  const rest = cell.slice(1);
  if (rest.startsWith('"')) return String(parseJson(rest) ?? cell);
  return NEEDS_APOSTROPHE.test(rest) ? rest : cell;
}

const anyText: Cell<string, string> = { expects: 'text', write: writeText, read: readText };

export const text: Cell<string, string> = {
  ...anyText,
  write: (value) => value && writeText(value),
};
export const optionalText = optional(anyText);
export const id = optional({
  ...plain('an id', readText),
  write: (value: string) => (value === value.trim() ? writeText(value) : spelledOut(value)),
});

export const json: Cell<unknown> = { expects: 'JSON', write: writeJson, read: parseJson };

const readTags = (list: string) => {
  const exact = list.startsWith('["') && parseJson(list);
  return exact || list.split(',').flatMap((tag) => tag.trim() || []);
};

/** Separated by commas, or as JSON where that would change one of them. */
export const tags: Cell<string[]> = {
  expects: 'a list of tags',
  write(value) {
    const [simple, exact] = [value.join(', '), JSON.stringify(value)];
    return text.write(JSON.stringify(readTags(simple)) === exact ? simple : exact);
  },
  read: (cell) => readTags(readText(cell)),
};

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const weekdays: Cell<number[]> = {
  expects: 'a list of days such as Mon Wed Fri',
  write: (days) => days.map((weekday) => WEEKDAYS[weekday]).join(' '),
  read(cell) {
    const days = (asKeyword(cell).match(/[^\s,;]+/g) ?? []).map((word) =>
      WEEKDAYS.findIndex((name) => word.startsWith(name.toLowerCase())),
    );
    return days.includes(-1) ? undefined : days;
  },
};
