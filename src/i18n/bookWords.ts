import type { TFunction } from 'i18next';
import type { Catalog } from '../database';
import { hasBuiltInName } from '../domain/records/builtIns';
import { formatMoney } from './money';
import { type Entry, isPartyKind, type PartyType } from '../domain/records';

interface Named {
  id: string;
  name: string;
}

/** An account's or a category's name. A built-in that was never renamed follows the language. */
export function nameOf(t: TFunction, record: Named): string {
  return hasBuiltInName(record)
    ? t(`common.builtIns.${record.id}`)
    : record.name;
}

export function nameIn(
  t: TFunction,
  records: readonly Named[],
  id: string | undefined,
): string {
  const record = records.find(each => each.id === id);
  return record ? nameOf(t, record) : '';
}

/** Gave, Got, Purchase, Paid, Cash in, Cash out, Expense or Transfer. */
export function kindName(
  t: TFunction,
  { kind, partyType = 'customer' }: Pick<Entry, 'kind' | 'partyType'>,
): string {
  return isPartyKind(kind)
    ? t(`common.kinds.${partyType}.${kind}`)
    : t(`common.kinds.${kind}`);
}

/** What an entry was for: Sale, Discount, Opening balance, Drawer short. */
export function reasonName(
  t: TFunction,
  {
    kind,
    reason,
    partyType = 'customer',
  }: Pick<Entry, 'kind' | 'reason' | 'partyType'>,
): string {
  if (reason === 'opening' && kind === 'cash_out')
    return t('common.reasons.openingOwed');
  if (reason === 'opening')
    return t(
      kind === 'payment'
        ? 'common.reasons.openingAdvance'
        : 'common.reasons.opening',
    );
  if (reason === 'owner')
    return t(
      kind === 'cash_in' ? 'cashbook.flows.ownerIn' : 'cashbook.flows.ownerOut',
    );
  if (reason === 'count')
    return t(
      kind === 'cash_in'
        ? 'common.reasons.drawerOver'
        : 'common.reasons.drawerShort',
    );
  return isPartyKind(kind)
    ? t(`common.reasons.${partyType}.${reason ?? kind}`)
    : kindName(t, { kind });
}

/** What to call an entry that has no note: its category, its two accounts, or its reason. */
export function entryName(
  t: TFunction,
  entry: Entry,
  { accounts, categories }: Catalog,
): string {
  if (entry.toAccountId)
    return t('common.transferBetween', {
      from: nameIn(t, accounts, entry.accountId),
      to: nameIn(t, accounts, entry.toAccountId),
    });
  return nameIn(t, categories, entry.categoryId) || reasonName(t, entry);
}

/** The key, under `common.standing` or `common.standingTitle`, of the word for a balance. */
export function standingOf(
  type: PartyType,
  balanceMinor: number,
): PartyType | 'advance' | 'settled' {
  if (balanceMinor === 0) return 'settled';
  return balanceMinor > 0 ? type : 'advance';
}

/** `₹2,450 to receive`, `₹600 to pay`, `₹1,200 advance` or `₹0 settled`. */
export function balanceWords(
  t: TFunction,
  type: PartyType,
  balanceMinor: number,
  currency: string,
): string {
  return `${formatMoney(Math.abs(balanceMinor), currency)} ${t(`common.standing.${standingOf(type, balanceMinor)}`)}`;
}

/** A running balance: `₹2,450`, or `₹200 advance` below zero. */
export function balanceFigure(
  t: TFunction,
  balanceMinor: number,
  currency: string,
): string {
  const figure = formatMoney(Math.abs(balanceMinor), currency);
  return balanceMinor < 0
    ? `${figure} ${t('common.standing.advance')}`
    : figure;
}
