import type { TFunction } from 'i18next';
import type { EntryInput } from '../../domain/records';
import type { ImportPlan, LayoutPreview } from '../../import/planImport';
import { joinExamples, type Question } from '../../import/questions';
import type { Mismatch, RowProblem } from '../../import/reading';

export type PlanItem =
  | { type: 'band'; title: string; aside?: string }
  | { type: 'question'; question: Question }
  | { type: 'setting'; question: Question; title: string; example?: string }
  | { type: 'problem'; problem: RowProblem }
  | { type: 'mismatch'; mismatch: Mismatch }
  | { type: 'showAll'; count: number }
  | { type: 'party'; party: ImportPlan['parties'][number] }
  | { type: 'entry'; entry: EntryInput };

/** A wrong column can fault every row, and the columns must stay within reach. */
const FAULTS_SHOWN = 5;
const MAX_EXAMPLE_LENGTH = 40;

function listColumnItems(
  t: TFunction,
  { sheetNames, shapeSetting, columns }: LayoutPreview,
): PlanItem[] {
  return [
    {
      type: 'band',
      title: t('importBook.columns'),
      aside: joinExamples(sheetNames),
    },
    { type: 'setting', title: t('importBook.shape'), question: shapeSetting },
    ...columns.flatMap(({ heading, example, setting }, index): PlanItem[] =>
      example
        ? [
            {
              type: 'setting',
              title: heading || t('importBook.column', { number: index + 1 }),
              example: example.slice(0, MAX_EXAMPLE_LENGTH),
              question: setting,
            },
          ]
        : [],
    ),
  ];
}

export function listPlanItems(
  t: TFunction,
  plan: ImportPlan,
  showsAllChecks: boolean,
): PlanItem[] {
  const { questions, problems, mismatches } = plan;
  const checkCount = questions.length + problems.length + mismatches.length;
  const limit = showsAllChecks ? undefined : FAULTS_SHOWN;
  const checks = [
    ...questions.map((question): PlanItem => ({ type: 'question', question })),
    ...problems
      .slice(0, limit)
      .map((problem): PlanItem => ({ type: 'problem', problem })),
    ...mismatches
      .slice(0, limit)
      .map((mismatch): PlanItem => ({ type: 'mismatch', mismatch })),
  ];
  if (checks.length < checkCount)
    checks.push({ type: 'showAll', count: checkCount });
  const results = [
    ...plan.parties.map((party): PlanItem => ({ type: 'party', party })),
    ...plan.changes.entries.flatMap((entry): PlanItem[] =>
      entry.partyId ? [] : [{ type: 'entry', entry }],
    ),
  ];
  const addBand = (title: string, items: PlanItem[]): PlanItem[] =>
    items.length > 0 ? [{ type: 'band', title }, ...items] : [];
  return [
    ...addBand(t('importBook.check', { count: checkCount }), checks),
    ...plan.layouts.flatMap(layout => listColumnItems(t, layout)),
    ...addBand(t('importBook.preview'), results),
  ];
}
