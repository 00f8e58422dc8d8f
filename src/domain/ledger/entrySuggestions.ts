import { searchKey } from '../../utils/text';
import type { Entry } from '../records';
import { MAIN_CASH_ID } from '../records/builtIns';
import type { EntryDraft } from './entryDraft';

type EntryType = Pick<Entry, 'kind' | 'reason' | 'categoryId'>;

const MAX_SUGGESTED_NOTES = 3;
/** A longer note is rarely repeated, and does not fit a chip. */
const MAX_SUGGESTED_NOTE_LENGTH = 24;

function isSameType(entry: Entry, type: EntryType): boolean {
  if (type.categoryId && type.kind !== 'cash_in')
    return entry.categoryId === type.categoryId;
  return entry.kind === type.kind && entry.reason === type.reason;
}

/** Returns the entry that "Same as last" copies. `recentEntries` is newest first. */
export function findLastEntry(
  recentEntries: readonly Entry[],
  type: EntryType,
): Entry | undefined {
  return recentEntries.find(entry => isSameType(entry, type));
}

/** Returns distinct recent notes that contain `typedNote`, newest first. */
export function suggestNotes(
  recentEntries: readonly Entry[],
  type: EntryType,
  typedNote: string,
): string[] {
  const typedKey = searchKey(typedNote);
  const notesByKey = new Map<string, string>();
  for (const entry of recentEntries) {
    const { note } = entry;
    if (note.length > MAX_SUGGESTED_NOTE_LENGTH || !isSameType(entry, type))
      continue;
    const key = searchKey(note);
    if (key !== typedKey && key.includes(typedKey) && !notesByKey.has(key))
      notesByKey.set(key, note);
  }
  return [...notesByKey.values()].slice(0, MAX_SUGGESTED_NOTES);
}

/** Whether the form offers a bill number or a reference. A new payment in cash has none, unless the party's entries are numbered. */
export function isNumberOffered(
  draft: EntryDraft,
  recentEntries: readonly Entry[],
): boolean {
  const isNewCashPayment =
    draft.kind === 'payment' &&
    draft.accountId === MAIN_CASH_ID &&
    !draft.reason &&
    !draft.original;
  return (
    !isNewCashPayment ||
    recentEntries.some(entry => entry.billNumber ?? entry.reference)
  );
}
