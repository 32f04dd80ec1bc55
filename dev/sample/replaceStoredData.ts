import type { KeyValueStorage } from '../../src/services/storage/types';
import { adoptLists, createRecords, type RecordLists } from '../../src/stores/records';
import { openDatabase } from '../../src/stores/storage/database';

/** Writes records through the app's own storage mechanism, in place of whatever was there. */
export async function replaceStoredData(storage: KeyValueStorage, lists: Partial<RecordLists>) {
  await (await openDatabase(storage)).erase();
  const database = await openDatabase(storage);
  await adoptLists(createRecords(database), lists);
  await database.finish();
}
