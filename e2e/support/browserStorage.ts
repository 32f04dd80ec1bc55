import type { Page } from '@playwright/test';
import type { StoredValues } from '../../test/storedData';

/** Puts values into the page's IndexedDB, where the web adapter keeps them. Given none, it reads all. */
function exchange(page: Page, values?: StoredValues) {
  return page.evaluate(
    (values) =>
      new Promise<StoredValues>((resolve, reject) => {
        const opening = indexedDB.open('keyval-store');
        opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('keyval'));
        opening.addEventListener('error', () => reject(opening.error));
        opening.addEventListener('success', () => {
          const transaction = opening.result.transaction('keyval', 'readwrite');
          const store = transaction.objectStore('keyval');
          for (const [key, value] of values ?? []) store.put(value, key);
          const [keys, texts] = values ? [] : [store.getAllKeys(), store.getAll()];
          transaction.addEventListener('abort', () => reject(transaction.error));
          transaction.addEventListener('complete', () => {
            opening.result.close();
            resolve(keys?.result.map((key, at) => [String(key), texts?.result[at]]) ?? []);
          });
        });
      }),
    values,
  );
}

export const readBrowserStorage = (page: Page) => exchange(page);

const BATCH = 50;

export async function seedBrowserStorage(page: Page, siteUrl: string, values: StoredValues) {
  await page.goto(`${siteUrl}/blank`);
  for (let at = 0; at < values.length; at += BATCH)
    await exchange(page, values.slice(at, at + BATCH));
}
