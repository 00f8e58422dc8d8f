import { en } from '../constants/strings/en';
import { hi } from '../constants/strings/hi';
import {
  active,
  type Book,
  getCatalog,
  listParties,
  requireRecord,
  type Transaction,
} from '../database';
import { dayAt } from '../domain/calendar/days';
import { sumOf } from '../domain/money/amounts';
import type { DecimalSign } from '../domain/money/separators';
import { FREE_ACCOUNTS, type Tier } from '../domain/plans/limits';
import { BUSINESS_ID } from '../domain/records';
import { hasBuiltInName } from '../domain/records/builtIns';
import type { ImportSource } from './files/source';
import { readMovements } from './movements/readMovements';
import { planChanges, type PlannedChanges } from './plan/planChanges';
import { type ImportChoices, type Question, QuestionLog } from './questions';
import type { ImportContext, Reading } from './reading';
import type { Pause } from './steps';
import { askAboutColumns, findLayouts, type Layout } from './tables/layouts';

export interface ImportSettings {
  /** The phone's BCP 47 tag, which suggests the order of day and month. */
  locale: string;
  decimalSign: DecimalSign;
  /** The app's language. */
  language: string;
  tier: Tier;
}

export interface LayoutPreview extends Pick<
  Layout,
  'key' | 'sheetNames' | 'shape' | 'shapeSetting'
> {
  columns: { heading: string; example?: string; setting: Question }[];
}

export interface Debts {
  count: number;
  totalMinor: number;
}

export interface ImportPlan
  extends
    PlannedChanges,
    Pick<Reading, 'problems' | 'mismatches' | 'checkCount' | 'skippedCount'> {
  layouts: LayoutPreview[];
  questions: Question[];
  owedToShop: Debts;
  owedByShop: Debts;
}

async function readContext(
  tx: Transaction,
  { locale, decimalSign, language, tier }: ImportSettings,
): Promise<ImportContext> {
  const [{ currency }, { accounts, categories }, parties] = await Promise.all([
    requireRecord(tx, 'business', BUSINESS_ID),
    getCatalog(tx),
    listParties(tx),
  ]);
  const listNames = (item: { id: string; name: string }): string[] =>
    hasBuiltInName(item)
      ? (language === 'hi' ? [hi, en] : [en, hi]).map(
          strings => strings.common.builtIns[item.id],
        )
      : [item.name];
  return {
    format: { currency, decimalSign },
    dateOrder:
      /-(?:US|PH)\b/.test(locale) && currency !== 'INR'
        ? 'monthFirst'
        : 'dayFirst',
    today: dayAt(tx.nowMs),
    parties,
    accounts: accounts.map(account => ({
      ...account,
      names: listNames(account),
    })),
    categories: categories.map(category => ({
      ...category,
      names: listNames(category),
    })),
    spareAccountCount:
      tier === 'free' ? FREE_ACCOUNTS - active(accounts).length : Infinity,
  };
}

function sumDebts(parties: PlannedChanges['parties'], side: 1 | -1): Debts {
  const debts = parties
    .map(
      ({ type, balanceMinor }) =>
        (type === 'customer' ? side : -side) * balanceMinor,
    )
    .filter(debt => debt > 0);
  return { count: debts.length, totalMinor: sumOf(debts, debt => debt) };
}

/** Reads `source` under the owner's `choices`, and returns what importing it would do. The book is not changed. */
export async function planImport(
  book: Book,
  source: ImportSource,
  settings: ImportSettings,
  choices: ImportChoices,
  pause: Pause,
): Promise<ImportPlan> {
  const reading: Reading = {
    source,
    pause,
    context: await book.read(tx => readContext(tx, settings)),
    fixes: choices.fixes,
    questions: new QuestionLog(choices.answers),
    problems: [],
    mismatches: [],
    checkCount: 0,
    skippedCount: 0,
  };
  const layouts = await findLayouts(reading);
  const movements = await readMovements(reading, layouts);
  for (const layout of layouts) askAboutColumns(reading, layout);
  const planned = await planChanges(reading, book, movements);
  const { questions, problems, mismatches, checkCount, skippedCount } = reading;
  return {
    ...planned,
    problems,
    mismatches,
    checkCount,
    skippedCount,
    questions: questions.list(checkCount > 0 && mismatches.length === 0),
    layouts: layouts.map(
      ({ key, sheetNames, shape, shapeSetting, columns, columnSettings }) => ({
        key,
        sheetNames,
        shape,
        shapeSetting,
        columns: columnSettings.map((setting, index) => ({
          setting,
          heading: columns[index]?.heading ?? '',
          example: columns[index]?.samples[0],
        })),
      }),
    ),
    owedToShop: sumDebts(planned.parties, 1),
    owedByShop: sumDebts(planned.parties, -1),
  };
}
