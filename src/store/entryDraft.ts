import {
  type Book,
  bookValue,
  type EntryDetail,
  getEntryDetail,
  saveEntry,
  savePhotos,
} from '../database';
import {
  type DraftContext,
  entriesOf,
  type EntryDraft,
} from '../domain/ledger/entryDraft';

/** The half-typed entry, kept so that it outlives the app being killed. */
export const keptDraft = bookValue<EntryDraft>('entryDraft');

/** Atomically saves the entry, its pair and its photos, and clears the stored draft. Returns the saved entry's detail. */
export function saveDraft(
  book: Book,
  draft: EntryDraft,
  context: DraftContext,
): Promise<EntryDetail | undefined> {
  return book.write(async tx => {
    const entries = entriesOf(draft, context);
    for (const entry of entries) await saveEntry(tx, entry);
    if (draft.photos.length + draft.originalPhotos.length > 0)
      await savePhotos(tx, draft.id, draft.originalPhotos, draft.photos);
    keptDraft.set(tx, undefined);
    return getEntryDetail(tx, draft.id, entries[1]?.id);
  });
}
