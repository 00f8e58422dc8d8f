import type { PartySummary } from '../../domain/ledger/partyList';
import type { AmountFormat } from '../../domain/money/typedAmount';
import type { Repeat } from '../../domain/records';
import {
  canRepeat,
  createDraftFromEntry,
  createDraftFromRepeat,
  createRepeatDraft,
  type RepeatDraft,
} from '../../domain/repeats/repeatDraft';
import { isActiveIn } from '../../domain/repeats/round';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { getCatalog } from './catalog';
import { getPartySummary } from './parties';
import { getRepeatDetail, type RepeatDetail } from './repeats';

/** A repeat to edit, an entry to repeat, or the kind of a new repeat. */
export type RepeatSource =
  { repeatId: string } | { entryId: string } | Pick<Repeat, 'kind' | 'partyId'>;

export interface RepeatFormStart {
  draft: RepeatDraft;
  party?: PartySummary;
  /** Absent for a new repeat. */
  existing?: RepeatDetail;
}

async function createDraft(
  tx: Transaction,
  source: RepeatSource,
  format: AmountFormat,
): Promise<Omit<RepeatFormStart, 'party'> | undefined> {
  const { today } = tx;
  if ('kind' in source) return { draft: createRepeatDraft(source, today) };
  if ('entryId' in source) {
    const entry = await getRecord(tx, 'entries', source.entryId);
    return entry && canRepeat(entry)
      ? { draft: createDraftFromEntry(entry, today, format) }
      : undefined;
  }
  const existing = await getRepeatDetail(tx, source.repeatId, today);
  if (!existing) return undefined;
  const { repeat, nextDay } = existing;
  return {
    existing,
    draft: createDraftFromRepeat(repeat, nextDay, today, format),
  };
}

/** An account or category that is no longer in use is left blank, so that the form asks for another. Undefined if `source` is gone. */
export async function getRepeatFormStart(
  tx: Transaction,
  source: RepeatSource,
  format: AmountFormat,
): Promise<RepeatFormStart | undefined> {
  const start = await createDraft(tx, source, format);
  if (!start) return undefined;
  const { accountId, categoryId, partyId } = start.draft;
  const { accounts, categories } = await getCatalog(tx);
  return {
    existing: start.existing,
    party: await getPartySummary(tx, partyId),
    draft: {
      ...start.draft,
      accountId: isActiveIn(accounts, accountId) ? accountId : undefined,
      categoryId: isActiveIn(categories, categoryId) ? categoryId : undefined,
    },
  };
}
