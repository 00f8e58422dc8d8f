export type QuestionKind =
  | 'shape'
  | 'column'
  | 'sheet'
  | 'dateOrder'
  | 'swappedDates'
  | 'year'
  | 'noDates'
  | 'decimalSign'
  | 'splitAmount'
  | 'undatedRows'
  | 'repeatedBills'
  | 'type'
  | 'amountDirection'
  | 'debitDirection'
  | 'creditDirection'
  | 'balanceSign'
  | 'paidOrUnpaid'
  | 'modeMeansPaid'
  | 'ledgerName'
  | 'namelessRows'
  | 'payees'
  | 'creditors'
  | 'repeatedName'
  | 'sameParty'
  | 'account'
  | 'openingAccount'
  | 'differentBalances'
  | 'balanceRow'
  | 'changedRows'
  | 'deletedRows'
  | 'beforeOpening'
  | 'beforeCount'
  | 'typedAlready';

export interface QuestionSpec<Option extends string = string> {
  kind: QuestionKind;
  /** Tells questions of one kind apart. */
  key: string;
  /** The cell, name or heading that the question quotes. */
  subject?: string;
  count?: number;
  /** Empty where the answer is free text. */
  options: readonly Option[];
  /** Display names of options that are ids. */
  optionNames?: Record<string, string>;
  suggested: Option;
}

export interface Question extends QuestionSpec {
  id: string;
  answer: string;
}

/** Everything that the owner changed in the preview. */
export interface ImportChoices {
  /** By question id. */
  answers: Record<string, string>;
  /** Replacement cells, by row id. An empty list leaves the row out. */
  fixes: Record<string, string[]>;
}

export const NO_CHOICES: ImportChoices = { answers: {}, fixes: {} };

/** Collects the guesses of one reading. Each guess takes the owner's answer if there is one. */
export class QuestionLog {
  private readonly questions = new Map<string, Question>();
  private readonly verifiableIds = new Set<string>();
  private readonly answers: ImportChoices['answers'];

  constructor(answers: ImportChoices['answers']) {
    this.answers = answers;
  }

  /** Resolves a question without listing it. */
  resolve<Option extends string>(
    spec: QuestionSpec<Option>,
  ): Question & { answer: Option } {
    const id = `${spec.kind}:${spec.key}`;
    const given = this.answers[id] as Option | undefined;
    const isValid =
      given && (spec.options.length === 0 || spec.options.includes(given));
    return { ...spec, id, answer: isValid ? given : spec.suggested };
  }

  ask<const Option extends string>(spec: QuestionSpec<Option>): Option {
    const question = this.resolve(spec);
    if (!this.questions.has(question.id))
      this.questions.set(question.id, question);
    return question.answer;
  }

  /** For a guess that the file's own totals would contradict if it were wrong. */
  askUnlessVerified<const Option extends string>(
    spec: QuestionSpec<Option>,
  ): Option {
    this.verifiableIds.add(this.resolve(spec).id);
    return this.ask(spec);
  }

  list(isVerified: boolean): Question[] {
    return [...this.questions.values()].filter(
      ({ id }) =>
        !isVerified || !this.verifiableIds.has(id) || id in this.answers,
    );
  }
}

/** Quotes the first few of the names that one question covers. */
export function joinExamples(names: readonly string[]): string {
  return (
    names.slice(0, 3).join(', ') +
    (names.length > 3 ? ` (+${names.length - 3})` : '')
  );
}
