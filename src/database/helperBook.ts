import type { Book, Work } from './book';

function runAsHelper<Result>(work: Work<Result>): Work<Result> {
  return tx => {
    tx.role = 'helper';
    return work(tx);
  };
}

/** Returns a view of `book` whose transactions have the helper's role. It has no other method, so it cannot replace the book. */
export function createHelperBook(book: Book): Book {
  const view: Pick<Book, 'read' | 'write' | 'watch'> = {
    read: work => book.read(runAsHelper(work)),
    write: (work, ...rest) => book.write(runAsHelper(work), ...rest),
    watch: (query, ...rest) => book.watch(runAsHelper(query), ...rest),
  };
  return view as Book;
}
