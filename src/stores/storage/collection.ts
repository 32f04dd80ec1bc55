import { createStore } from 'zustand/vanilla';
import type { Day } from '../../rules/days';
import { Refusal } from '../../rules/errors';
import { nowInstant, stampAfter } from '../../rules/time';
import { DRAFT, tryPlace, WHOLE, type Chunk, type CollectionSpec, type Stamped } from './chunks';
import { createRecordIndex } from './recordIndex';
import { createShelf, type Copy, type Disk } from './shelf';

/** What is loaded so far. Each change makes a new view; a list keeps its identity until it changes. */
export interface CollectionView<T> {
  get(key: string): T | undefined;
  /** In no particular order. */
  all(): readonly T[];
  inPeriod(period: string): readonly T[];
  /** Newest first, loaded or not. */
  periods: readonly string[];
  isLoaded(period: string): boolean;
  /** Whether all history is loaded. */
  complete: boolean;
}

export type Unstamped<T> = Omit<T, 'updatedAt'>;

const newestFirst = (periods: string[]) => [...new Set(periods)].sort().reverse();

/** One kind of record. A change shows in the view at once, and its outcome says whether it is stored. */
export function createCollection<T extends Stamped>(spec: CollectionSpec<T>, disk: Disk) {
  const periodOf = spec.periodOf ?? (() => WHOLE);
  const index = createRecordIndex(periodOf);
  // Records that an earlier run left in a draft, or in two places.
  const strays = new Set<string>();
  let lastRemoval = Promise.resolve();
  let lastChange: Promise<unknown> = Promise.resolve();

  const shelf = createShelf(spec, disk, ({ chunk, key, record }) => {
    const rival = index.get(key);
    if (rival || chunk.period === DRAFT) strays.add(key);
    if (!rival || record.updatedAt > rival.updatedAt) index.set(key, record);
  });

  const snapshot = (): CollectionView<T> => ({
    get: index.get,
    all: index.all,
    inPeriod: index.inPeriod,
    periods: newestFirst([...index.periods(), ...shelf.unreadPeriods()]),
    isLoaded: shelf.isRead,
    complete: shelf.unreadPeriods().length === 0,
  });
  const view = createStore(snapshot);
  const publish = () => view.setState(snapshot());

  async function load(...periods: string[]) {
    const unread = periods.filter((period) => !shelf.isRead(period));
    if (unread.length === 0) return;
    try {
      // One at a time, so that taps and writes get their turn in between.
      for (const period of unread) await shelf.read(period);
    } finally {
      publish();
    }
  }

  async function loadAll() {
    // Batches double, so the newest show soon and long histories cause few renders.
    for (let batch = 2; shelf.unreadPeriods().length > 0; batch *= 2) {
      await load(...newestFirst(shelf.unreadPeriods()).slice(0, batch));
    }
  }

  async function find(key: string) {
    await loadAll();
    return index.get(key);
  }

  /** Changes reach memory in the order of their calls, without waiting for each other's writes. */
  function change(apply: () => Promise<{ stored: Promise<void> }>) {
    const applied = lastChange.then(apply, apply);
    lastChange = applied;
    return disk.writer.outcome(applied.then(({ stored }) => stored));
  }

  function supersede(key: string, record: T): T {
    if (record === index.get(key)) return record;
    const stamped = { ...record, updatedAt: stampAfter(index.lastStamp(key), record.updatedAt) };
    index.set(key, stamped);
    return stamped;
  }

  // A stray's other copy may lie in any period.
  async function loadEveryCopy(keys: readonly string[]) {
    if (keys.some((key) => strays.has(key))) await loadAll();
  }

  async function store(records: readonly T[]) {
    await loadEveryCopy(records.map(spec.keyOf));
    await load(...new Set(records.map(periodOf)));
    const homes = new Set<Chunk<T>>();
    const outdated: Copy<T>[] = [];
    for (const given of records) {
      const key = spec.keyOf(given);
      const period = periodOf(given);
      const copies = index.get(key) ? shelf.copiesOf(key) : [];
      const record = supersede(key, given);
      const current = copies.find(({ chunk }) => chunk.period === period)?.chunk;
      const home =
        current && tryPlace(current, key, record) ? current : shelf.place(period, key, record);
      homes.add(home);
      outdated.push(...copies.filter(({ chunk }) => chunk !== home));
    }
    // The new place first: a kill in between leaves two copies, of which the newer wins.
    const stored = shelf.write(homes).then(() => shelf.drop(outdated));
    publish();
    return { stored };
  }

  const checked = (record: Unstamped<T>) =>
    spec.schema.parse({ ...record, updatedAt: nowInstant() });

  const fold = (...keys: string[]) =>
    change(async () => {
      const unfolded = keys.filter(
        (key) => strays.has(key) || shelf.copiesOf(key).some(({ chunk }) => chunk.period === DRAFT),
      );
      await loadEveryCopy(unfolded);
      return store(unfolded.flatMap((key) => index.get(key) ?? []));
    });

  return {
    getState: view.getState,
    subscribe: view.subscribe,
    load,
    loadAll,
    /** The newest copy in all history. Open a record with this before changing it. */
    find,

    put: (...records: Unstamped<T>[]) => change(async () => store(records.map(checked))),

    /** Stores records from a file with the `updatedAt` that they came with. */
    adopt: (records: readonly T[]) =>
      change(async () => {
        await loadAll();
        return store(records.map((record) => spec.schema.parse(record)));
      }),

    /** Changes some fields of the record as it is by then, so that quick edits don't undo each other. */
    update: (key: string, edit: Partial<T> | ((record: T) => Partial<T>)) =>
      change(async () => {
        const record = await find(key);
        if (!record) throw new Refusal('That is no longer here.');
        return store([
          checked({ ...record, ...(typeof edit === 'function' ? edit(record) : edit) }),
        ]);
      }),

    remove: (keys: readonly string[]) =>
      change(async () => {
        await loadAll();
        const copies = keys.flatMap(shelf.copiesOf);
        const older = copies.filter(({ key, record }) => record !== index.get(key));
        const inSeveralPlaces = copies.length > new Set(copies.map(({ key }) => key)).size;
        // The newest copy lands first and goes last, so a kill in between can't bring back an older one.
        lastRemoval = lastRemoval
          .then(() => shelf.write(inSeveralPlaces ? copies.map(({ chunk }) => chunk) : []))
          .then(() => shelf.drop(older))
          .then(() => shelf.drop(copies));
        keys.forEach(index.delete);
        publish();
        return { stored: lastRemoval };
      }),

    /** Stores a record that is being edited under a key of its own, so a save costs only its size. */
    saveDraft: (draft: Unstamped<T>) =>
      change(async () => {
        const record = checked(draft);
        const key = spec.keyOf(record);
        const stored = shelf.write([shelf.place(DRAFT, key, supersede(key, record))]);
        publish();
        return { stored };
      }),

    /** Moves a draft, if there is one, into its period's chunk. */
    foldDraft: (key: string) => fold(key),

    loadForStart: (today: Day) => load(DRAFT, ...(spec.startPeriods?.(today) ?? [WHOLE])),

    /** Loads all history, then finishes what an earlier run left half done. */
    async recover() {
      await loadAll();
      if (strays.size > 0) await fold(...strays);
      strays.clear();
    },
  };
}

export type Collection<T extends Stamped> = ReturnType<typeof createCollection<T>>;
