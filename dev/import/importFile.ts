import {
  Book,
  cashSummary,
  listParties,
  saveBusiness,
} from '../../src/database';
import { saveImport } from '../../src/database/commands/imports';
import { ALL_TIME } from '../../src/domain/calendar/days';
import { outstanding } from '../../src/domain/ledger/postings';
import { i18n } from '../../src/i18n';
import { planImport, readFile } from '../../src/import';
import type { ImportPlan, ImportSettings } from '../../src/import/planImport';
import { NO_CHOICES } from '../../src/import/questions';
import { createPause } from '../../src/import/steps';
import {
  describeLocation,
  describeMismatch,
  describeOption,
  describeProblem,
  describeQuestion,
} from '../../src/import/texts';
import { createOffHeapStorage } from './offHeapStorage';

const CURRENCY = 'INR';

export const SETTINGS: ImportSettings = {
  locale: 'en-IN',
  decimalSign: '.',
  language: 'en',
  tier: 'free',
};

export interface BookFigures {
  parties: number;
  owedToShop: number;
  owedByShop: number;
  moneyIn: number;
  moneyOut: number;
}

export function readBookFigures(book: Book): Promise<BookFigures> {
  return book.read(async tx => {
    const parties = await listParties(tx);
    const [customers, suppliers] = [
      outstanding(parties, 'customer'),
      outstanding(parties, 'supplier'),
    ];
    const { inMinor, outMinor } = await cashSummary(tx, 'all', ALL_TIME);
    return {
      parties: parties.length,
      owedToShop: customers.owedMinor + suppliers.advancesMinor,
      owedByShop: suppliers.owedMinor + customers.advancesMinor,
      moneyIn: inMinor,
      moneyOut: outMinor,
    };
  });
}

function listChecks({ questions, problems, mismatches }: ImportPlan): string[] {
  const t = i18n.getFixedT('en');
  return [
    ...questions.map(
      question =>
        `${describeQuestion(t, question)} (${describeOption(t, question, question.answer)})`,
    ),
    ...problems.map(
      problem =>
        `${describeLocation(t, problem)}: ${describeProblem(t, problem)}`,
    ),
    ...mismatches.map(
      mismatch =>
        `${describeLocation(t, mismatch)}: ${describeMismatch(t, mismatch, CURRENCY)}`,
    ),
  ];
}

/** Imports a file into an empty rupee book with every suggested answer, then reopens the book. */
export async function importFile(
  bytes: Uint8Array,
  fileName: string,
): Promise<BookFigures & { questions: string[] }> {
  const storage = createOffHeapStorage();
  const book = await Book.open(storage);
  await book.write(tx =>
    saveBusiness(tx, {
      name: 'Sample Stores',
      ownerName: 'Owner',
      currency: CURRENCY,
    }),
  );
  const pause = createPause();
  const source = await readFile(bytes, fileName, pause);
  const plan = await planImport(book, source, SETTINGS, NO_CHOICES, pause);
  await saveImport(book, plan.changes, source.fileName, SETTINGS.tier);
  return {
    ...(await readBookFigures(await Book.open(storage))),
    questions: listChecks(plan),
  };
}
