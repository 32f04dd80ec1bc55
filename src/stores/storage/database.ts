import type { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import type { Day } from '../../rules/days';
import type { KeyValueStorage } from '../../services/storage/types';
import { KEY_PREFIX, type CollectionSpec, type Stamped } from './chunks';
import { createCollection, type Collection } from './collection';
import type { Disk } from './shelf';
import { createWriter } from './writer';

const FORMAT_VERSION = 1;

/** The key of the one record in a collection made by `single`. */
export const ONLY = 'only';

const FORMAT_KEY = `${KEY_PREFIX}format`;
const ERASING = 'erasing';

export class NewerFormatError extends Error {}

const ownKeys = async (storage: KeyValueStorage) =>
  (await storage.keys()).filter((key) => key.startsWith(KEY_PREFIX));

// The mark goes last, so an erase that is cut short is finished at the next start.
async function finishErasing(storage: KeyValueStorage) {
  const keys = (await ownKeys(storage)).filter((key) => key !== FORMAT_KEY);
  await Promise.all(keys.map((key) => storage.remove(key)));
  await storage.remove(FORMAT_KEY);
}

/** The one way to storage. Rejects, having changed nothing, when storage can't be read or is newer. */
export async function openDatabase(storage: KeyValueStorage) {
  const format = await storage.get(FORMAT_KEY);
  let versioned = format === String(FORMAT_VERSION);
  if (format === ERASING) await finishErasing(storage);
  else if (format !== null && !versioned) throw new NewerFormatError(`Stored in format ${format}`);

  const collections: Pick<Collection<Stamped>, 'loadForStart' | 'recover'>[] = [];
  const health = createStore(() => ({
    /** Chunks that did not parse, by key. They stay in storage as they are. */
    damaged: {} as Record<string, string>,
    historyFailure: null as { cause: unknown } | null,
  }));

  const writer = createWriter({
    remove: (key) => storage.remove(key),
    async set(key, value) {
      if (!versioned) await storage.set(FORMAT_KEY, String(FORMAT_VERSION));
      versioned = true;
      await storage.set(key, value);
    },
  });

  const disk: Disk = {
    writer,
    storedKeys: await ownKeys(storage),
    async read(key) {
      const text = await storage.get(key);
      // The key is listed, so nothing here means a failed read, not an empty chunk.
      if (text === null) throw new Error(`Storage returned nothing for ${key}`);
      return text;
    },
    setAside: (key, text) =>
      health.setState(({ damaged }) => ({ damaged: { ...damaged, [key]: text } })),
  };

  function collection<T extends Stamped>(spec: CollectionSpec<T>): Collection<T> {
    const created = createCollection(spec, disk);
    collections.push(created);
    return created;
  }

  return {
    health,
    writeStatus: writer.status,
    retryWrites: writer.retry,
    settled: writer.settled,
    collection,

    /** A collection of one record, under the key `ONLY`. */
    single: <T extends Stamped>(name: string, schema: z.ZodType<T, z.ZodTypeDef, unknown>) =>
      collection({ name, schema, keyOf: () => ONLY }),

    async loadForStart(today: Day) {
      await Promise.all(collections.map((each) => each.loadForStart(today)));
    },

    /** Loads everything. A failure is kept in `health` as well as thrown. */
    async loadHistory() {
      try {
        for (const each of collections) await each.recover();
        health.setState({ historyFailure: null });
      } catch (cause) {
        health.setState({ historyFailure: { cause } });
        throw cause;
      }
    },

    /** Stores what is pending, and takes no more writes. */
    finish: () => writer.settled().then(writer.close),

    /** Removes every key. Pending and later writes are dropped, so open the database anew. */
    async erase() {
      await writer.close();
      // Full storage may refuse the mark, and erasing must still work then.
      await Promise.allSettled([storage.set(FORMAT_KEY, ERASING)]);
      await finishErasing(storage);
    },
  };
}

export type Database = Awaited<ReturnType<typeof openDatabase>>;
