import type { Page } from '@playwright/test';
import { STORAGE_NAME } from '../../../src/services/storage';

/** Reads a key from the browser's copy of AsyncStorage, behind the app's back, and then puts `replacement` there if one is given. */
export const storedValue = (page: Page, key: string, replacement?: string) =>
  page.evaluate(
    async given => {
      const opening = indexedDB.open(given.name);
      await new Promise(resolve => (opening.onsuccess = resolve));
      const [storeName] = opening.result.objectStoreNames;
      const transaction = opening.result.transaction(storeName, 'readwrite');
      const before = transaction.objectStore(storeName).get(given.key);
      if (given.replacement !== undefined)
        transaction.objectStore(storeName).put(given.replacement, given.key);
      await new Promise(resolve => (transaction.oncomplete = resolve));
      opening.result.close();
      return before.result as string;
    },
    { name: STORAGE_NAME, key, replacement },
  );
