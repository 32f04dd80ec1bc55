import type { Stamped } from './chunks';

const NONE: readonly never[] = [];

/** The newest copy of each record, with lists that keep their identity until they change. */
export function createRecordIndex<T extends Stamped>(periodOf: (record: T) => string) {
  const byKey = new Map<string, T>();
  const byPeriod = new Map<string, { records: Map<string, T>; list?: readonly T[] }>();
  const deletedStamps = new Map<string, string>();
  let everything: readonly T[] | undefined;

  function changeGroupOf(record: T) {
    const period = periodOf(record);
    const records = byPeriod.get(period)?.records ?? new Map<string, T>();
    byPeriod.set(period, { records });
    everything = undefined;
    return records;
  }

  return {
    get: (key: string) => byKey.get(key),

    all: () => (everything ??= [...byKey.values()]),

    inPeriod(period: string): readonly T[] {
      const group = byPeriod.get(period);
      return group ? (group.list ??= [...group.records.values()]) : NONE;
    },

    /** Outlives a delete, whose write may not have landed yet. */
    lastStamp: (key: string) => byKey.get(key)?.updatedAt ?? deletedStamps.get(key),

    periods: () => [...byPeriod.keys()],

    set(key: string, record: T) {
      const previous = byKey.get(key);
      if (previous && periodOf(previous) !== periodOf(record)) changeGroupOf(previous).delete(key);
      changeGroupOf(record).set(key, record);
      byKey.set(key, record);
    },

    delete(key: string) {
      const previous = byKey.get(key);
      if (!previous) return;
      changeGroupOf(previous).delete(key);
      deletedStamps.set(key, previous.updatedAt);
      byKey.delete(key);
    },
  };
}
