import { PROFILE_DEFAULTS, type Profile } from '../records/profile';
import { findConflicts, type Conflict } from './conflicts';
import type { Incoming } from './incoming';
import { keyOf, KINDS, type AnyRecord, type Kind, type Lists } from './lists';
import { holdsAnswers } from './unfinished';

/**
 * What becomes of a record in the file. `kept`: it differs, and the one here stays. `binned`: it is
 * in Recently deleted. `erased`: an earlier import brought it, and the user has removed it since.
 */
export type Fate = 'added' | 'updated' | 'kept' | 'same' | 'binned' | 'erased';

export type Tally = { kind: Kind; total: number } & Record<Fate, AnyRecord[]>;

interface Merge {
  /** One for each kind that the file holds. */
  tallies: Tally[];
  conflicts: Conflict[];
  /** Null when the file has no profile, or the same settings as this device. */
  profiles: { here?: Profile; inFile: Profile } | null;
}

const SETTINGS = ['birthDate', ...Object.keys(PROFILE_DEFAULTS)] as (keyof Profile)[];

const isBinned = (record: AnyRecord) => 'deletedAt' in record && record.deletedAt !== null;

function fateInRestore(record: AnyRecord, stored?: AnyRecord): Fate {
  if (!stored) return 'added';
  if (record.updatedAt > stored.updatedAt) return 'updated';
  if (isBinned(stored)) return 'binned';
  return JSON.stringify(record) === JSON.stringify(stored) ? 'same' : 'kept';
}

/** Sets a file against what is stored. `imported` holds the ids that imports and conflicts have made. */
export function planMerge(here: Lists, incoming: Incoming, imported: ReadonlySet<string>): Merge {
  const restoring = incoming.source === 'Hodie';
  const habitIds = new Set(here.habits.map(keyOf));

  function fateInImport(record: AnyRecord, stored?: AnyRecord): Fate {
    if (stored) return isBinned(stored) ? 'binned' : 'same';
    const erased =
      'habitId' in record
        ? imported.has(record.habitId) && !habitIds.has(record.habitId)
        : imported.has(keyOf(record));
    return erased ? 'erased' : 'added';
  }

  function fateOf(record: AnyRecord, stored?: AnyRecord): Fate {
    if ('steps' in record) return holdsAnswers(here, record) ? 'same' : 'added';
    return (restoring ? fateInRestore : fateInImport)(record, stored);
  }

  const tallies = KINDS.flatMap((kind) => {
    const records = incoming.lists[kind] ?? [];
    if (records.length === 0) return [];
    const stored = new Map(here[kind].map((record) => [keyOf(record), record]));
    const none = { added: [], updated: [], kept: [], same: [], binned: [], erased: [] };
    const tally: Tally = { kind, total: records.length, ...none };
    for (const record of records) tally[fateOf(record, stored.get(keyOf(record)))].push(record);
    return tally;
  });

  const [mine] = here.profile;
  const [inFile] = incoming.lists.profile ?? [];
  const differs = inFile && SETTINGS.some((setting) => mine?.[setting] !== inFile[setting]);
  return {
    tallies,
    conflicts: restoring ? findConflicts(here.entries, incoming.lists.entries ?? [], imported) : [],
    profiles: differs ? { here: mine, inFile } : null,
  };
}

/** What to store, in an order that loses no text wherever it is cut short. */
export function writesOf({ tallies, conflicts }: Merge, bringBackErased: boolean) {
  const writes: { kind: Kind; records: AnyRecord[] }[] = [
    { kind: 'entries', records: conflicts.map(({ copy }) => copy) },
    ...tallies.map(({ kind, added, erased }) => ({
      kind,
      records: bringBackErased ? [...added, ...erased] : added,
    })),
    ...tallies.map(({ kind, updated }) => ({ kind, records: updated })),
  ];
  return writes.filter(({ records }) => records.length > 0);
}

/** The ids to remember, so that a later run doesn't bring back what the user removes. */
export function idsMadeBy({ source, lists, imported = [] }: Incoming, { conflicts }: Merge) {
  const { entries = [], habits = [] } = lists;
  const made = source === 'Hodie' ? conflicts.map(({ copy }) => copy) : [...entries, ...habits];
  return [...imported, ...made.map(keyOf)];
}
