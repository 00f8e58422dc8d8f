import type { TFunction } from 'i18next';
import type { AccountScope, Catalog, DaySummary, EntryLine } from '../database';
import {
  type CashSummary,
  categoryOfFlow,
  type Flow,
  type FlowTotal,
  type Source,
  transfersOf,
} from '../domain/cash/cashflow';
import type { CreditChange } from '../domain/cash/dayCredit';
import { formatMoney } from './money';
import type { Account, Business, Category } from '../domain/records';
import { entryName, kindName, nameIn, nameOf } from './bookWords';
import { dayName } from './dayWords';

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

export function getCashColumnTitles(t: TFunction): { out: string; in: string } {
  return { out: t('cashbook.figures.out'), in: t('cashbook.figures.in') };
}

/** The words of a row for an entry that moved money. Where a name or a note is the title, plain money in or out needs no more. */
export function describeMovement(
  t: TFunction,
  { entry, party }: EntryLine,
  catalog: Catalog,
  showsAccount: boolean,
): { title: string; details: string[] } {
  const isTransfer = entry.kind === 'transfer';
  const note = entry.note || entry.amountExpression;
  const hasPurpose = isTransfer || entry.reason || entry.categoryId;
  const [title = '', ...details] = [
    party?.name,
    note,
    (hasPurpose || !(party || note)) && entryName(t, entry, catalog),
    isTransfer && !note && kindName(t, entry),
    showsAccount && !isTransfer && nameIn(t, catalog.accounts, entry.accountId),
  ].flatMap(text => text || []);
  return { title, details };
}

export interface SummaryFigure {
  label: string;
  amountMinor: number;
  direction?: 'in' | 'out';
  /** A part of the last figure before it that is not one. */
  isPart?: boolean;
}

/** Opening, opening balances added, in, out and closing, with the parts of in and out. */
export function listCashFigures(
  t: TFunction,
  categories: readonly Category[],
  summary: CashSummary,
): SummaryFigure[] {
  const listUnlessZero = (
    label: string,
    amountMinor: number,
  ): SummaryFigure[] => (amountMinor === 0 ? [] : [{ label, amountMinor }]);
  const listParts = (
    totals: FlowTotal[],
    transfersMinor: number,
  ): SummaryFigure[] =>
    [
      ...totals.map(({ flow, amountMinor }) => ({
        label: flowName(t, categories, flow),
        amountMinor,
      })),
      ...listUnlessZero(t('cashbook.transfers'), transfersMinor),
    ].map(figure => ({ ...figure, isPart: true }));
  const transfers = transfersOf(summary);
  const titles = getCashColumnTitles(t);
  return [
    { label: t('cashbook.figures.opening'), amountMinor: summary.openingMinor },
    ...listUnlessZero(t('cashbook.figures.added'), summary.addedMinor),
    { label: titles.in, amountMinor: summary.inMinor, direction: 'in' },
    ...listParts(summary.sources, transfers.inMinor),
    { label: titles.out, amountMinor: summary.outMinor, direction: 'out' },
    ...listParts(summary.spending, transfers.outMinor),
    { label: t('cashbook.figures.closing'), amountMinor: summary.closingMinor },
  ];
}

export function listCreditFigures(
  t: TFunction,
  { givenMinor, collectedMinor }: CreditChange,
): SummaryFigure[] {
  return [
    { label: t('cashbook.summary.creditGiven'), amountMinor: givenMinor },
    {
      label: t('cashbook.summary.creditCollected'),
      amountMinor: collectedMinor,
    },
  ];
}

/** `In ₹800` and `Out ₹780`, each if there was any. */
export function formatInAndOut(
  t: TFunction,
  summary: CashSummary,
  currency: string,
): string[] {
  return (['in', 'out'] as const)
    .filter(direction => summary[`${direction}Minor`] > 0)
    .map(
      direction =>
        `${t(`cashbook.figures.${direction}`)} ${formatMoney(summary[`${direction}Minor`], currency)}`,
    );
}

/** A day's figures as a message. It names no customer or supplier. */
export function daySummaryText(
  t: TFunction,
  { name, currency }: Business,
  { accounts, categories }: Catalog,
  day: DaySummary,
): string {
  const formatFigure = ({
    label,
    amountMinor,
    isPart,
  }: SummaryFigure): string =>
    `${isPart ? '• ' : ''}${label}: ${formatMoney(amountMinor, currency)}`;
  const otherAccountLines = day.otherAccounts.map(({ account, summary }) =>
    [
      formatFigure({
        label: nameOf(t, account),
        amountMinor: summary.closingMinor,
      }),
      ...formatInAndOut(t, summary, currency),
    ].join(' · '),
  );
  return [
    [name, `${scopeName(t, accounts, day.scope)} · ${dayName(t, day.date)}`],
    listCashFigures(t, categories, day.summary).map(formatFigure),
    otherAccountLines,
    listCreditFigures(t, day.credit).map(formatFigure),
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
