import type { TFunction } from 'i18next';
import type { importBook } from '../constants/strings/en/importBook';
import { formatMoney } from '../i18n/money';
import type { ImportFileError } from './limits';
import type { Question } from './questions';
import type { Mismatch, RowProblem } from './reading';
import type { Role } from './tables/roles';

export function describeRefusal(
  t: TFunction,
  { code, value }: ImportFileError,
): string {
  return t(`importBook.refusals.${code}`, {
    value: value?.toLocaleString('en-IN'),
  });
}

export function describeQuestion(
  t: TFunction,
  { kind, subject, count }: Question,
): string {
  return t(`importBook.questions.${kind}`, { subject, number: count });
}

export function describeOption(
  t: TFunction,
  { kind, options, optionNames }: Question,
  option: string,
): string {
  if (options.length === 0) return option;
  if (kind === 'column') return t(`importBook.roles.${option as Role}`);
  return (
    optionNames?.[option] ??
    t(`importBook.options.${option as keyof typeof importBook.options}`)
  );
}

export function describeLocation(
  t: TFunction,
  { sheetName, rowNumber }: Pick<Mismatch, 'sheetName' | 'rowNumber'>,
): string {
  const row = rowNumber
    ? t('importBook.row', { number: rowNumber })
    : t('importBook.titleTotal');
  return sheetName ? `${row} · ${sheetName}` : row;
}

export function describeProblem(
  t: TFunction,
  { cause, cell }: RowProblem,
): string {
  return t(`importBook.problems.${cause}`, { cell });
}

export function describeMismatch(
  t: TFunction,
  { statedMinor, computedMinor }: Mismatch,
  currency: string,
): string {
  // A supplier's balance is negative internally, and positive in the file.
  const sign = statedMinor <= 0 && computedMinor <= 0 ? -1 : 1;
  return t('importBook.mismatch', {
    stated: formatMoney(sign * statedMinor, currency),
    computed: formatMoney(sign * computedMinor, currency),
  });
}

export function describeCounts(
  t: TFunction,
  partyCount: number,
  entryCount: number,
): string {
  const names = t('importBook.names', { count: partyCount });
  const entries = t('importBook.entries', { count: entryCount });
  if (partyCount === 0) return entries;
  return entryCount === 0 ? names : t('importBook.both', { names, entries });
}
