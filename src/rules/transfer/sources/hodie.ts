import { z } from 'zod/v3';
import { dayOf, noonOf, type Day } from '../../days';
import { Refusal } from '../../errors';
import type { TextFile } from '../archive';
import { createIdSeries } from '../derivedId';
import {
  EXPORT_VERSION,
  MANIFEST,
  manifestSchema,
  TABLES,
  type TableFormat,
} from '../exportFormat';
import { noteOn, validated, type Reading, type Source } from '../incoming';
import { readJson } from '../json';
import { keyOf, type AnyRecord, type Lists } from '../lists';
import { shareOut } from '../pace';
import { findTable, mapRows, type Table } from '../table';

interface Found {
  format: TableFormat;
  table: Table;
}

type Fields = Record<string, unknown>;

const newerSchema = z.object({ formatVersion: z.number().gt(EXPORT_VERSION) });

function recognise(file: TextFile): Found | undefined {
  const named = TABLES.find((format) => format.file === file.name);
  for (const format of named ? [named] : TABLES) {
    const table = findTable(file, Object.keys(format.columns));
    if (table?.columns.has(format.mark)) return { format, table };
  }
  if (!named) return undefined;
  const fault = file.text().trim() ? `has no header row with a ${named.mark} column` : 'is empty';
  throw new Refusal(`${file.path} ${fault}.`);
}

function findTables(files: TextFile[]): Found[] {
  const found = files.flatMap((file) => (!file.name.endsWith('.json') && recognise(file)) || []);
  for (const format of TABLES) {
    const [first, second] = found.filter((each) => each.format === format);
    if (first && second) {
      throw new Refusal(
        `${first.table.file.path} and ${second.table.file.path} are the same kind of table. Keep one of them in the ZIP.`,
      );
    }
  }
  return found;
}

/** A row that was typed into journal.csv needs only a day and a body. */
function completeEntry(fields: Fields, nextId: ReturnType<typeof createIdSeries>) {
  fields.deletedAt = null;
  fields.type ??= 'free';
  fields.day ??= fields.createdAt && dayOf(new Date(fields.createdAt as string));
  if (fields.id !== null) return;
  fields.id = nextId(fields.day, fields.title, fields.body);
  fields.createdAt ??= fields.day && noonOf(fields.day as Day).toISOString();
  fields.updatedAt ??= fields.createdAt;
}

async function readRecords({ format, table }: Found, reading: Reading) {
  const columns = Object.entries(format.columns);
  const nextId = createIdSeries('row');
  const byKey = new Map<string, { record: AnyRecord; row: number }>();
  await mapRows(table, reading, (row) => {
    const fields: Fields = {};
    for (const [name, cell] of columns) fields[name] = row.read(name, cell);
    if (format.kind === 'entries') completeEntry(fields, nextId);
    const record = validated(format.schema, fields, row.place);
    const key = keyOf(record);
    const twin = byKey.get(key);
    if (twin && JSON.stringify(twin.record) !== JSON.stringify(record)) {
      throw new Refusal(`${row.place()}: it has the same id as row ${twin.row}, but other values.`);
    }
    byKey.set(key, { record, row: row.number() });
  });
  return [...byKey.values()].map(({ record }) => record);
}

async function readTables(found: Found[], reading: Reading) {
  const lists: Partial<Lists> = {};
  for (const [each, pace] of shareOut(found, reading.pace, ({ table }) => table.file.size)) {
    Object.assign(lists, { [each.format.kind]: await readRecords(each, { ...reading, pace }) });
  }
  const notes = found.flatMap(({ format, table }) => {
    const missing = Object.keys(format.columns).filter((name) => !table.columns.has(name));
    return missing.length > 0 ? `${table.file.path} has no column for ${missing.join(', ')}.` : [];
  });
  return { lists, notes };
}

/** A whole export. */
export const readExport: Source = async (files, reading) => {
  const file = files.find(({ name }) => name === MANIFEST);
  if (!file) return null;
  const content = readJson(file);
  if (newerSchema.safeParse(content).success) {
    throw new Refusal(`${file.path} comes from a newer version of Hodie. Update the app first.`);
  }
  const manifest = validated(manifestSchema, content, () => file.path);
  const found = findTables(files);
  const lost = TABLES.find((format) => !found.some((each) => each.format === format));
  if (lost) throw new Refusal(`${lost.file} is missing from this export. Choose the whole ZIP.`);

  const { lists, notes } = await readTables(found, reading);
  const { profile, patterns, positions, chat, sittings, imported, damaged } = manifest;
  const damage = noteOn(
    Object.keys(damaged).length,
    ['damaged part'],
    (parts) => `${parts} of your stored data can't be restored. ${MANIFEST} holds the raw text.`,
  );
  return {
    source: 'Hodie',
    lists: { ...lists, profile: profile ? [profile] : [], patterns, positions, chat, sittings },
    notes: [...notes, ...damage],
    imported,
  };
};

/** Some tables of an export, such as a lone journal.csv. */
export const readLooseTables: Source = async (files, reading) => {
  const found = findTables(files);
  if (found.length === 0) return null;
  const { lists, notes } = await readTables(found, reading);
  const partial = 'This is part of an export. Your profile and the rest are in the whole ZIP.';
  return { source: 'Hodie', lists, notes: [partial, ...notes] };
};
