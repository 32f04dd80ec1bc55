import { z } from 'zod/v3';
import type { Day } from '../../rules/days';
import { parseJson } from '../../rules/json';

/** Android cannot read back a value over about 2 MB, and a character can take three bytes. */
export const CHUNK_LIMIT = 256 * 1024;

export const KEY_PREFIX = 'hodie/';

/** The period of a collection that is not divided by time. */
export const WHOLE = 'all';

/** The period whose chunks each hold one record that is being edited. */
export const DRAFT = 'draft';

export interface Stamped {
  updatedAt: string;
}

export interface CollectionSpec<T extends Stamped> {
  name: string;
  schema: z.ZodType<T, z.ZodTypeDef, unknown>;
  keyOf(record: NoInfer<T>): string;
  /** Left out, the collection is one period, which is read at start-up. */
  periodOf?(record: NoInfer<T>): string;
  /** The periods that Today needs in order to paint. */
  startPeriods?(today: Day): string[];
}

/** What one storage key holds, or will hold once its pending write has landed. */
export interface Chunk<T> {
  key: string;
  period: string;
  records: Map<string, T>;
  length: number;
}

export const chunkKey = (name: string, period: string, part: string | number) =>
  `${KEY_PREFIX}${name}/${period}/${part}`;

/** A collection's storage keys by period. */
export function findChunkKeys(name: string, storedKeys: readonly string[]): Map<string, string[]> {
  const byPeriod = new Map<string, string[]>();
  const prefix = `${KEY_PREFIX}${name}/`;
  for (const key of storedKeys) {
    if (!key.startsWith(prefix)) continue;
    const period = key.split('/')[2] ?? WHOLE;
    byPeriod.set(period, [...(byPeriod.get(period) ?? []), key]);
  }
  return byPeriod;
}

export const emptyChunk = <T>(key: string, period: string): Chunk<T> => ({
  key,
  period,
  records: new Map(),
  length: '['.length,
});

// With the comma or bracket that follows it.
export const storedLength = (record: unknown) =>
  record === undefined ? 0 : JSON.stringify(record).length + 1;

/** Adds or replaces a record if the chunk has room. A chunk of its own always has. */
export function tryPlace<T>(
  chunk: Chunk<T>,
  key: string,
  record: T,
  needed = storedLength(record),
): boolean {
  const length = chunk.length + needed - storedLength(chunk.records.get(key));
  const others = chunk.records.size - Number(chunk.records.has(key));
  if (length > CHUNK_LIMIT && others > 0) return false;
  chunk.records.set(key, record);
  chunk.length = length;
  return true;
}

export function takeOut<T>(chunk: Chunk<T>, key: string) {
  chunk.length -= storedLength(chunk.records.get(key));
  chunk.records.delete(key);
}

export const serializeChunk = <T>({ records }: Chunk<T>) =>
  records.size > 0 ? JSON.stringify([...records.values()]) : null;

/** The records in a stored chunk, or null when it is damaged. */
export function parseChunk<T>(
  text: string,
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
): T[] | null {
  return z.array(schema).safeParse(parseJson(text)).data ?? null;
}
