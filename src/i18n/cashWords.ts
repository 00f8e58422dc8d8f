import type { TFunction } from 'i18next';
import type { AccountScope, Catalog } from '../database';
import {
  type CashSummary,
  categoryOfFlow,
  type Flow,
  type FlowTotal,
  type Source,
  transfersOf,
} from '../domain/cash/cashflow';
import type { Day } from '../domain/calendar/days';
import { formatMoney } from './money';
import type { Account, Business, Category } from '../domain/records';
import { nameIn } from './bookWords';
import { dayName } from './dayWords';

export interface CashDay {
  scope: AccountScope;
  day: Day;
  summary: CashSummary;
}

export function scopeName(
  t: TFunction,
  accounts: readonly Account[],
  scope: AccountScope,
): string {
  return typeof scope === 'string'
    ? t(`accounts.scopes.${scope}`)
    : nameIn(t, accounts, scope.accountId);
}

/** One of a summary's sources, or one kind of its spending. */
export function flowName(
  t: TFunction,
  categories: readonly Category[],
  flow: Flow,
): string {
  const categoryId = categoryOfFlow(flow);
  return categoryId
    ? nameIn(t, categories, categoryId)
    : t(`cashbook.flows.${flow as Source}`);
}

/** `₹50 short`, `₹20 over`, or that the count matches. */
export function differenceWords(
  t: TFunction,
  differenceMinor: number,
  currency: string,
): string {
  if (differenceMinor === 0) return t('cashbook.close.matches');
  return t(`cashbook.close.${differenceMinor > 0 ? 'over' : 'short'}`, {
    amount: formatMoney(Math.abs(differenceMinor), currency),
  });
}

/** A day's figures as a message. It names no customer or supplier. */
export function daySummaryText(
  t: TFunction,
  business: Business,
  { accounts, categories }: Catalog,
  { scope, day, summary }: CashDay,
): string {
  const line = (label: string, amountMinor: number): string =>
    `${label}: ${formatMoney(amountMinor, business.currency)}`;
  const parts = (totals: FlowTotal[], transfersMinor: number): string[] =>
    [
      ...totals.map(({ flow, amountMinor }) =>
        line(flowName(t, categories, flow), amountMinor),
      ),
      ...(transfersMinor
        ? [line(t('cashbook.transfers'), transfersMinor)]
        : []),
    ].map(part => `• ${part}`);
  const transfers = transfersOf(summary);
  return [
    business.name,
    `${scopeName(t, accounts, scope)} · ${dayName(t, day)}`,
    '',
    line(t('cashbook.figures.opening'), summary.openingMinor),
    ...(summary.addedMinor === 0
      ? []
      : [line(t('cashbook.figures.added'), summary.addedMinor)]),
    line(t('cashbook.figures.in'), summary.inMinor),
    ...parts(summary.sources, transfers.inMinor),
    line(t('cashbook.figures.out'), summary.outMinor),
    ...parts(summary.spending, transfers.outMinor),
    line(t('cashbook.figures.closing'), summary.closingMinor),
  ].join('\n');
}
