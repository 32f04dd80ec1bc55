import {
  chunkKey,
  DRAFT,
  emptyChunk,
  findChunkKeys,
  parseChunk,
  serializeChunk,
  storedLength,
  takeOut,
  tryPlace,
  type Chunk,
  type CollectionSpec,
  type Stamped,
} from './chunks';
import type { Writer } from './writer';

export interface Disk {
  /** The keys that storage held at start-up. */
  storedKeys: readonly string[];
  read(key: string): Promise<string>;
  setAside(key: string, text: string): void;
  writer: Writer;
}

export interface Copy<T> {
  chunk: Chunk<T>;
  key: string;
  record: T;
}

/** One collection's chunks: reads them, finds room in them, and writes them. */
export function createShelf<T extends Stamped>(
  spec: CollectionSpec<T>,
  disk: Disk,
  onRead: (copy: Copy<T>) => void,
) {
  const unread = findChunkKeys(spec.name, disk.storedKeys);
  const reading = new Map<string, Promise<void>>();
  const chunks = new Map<string, Chunk<T>>();
  const damaged = new Set<string>();
  let dropped = Promise.resolve();

  function takeIn(key: string, period: string, text: string) {
    const records = parseChunk(text, spec.schema);
    if (!records) {
      damaged.add(key);
      disk.setAside(key, text);
      return;
    }
    const chunk: Chunk<T> = { key, period, records: new Map(), length: text.length };
    chunks.set(key, chunk);
    for (const record of records) {
      const recordKey = spec.keyOf(record);
      chunk.records.set(recordKey, record);
      onRead({ chunk, key: recordKey, record });
    }
  }

  async function readKeys(period: string, keys: string[]) {
    const found = await Promise.all(keys.map(async (key) => ({ key, text: await disk.read(key) })));
    for (const { key, text } of found) takeIn(key, period, text);
    unread.delete(period);
  }

  async function write(changed: Iterable<Chunk<T>>) {
    await Promise.all(
      [...new Set(changed)].map((chunk) =>
        disk.writer.write(chunk.key, () => serializeChunk(chunk)),
      ),
    );
  }

  return {
    write,
    unreadPeriods: () => [...unread.keys()],
    isRead: (period: string) => !unread.has(period),

    async read(period: string) {
      const keys = unread.get(period);
      if (keys && !reading.has(period)) {
        reading.set(
          period,
          readKeys(period, keys).finally(() => reading.delete(period)),
        );
      }
      await reading.get(period);
    },

    copiesOf(key: string) {
      const copies: Copy<T>[] = [];
      for (const chunk of chunks.values()) {
        const record = chunk.records.get(key);
        if (record) copies.push({ chunk, key, record });
      }
      return copies;
    },

    /** Puts a record in the first of a read period's chunks with room. Damaged ones are passed over. */
    place(period: string, key: string, record: T): Chunk<T> {
      const needed = storedLength(record);
      for (let part = 0; ; part++) {
        const storageKey = chunkKey(spec.name, period, period === DRAFT ? `${key}/${part}` : part);
        if (damaged.has(storageKey)) continue;
        const chunk = chunks.get(storageKey) ?? emptyChunk<T>(storageKey, period);
        chunks.set(storageKey, chunk);
        if (tryPlace(chunk, key, record, needed)) return chunk;
      }
    },

    /** Resolves once these copies, and all dropped before them, are gone. One replaced meanwhile stays. */
    drop(copies: Copy<T>[]) {
      const unchanged = copies.filter(
        ({ chunk, key, record }) => chunk.records.get(key) === record,
      );
      for (const { chunk, key } of unchanged) takeOut(chunk, key);
      const written = write(copies.map(({ chunk }) => chunk));
      return (dropped = dropped.then(() => written));
    },
  };
}
