import { create } from 'zustand';
import {
  Book,
  CachedStorage,
  type Catalog,
  getBusiness,
  getCatalog,
  StoreError,
  type Work,
} from '../database';
import type { Business } from '../domain/records';
import { setSeparators } from '../i18n/money';
import type { Services } from '../services';
import { loadLanguage } from './language';

interface BookState {
  /** Set once the book is open and the fields below are loaded. */
  book?: Book;
  /** Absent until onboarding ends. */
  business?: Business;
  catalog: Catalog;
  failure?: StoreError['why'];
  rebuildProgress?: number;
}

export const useBookStore = create<BookState>(() => ({
  catalog: { accounts: [], categories: [] },
}));

/** Keeps part of the state equal to a query's result. Resolves on the first. */
function mirror(book: Book, query: Work<Partial<BookState>>): Promise<void> {
  return new Promise((resolve, reject) =>
    book.watch(query, state => resolve(useBookStore.setState(state)), reject),
  );
}

/** The storage whose Book is open or opening. */
let activeStorage: Services['storage'] | undefined;

/**
 * Opens the book on `storage` at most once. Android can remount the app in the same JavaScript
 * runtime, and a second Book would write to the storage from a second queue.
 */
export async function openBook({
  storage,
  locale,
  separators,
  crashes,
}: Services): Promise<void> {
  if (storage === activeStorage) return;
  activeStorage = storage;
  setSeparators(separators);
  useBookStore.setState(useBookStore.getInitialState(), true);
  try {
    const book = await Book.open(new CachedStorage(storage), {
      onRebuild: rebuildProgress => useBookStore.setState({ rebuildProgress }),
    });
    await Promise.all([
      loadLanguage(book, locale),
      mirror(book, async tx => ({ business: await getBusiness(tx) })),
      mirror(book, async tx => ({ catalog: await getCatalog(tx) })),
    ]);
    useBookStore.setState({ book });
  } catch (error) {
    activeStorage = undefined;
    crashes.report(error);
    useBookStore.setState({
      failure: error instanceof StoreError ? error.why : 'unreadable',
    });
  }
}
