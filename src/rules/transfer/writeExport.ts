import { isKept } from '../records/entry';
import { pack } from './archive';
import { optionalText } from './cells';
import { writeHeader, writeLines } from './csv';
import { EXPORT_VERSION, MANIFEST, TABLES, type Manifest, type TableFormat } from './exportFormat';
import { writeJson } from './json';
import type { Lists } from './lists';
import { inBatches, mapPaced, shareOut, stretch, type Pace } from './pace';
import { unfinishedIn } from './unfinished';

const ROWS_AT_ONCE = 200;

type Fields = Record<string, unknown>;

const sorted = (records: readonly Fields[], fields: string[]) =>
  records
    .map((record) => ({ record, rank: fields.map((field) => record[field]).join() }))
    .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
    .map(({ record }) => record);

async function writeTable(
  { columns, sortBy }: TableFormat,
  records: readonly Fields[],
  pace: Pace,
) {
  const cells = Object.entries(columns);
  const lines = await mapPaced(inBatches(sorted(records, sortBy), ROWS_AT_ONCE), pace, (batch) =>
    writeLines(batch.map((record) => cells.map(([field, { write }]) => write(record[field])))),
  );
  return [writeHeader(Object.keys(columns)), ...lines];
}

// An id tells a reader nothing, so each check also names its habit. Restore passes over that column.
const forReaders = (format: TableFormat): TableFormat =>
  format.kind === 'checks'
    ? { ...format, columns: { habit: optionalText, ...format.columns } }
    : format;

/** The ZIP of everything but Recently deleted. */
export async function writeExport(
  lists: Lists,
  extras: Pick<Manifest, 'imported' | 'damaged'>,
  pace: Pace,
) {
  const { profile, patterns, positions, chat } = lists;
  const manifest: Manifest = {
    formatVersion: EXPORT_VERSION,
    profile: profile[0] ?? null,
    patterns,
    positions,
    chat,
    sittings: unfinishedIn(lists),
    ...extras,
  };
  const habitNames = new Map(lists.habits.map(({ id, name }) => [id, name]));
  const rows = {
    ...lists,
    entries: lists.entries.filter(isKept),
    checks: lists.checks.map((check) => ({
      habit: habitNames.get(check.habitId) ?? null,
      ...check,
    })),
  };

  // The manifest goes first, so that a ZIP which loses its later files is known to lack them.
  const files: Parameters<typeof pack>[0] = [[MANIFEST, [writeJson(manifest, 2)]]];
  for (const [format, ownPace] of shareOut(TABLES, stretch(pace, 0, 0.3))) {
    files.push([format.file, await writeTable(forReaders(format), rows[format.kind], ownPace)]);
  }
  return pack(files, stretch(pace, 0.3, 1));
}
