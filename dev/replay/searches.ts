import { type Book, listParties } from '../../src/database';
import {
  DEFAULT_LIST_CHOICE,
  selectParties,
} from '../../src/domain/search/partySearch';
import { loadPhoneticEncoder } from '../../src/domain/search/phonetics';
import type { BookFile } from './bookFile';

export type Searches = Record<string, string[]>;

/** Returns, for each of the file's `searches`, the ids of the customers that Home lists when sorted by name. */
export async function runSearches(
  book: Book,
  { searches, today }: BookFile,
): Promise<Searches | undefined> {
  if (!searches) return undefined;
  const parties = await book.read(listParties);
  const encode = await loadPhoneticEncoder();
  return Object.fromEntries(
    searches.map(search => {
      const choice = { ...DEFAULT_LIST_CHOICE, search, sort: 'name' } as const;
      const { ofType } = selectParties(parties, choice, today, encode);
      return [search, ofType.map(party => party.id)];
    }),
  );
}
