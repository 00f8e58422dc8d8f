import {
  type Book,
  moveToBin,
  requireRecord,
  restoreFromBin,
  saveAccount,
  saveBusiness,
  saveCategory,
  saveEntry,
  saveParty,
  type Transaction,
} from '../../src/database';
import { Refusal, refuse } from '../../src/domain/records/refusal';
import {
  type AmountFormat,
  parseAmount,
} from '../../src/domain/money/typedAmount';
import { getLocaleSeparators } from '../../src/domain/money/separators';
import type { BookFile, Step } from './bookFile';

async function applyStep(
  tx: Transaction,
  step: Step,
  format: AmountFormat,
): Promise<unknown> {
  switch (step.op) {
    case 'delete':
      return moveToBin(tx, 'entries', step.id);
    case 'restore':
      return restoreFromBin(tx, 'entries', step.id);
    case 'deleteParty':
      return moveToBin(tx, 'parties', step.id);
    case 'restoreParty':
      return restoreFromBin(tx, 'parties', step.id);
    case 'add':
    case 'edit': {
      const { amountText, ...entry } = step.entry;
      if (step.op === 'edit') await requireRecord(tx, 'entries', entry.id);
      if (amountText === undefined) return saveEntry(tx, entry);
      const { amountMinor, problem } = parseAmount(amountText, format);
      return problem
        ? refuse('amountMinor', problem)
        : saveEntry(tx, { ...entry, amountMinor });
    }
    default:
      throw new Error(`This step has an unknown op: ${JSON.stringify(step)}`);
  }
}

/** Writes a book file through the app's own commands, and gives the ids of the steps that were refused. */
export async function applyBook(book: Book, file: BookFile): Promise<string[]> {
  const { locale = 'en-IN', ...business } = file.business;
  await book.write(tx => saveBusiness(tx, business));
  for (const account of file.accounts ?? [])
    await book.write(tx => saveAccount(tx, account, 'yearly'));
  for (const category of file.categories ?? [])
    await book.write(tx => saveCategory(tx, category));
  for (const party of file.parties ?? [])
    await book.write(tx => saveParty(tx, party));

  const format = {
    currency: business.currency,
    decimalSign: getLocaleSeparators(locale).decimalSign,
  };
  const refused: string[] = [];
  for (const step of file.steps) {
    try {
      await book.write(tx => applyStep(tx, step, format));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push('entry' in step ? step.entry.id : step.id);
    }
  }
  return refused;
}
