import { create } from 'zustand';
import {
  Book,
  type Catalog,
  getBusiness,
  getCatalog,
  prefetchManifest,
  StoreError,
  type Work,
} from '../database';
import type { Business } from '../domain/records';
import { setSeparators } from '../i18n/money';
import type { Services } from '../services';
import { BookSession } from './bookSession';

interface BookState {
  /** The storage whose Book is open or opening. */
  storage?: Services['storage'];
  /** Set once the book is open and the fields below are loaded. */
  book?: Book;
  session?: BookSession;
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

/**
 * Opens the book on `storage` at most once. Android can remount the app in the same JavaScript
 * runtime, and a second Book would write to the storage from a second queue.
 */
export async function openBook(services: Services): Promise<void> {
  const { storage, crashes } = services;
  if (storage === useBookStore.getState().storage) return;
  useBookStore.setState({ ...useBookStore.getInitialState(), storage }, true);
  setSeparators(services.separators);
  try {
    const book = await Book.open(storage, {
      onDamage: crashes.report,
      onRebuild: rebuildProgress => useBookStore.setState({ rebuildProgress }),
    });
    await Promise.all([
      mirror(book, async tx => ({ business: await getBusiness(tx) })),
      mirror(book, async tx => ({ catalog: await getCatalog(tx) })),
      book.read(prefetchManifest),
    ]);
    useBookStore.setState({ book, session: new BookSession(book, services) });
  } catch (error) {
    crashes.report(error);
    useBookStore.setState({
      storage: undefined,
      failure: error instanceof StoreError ? error.why : 'unreadable',
    });
  }
}
