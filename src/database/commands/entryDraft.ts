import {
  type DraftContext,
  entriesOf,
  type EntryDraft,
} from '../../domain/ledger/entryDraft';
import type { Book } from '../book';
import { bookValue } from '../localValues';
import { type EntryDetail, getEntryDetail } from '../queries/entryDetail';
import { savePhotos } from './attachments';
import { saveEditedEntry, saveEntry } from './entries';

/** The half-typed entry, kept so that it outlives the app being killed. */
export const keptDraft = bookValue<EntryDraft>('entryDraft');

/** Atomically saves the entry, its pair and its photos, and clears the stored draft. Returns the saved entry's detail. */
export function saveDraft(
  book: Book,
  draft: EntryDraft,
  context: DraftContext,
): Promise<EntryDetail | undefined> {
  return book.write(async tx => {
    const [entry, pair] = entriesOf(draft, context);
    if (draft.original) await saveEditedEntry(tx, draft.original, entry);
    else await saveEntry(tx, entry);
    if (pair) await saveEntry(tx, pair);
    if (draft.photos.length + draft.originalPhotos.length > 0)
      await savePhotos(tx, draft.id, draft.originalPhotos, draft.photos);
    keptDraft.set(tx, undefined);
    return getEntryDetail(tx, draft.id, pair?.id);
  });
}
