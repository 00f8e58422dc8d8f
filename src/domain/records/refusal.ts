import type { z } from 'zod';

/** Every cause for which input is refused. Each has a sentence under `problems` in the strings. */
export const PROBLEM_CODES = [
  'invalid',
  'amountEmpty',
  'amountNotNumber',
  'amountUnfinished',
  'amountDivideByZero',
  'amountPercentAlone',
  'amountGrouping',
  'amountDecimals',
  'amountWholeOnly',
  'amountNotPositive',
  'amountTooLarge',
  'amountTooLong',
  'noteCountInvalid',
  'ownerOnly',
  'samePin',
  'nameEmpty',
  'nameTooLong',
  'nameTaken',
  'namesakeInBook',
  'noteTooLong',
  'phoneInvalid',
  'upiInvalid',
  'templateTooLong',
  'templateNeedsAmount',
  'placeholderUnknown',
  'logoNeedsPremium',
  'logoUnreadable',
  'billTooLong',
  'creditDaysInvalid',
  'currencyUnknown',
  'currencyFixed',
  'currencyHasLimits',
  'dateInvalid',
  'dateInFuture',
  'dueBeforeDate',
  'referenceTooLong',
  'tooManyBills',
  'allocationsTooLarge',
  'mergeTypesDiffer',
  'partyNeeded',
  'partyInBin',
  'partyTypeFixed',
  'accountNeeded',
  'accountArchived',
  'accountLimit',
  'sameAccount',
  'mainCashFixed',
  'categoryNeeded',
  'categoryArchived',
  'quantityInvalid',
  'weekdayNeeded',
  'endBeforeStart',
  'roundTooLarge',
  'inUse',
  'tooManyPhotos',
  'photoTooLarge',
  'notFound',
  'entryInBin',
  'openingExists',
  'differenceExists',
  'entryOtherCurrency',
  'entryOtherPartyType',
  'leftBin',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** What is wrong, by the name of the field that it is wrong with. */
export type Problems = Partial<Record<string, ProblemCode>>;

/** Input that breaks a rule. Nothing was changed. */
export class Refusal extends Error {
  readonly problems: Problems;

  constructor(problems: Problems) {
    super(`Refused: ${JSON.stringify(problems)}`);
    this.name = 'Refusal';
    this.problems = problems;
  }
}

export function refuse(field: string, code: ProblemCode): never {
  throw new Refusal({ [field]: code });
}

/** The cleaned value, or a Refusal with the first problem of each field. A schema's messages are problem codes. */
export function parseOrThrow<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems: Problems = {};
  for (const { path, message } of result.error.issues) {
    problems[String(path[0] ?? 'record')] ??=
      PROBLEM_CODES.find(code => code === message) ?? 'invalid';
  }
  throw new Refusal(problems);
}
