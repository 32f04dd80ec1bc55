import { createMemoryStorage } from '../dev/fakes/storage';
import { replaceStoredData } from '../dev/sample/replaceStoredData';
import { createRecords, readLists, type RecordLists } from '../src/stores/records';
import { openDatabase } from '../src/stores/storage/database';

export type StoredValues = [key: string, value: string][];

/** Records as the keys and values that the app would store them under. */
export async function toStoredValues(lists: Partial<RecordLists>): Promise<StoredValues> {
  const values = new Map<string, string>();
  await replaceStoredData(createMemoryStorage(values), lists);
  return [...values];
}

/** The records that a new start of the app would find. */
export const fromStoredValues = async (values: Iterable<StoredValues[number]>) =>
  readLists(createRecords(await openDatabase(createMemoryStorage(new Map(values)))));
