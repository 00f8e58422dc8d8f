import { BUILT_IN_CATEGORIES, MAIN_CASH } from '../../domain/records/builtIns';
import { currencyOf } from '../../domain/money/currencies';
import {
  type Business,
  BUSINESS_ID,
  type Settings,
  SETTINGS_ID,
} from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord, putStored } from '../putRecord';
import { getBusiness, isCurrencyFixed } from '../queries/business';
import { listParties } from '../queries/parties';
import type { Transaction } from '../transaction';

export type BusinessInput = Pick<
  Business,
  'name' | 'ownerName' | 'currency' | 'phone' | 'address' | 'upiId'
>;

/** The first save starts the book, with its Cash account and its categories. */
export async function saveBusiness(
  tx: Transaction,
  input: BusinessInput,
): Promise<Business> {
  const before = await getBusiness(tx);
  const business = await editRecord(tx, 'business', {
    ...input,
    id: BUSINESS_ID,
    createdAt: before?.createdAt ?? tx.nowMs,
  });
  if (!before) {
    await putStored(tx, 'accounts', { record: MAIN_CASH, syncState: 'local' });
    for (const record of BUILT_IN_CATEGORIES)
      await putStored(tx, 'categories', { record, syncState: 'local' });
  } else if (before.currency !== business.currency) {
    if (await isCurrencyFixed(tx)) refuse('currency', 'currencyFixed');
    const rescales =
      currencyOf(before.currency).decimals !==
      currencyOf(business.currency).decimals;
    if (
      rescales &&
      (await listParties(tx)).some(party => party.creditLimitMinor)
    )
      refuse('currency', 'currencyHasLimits');
  }
  return business;
}

export function saveSettings(
  tx: Transaction,
  input: Pick<Settings, 'reminderLanguage' | 'reminderTone'>,
): Promise<Settings> {
  return editRecord(tx, 'settings', { ...input, id: SETTINGS_ID });
}
