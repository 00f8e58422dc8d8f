import {
  type Book,
  type EntryInput,
  moveToBin,
  requireRecord,
  restoreFromBin,
  saveAccount,
  saveBusiness,
  saveCategory,
  saveEditedEntry,
  saveEntry,
  saveParty,
  type Transaction,
} from '../../src/database';
import { BUSINESS_ID } from '../../src/domain/records';
import { Refusal, refuse } from '../../src/domain/records/refusal';
import {
  type AmountFormat,
  parseAmount,
} from '../../src/domain/money/typedAmount';
import { getLocaleSeparators } from '../../src/domain/money/separators';
import type { BookFile, Step, StepEntry } from './bookFile';
import { recordRepeats, saveFileRepeat } from './repeats';

function parseEntry(
  { amountText, ...entry }: StepEntry,
  format: AmountFormat,
): EntryInput {
  if (amountText === undefined) return entry;
  const { amountMinor, problem } = parseAmount(amountText, format);
  return problem ? refuse('amountMinor', problem) : { ...entry, amountMinor };
}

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
      return saveEntry(tx, parseEntry(step.entry, format));
    case 'edit':
      return saveEditedEntry(
        tx,
        await requireRecord(tx, 'entries', step.entry.id),
        parseEntry(step.entry, format),
      );
    default:
      throw new Error(`This step has an unknown op: ${JSON.stringify(step)}`);
  }
}

/** Writes a book file through the app's own commands, and gives the ids of the steps that were refused. */
export async function applyBook(book: Book, file: BookFile): Promise<string[]> {
  const { locale = 'en-IN', ...profile } = file.business ?? {};
  const business = await book.write(tx =>
    file.business
      ? saveBusiness(tx, profile)
      : requireRecord(tx, 'business', BUSINESS_ID),
  );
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
  for (const repeat of file.repeats ?? []) {
    const entry = { ...repeat.entry, id: repeat.id, date: repeat.from };
    await book.write(tx =>
      saveFileRepeat(tx, repeat, parseEntry(entry, format)),
    );
  }
  const refused: string[] = [];
  for (const step of file.steps) {
    if (step.op === 'recordRepeats') {
      await recordRepeats(book, step.through);
      continue;
    }
    try {
      await book.write(tx => applyStep(tx, step, format));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push('entry' in step ? step.entry.id : step.id);
    }
  }
  return refused;
}
