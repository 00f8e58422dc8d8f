import type { Book, Catalog } from '../database';
import type { Business } from '../domain/records';
import { useBookStore } from '../store/book';
import type { BookSession } from '../store/bookSession';
import { useIsHelper } from './useRole';

/** For the helper, it returns a book that refuses every write beyond the helper's limits. */
export function useBook(): Book {
  const isHelper = useIsHelper();
  const book = useBookStore(state =>
    isHelper ? state.session?.helperBook : state.book,
  );
  if (!book) throw new Error('The book is not open yet');
  return book;
}

export function useBookSession(): BookSession {
  const session = useBookStore(state => state.session);
  if (!session) throw new Error('useBookSession needs BookGate around it');
  return session;
}

/** For the screens after onboarding. */
export function useBusiness(): Business {
  const business = useBookStore(state => state.business);
  if (!business) throw new Error('The book has no business yet');
  return business;
}

export function useCatalog(): Catalog {
  return useBookStore(state => state.catalog);
}
