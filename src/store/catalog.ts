import {
  type AccountInput,
  type Catalog,
  type CategoryInput,
  getCatalog,
  moveToBin,
  openingOf,
  saveAccount,
  saveCategory,
  saveEntry,
  type Transaction,
} from '../database';
import type { Day } from '../domain/calendar/days';
import { newId } from '../domain/records/ids';
import type { Tier } from '../domain/plans/limits';
import { LANGUAGES } from '../domain/records';
import { refuse } from '../domain/records/refusal';
import { getNameKey, tidyLine } from '../utils/text';
import { i18n } from '../i18n';
import { nameOf } from '../i18n/bookWords';

export interface OpeningInput {
  /** 0 for none. */
  amountMinor: number;
  date: Day;
}

/** The name to store. One left as it was shown stays as stored, so that a built-in goes on following the language. */
async function freeName(
  tx: Transaction,
  list: keyof Catalog,
  { id, name }: CategoryInput,
): Promise<string> {
  const records = (await getCatalog(tx))[list];
  const own = records.find(record => record.id === id);
  if (own && tidyLine(name) === nameOf(i18n.t, own)) return own.name;
  const taken = records.some(
    record =>
      record !== own &&
      LANGUAGES.some(
        language =>
          getNameKey(nameOf(i18n.getFixedT(language), record)) ===
          getNameKey(name),
      ),
  );
  return taken ? refuse('name', 'nameTaken') : name;
}

/** Merged books can hold several opening entries for one account. A change leaves just one. */
async function saveOpening(
  tx: Transaction,
  accountId: string,
  opening: OpeningInput,
): Promise<void> {
  const { entries, amountMinor, date } = await openingOf(tx, accountId);
  if (opening.amountMinor === amountMinor && opening.date === date) return;
  const kept =
    opening.amountMinor > 0 &&
    (await saveEntry(tx, {
      ...opening,
      id: entries[0]?.id ?? newId(),
      note: entries[0]?.note,
      kind: 'cash_in',
      reason: 'opening',
      accountId,
    }));
  for (const { id } of entries.slice(kept ? 1 : 0))
    await moveToBin(tx, 'entries', id);
}

export async function saveTypedAccount(
  tx: Transaction,
  input: AccountInput,
  opening: OpeningInput,
  tier: Tier,
): Promise<void> {
  const name = await freeName(tx, 'accounts', input);
  // An opening balance is an entry, so it goes in while the account is active.
  if (input.archived) await saveOpening(tx, input.id, opening);
  await saveAccount(tx, { ...input, name }, tier);
  if (!input.archived) await saveOpening(tx, input.id, opening);
}

export async function saveTypedCategory(
  tx: Transaction,
  input: CategoryInput,
): Promise<void> {
  const name = await freeName(tx, 'categories', input);
  await saveCategory(tx, { ...input, name });
}
