import {
  BUSINESS_ID,
  clearFieldsOfOtherKinds,
  type Entry,
  type EntryInput,
  fitAllocations,
  type Patch,
  pickEntryInput,
  resolveEntryKind,
} from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { getChanges } from '../../domain/records/versions';
import { getIdShardKey } from '../derived/recordIds';
import { getTotalsKey, takeCreationTime } from '../derived/totals';
import { editRecord } from '../putRecord';
import { getCatalog } from '../queries/catalog';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { updateCountForEntry } from './differenceEdits';

const NAMED = [
  {
    field: 'accountId',
    list: 'accounts',
    missing: 'accountNeeded',
    archived: 'accountArchived',
  },
  {
    field: 'toAccountId',
    list: 'accounts',
    missing: 'accountNeeded',
    archived: 'accountArchived',
  },
  {
    field: 'categoryId',
    list: 'categories',
    missing: 'categoryNeeded',
    archived: 'categoryArchived',
  },
] as const;

/** Times are shown to the minute. */
const TIME_TOLERANCE_MS = 60_000;

export async function takeEntryTimes(
  tx: Transaction,
): Promise<Pick<Entry, 'createdAt' | 'enteredAt'>> {
  const createdAt = await takeCreationTime(tx);
  return createdAt - tx.nowMs > TIME_TOLERANCE_MS
    ? { createdAt, enteredAt: tx.nowMs }
    : { createdAt };
}

/** Returns the changes that an edit makes necessary in fields that `patch` leaves alone. `edited` is the entry with `patch` applied. */
function getDependentChanges(
  edited: Patch<EntryInput>,
  patch: Patch<EntryInput>,
): Partial<EntryInput> {
  const {
    allocations,
    amountMinor = 0,
    discountMinor = 0,
    reason,
    date,
    dueDate,
  } = edited;
  const changes: Partial<EntryInput> = {};
  if (allocations && !patch.allocations)
    changes.allocations = fitAllocations(
      allocations,
      amountMinor + discountMinor,
    );
  // An opening balance that is already overdue is dated on its due date.
  if (reason === 'opening' && !patch.date && date && dueDate && dueDate < date)
    changes.date = dueDate;
  return changes;
}

/** Adds an entry or, if its id is known, applies `patch` to it. So a second try with the same id is harmless. */
export async function saveEntry(
  tx: Transaction,
  patch: Patch<EntryInput> & Pick<Entry, 'edited' | 'recording'>,
): Promise<Entry> {
  const [before, chosenParty, business, catalog] = await Promise.all([
    getRecord(tx, 'entries', patch.id),
    getRecord(tx, 'parties', patch.partyId),
    requireRecord(tx, 'business', BUSINESS_ID),
    getCatalog(tx),
    tx.prefetch([getIdShardKey(tx, patch.id), getTotalsKey(tx)]),
  ]);
  const previousParty = await getRecord(tx, 'parties', before?.partyId);
  if (before?.deleted) refuse('record', 'entryInBin');
  if (chosenParty?.deleted || previousParty?.deleted)
    refuse('partyId', 'partyInBin');

  const fields = {
    ...(before && clearFieldsOfOtherKinds(before, patch.kind ?? before.kind)),
    ...(patch.amountMinor &&
      patch.amountMinor !== before?.amountMinor && {
        amountExpression: undefined,
      }),
    ...patch,
  };
  const party =
    fields.partyId === before?.partyId ? previousParty : chosenParty;
  const entry = await editRecord(tx, 'entries', {
    ...fields,
    ...getDependentChanges(fields, patch),
    kind: fields.kind && resolveEntryKind(fields.kind, fields.categoryId),
    note: fields.note ?? '',
    // Only the owner's answer to sync's question converts an amount that stays the same.
    currency:
      before && fields.amountMinor === before.amountMinor
        ? before.currency
        : business.currency,
    partyType: party?.type,
    ...(before ? { createdAt: before.createdAt } : await takeEntryTimes(tx)),
    deleted: false,
  });

  // An edit may keep a date, an account or a category that a new entry could not choose.
  if (entry.date !== before?.date && entry.date > tx.today)
    refuse('date', 'dateInFuture');
  for (const { field, list, missing, archived } of NAMED) {
    if (!entry[field] || entry[field] === before?.[field]) continue;
    const named =
      catalog[list].find(({ id }) => id === entry[field]) ??
      refuse(field, missing);
    if (named.archived) refuse(field, archived);
  }
  await updateCountForEntry(tx, before, entry);
  return entry;
}

/** Saves the fields in which `edited` differs from `original`, the entry as a form opened it, onto the entry as it now stands. */
export function saveEditedEntry(
  tx: Transaction,
  original: Entry,
  edited: EntryInput,
): Promise<Entry> {
  const changes = getChanges(pickEntryInput(original), edited);
  // An expression is only true of the amount that it was typed for.
  if (changes.amountExpression) changes.amountMinor = edited.amountMinor;
  return saveEntry(tx, {
    ...changes,
    ...(Object.keys(changes).length > 0 && { edited: true }),
    id: original.id,
  });
}

/** A disputed bill stays in the balance, and is never called late. */
export async function setBillsDisputed(
  tx: Transaction,
  billIds: readonly string[],
  isDisputed: boolean,
): Promise<void> {
  for (const id of billIds)
    await saveEntry(tx, { id, disputed: isDisputed || undefined });
}
