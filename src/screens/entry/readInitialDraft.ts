import {
  active,
  getCatalog,
  listAttachments,
  requireRecord,
  type Transaction,
} from '../../database';
import {
  draftOf,
  type EntryDraft,
  newDraft,
} from '../../domain/ledger/entryDraft';
import { type AmountFormat, amountText } from '../../domain/money/typedAmount';
import type { RootRoutes } from '../../navigation/types';

/** Returns the only active account other than `sourceAccountId`, or undefined if there are several. */
async function findDefaultDestinationId(
  tx: Transaction,
  sourceAccountId: string,
): Promise<string | undefined> {
  const { accounts } = await getCatalog(tx);
  const candidates = active(accounts).filter(
    ({ id }) => id !== sourceAccountId,
  );
  return candidates.length === 1 ? candidates[0]?.id : undefined;
}

/** Returns the form's initial values: a resumed draft, an existing entry, or a new entry's defaults. */
export async function readInitialDraft(
  tx: Transaction,
  params: RootRoutes['EntryForm'],
  format: AmountFormat,
): Promise<EntryDraft> {
  if ('draft' in params) return params.draft;
  if ('entryId' in params)
    return draftOf(
      await requireRecord(tx, 'entries', params.entryId),
      await listAttachments(tx, params.entryId),
      format,
    );

  const { amountMinor, ...start } = params;
  const draft = newDraft(start);
  if (amountMinor) draft.amount = amountText(amountMinor, format);
  if (draft.kind === 'transfer')
    draft.toAccountId = await findDefaultDestinationId(tx, draft.accountId);
  return draft;
}
