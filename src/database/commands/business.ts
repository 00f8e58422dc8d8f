import { BUILT_IN_CATEGORIES, MAIN_CASH } from '../../domain/records/builtIns';
import { currencyOf } from '../../domain/money/currencies';
import {
  type Business,
  BUSINESS_ID,
  type BusinessInput,
  type Settings,
  type SettingsInput,
  SETTINGS_ID,
} from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord, putStored } from '../putRecord';
import { getBusiness, getSettings, isCurrencyFixed } from '../queries/business';
import { listParties } from '../queries/parties';
import type { Transaction } from '../transaction';
import { editParty } from './parties';

/** The first save starts the book, with its Cash account and its categories. */
export async function saveBusiness(
  tx: Transaction,
  changes: Partial<BusinessInput>,
): Promise<Business> {
  const before = await getBusiness(tx);
  const business = await editRecord(tx, 'business', {
    ...changes,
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
    const limitedParties = (await listParties(tx)).filter(
      party => party.creditLimitMinor,
    );
    if (rescales && limitedParties.length > 0)
      refuse('currency', 'currencyHasLimits');
    for (const { id } of limitedParties)
      await editParty(tx, {
        id,
        creditLimitCurrency: business.currency,
      });
  }
  return business;
}

const DEFAULT_SETTINGS: SettingsInput = {
  reminderTone: 'gentle',
};

export async function saveSettings(
  tx: Transaction,
  changes: Partial<SettingsInput>,
): Promise<Settings> {
  const before = await getSettings(tx);
  return editRecord(tx, 'settings', {
    ...(!before && DEFAULT_SETTINGS),
    ...changes,
    id: SETTINGS_ID,
  });
}
