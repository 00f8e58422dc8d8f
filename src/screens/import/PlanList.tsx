import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportPlan } from '../../import/planImport';
import type { ImportChoices, Question } from '../../import/questions';
import type { RowProblem } from '../../import/reading';
import {
  describeLocation,
  describeMismatch,
  describeOption,
  describeProblem,
  describeQuestion,
} from '../../import/texts';
import { AnswerPrompt } from './AnswerPrompt';
import { FixRowDialog } from './FixRowDialog';
import { listPlanItems, type PlanItem } from './planItems';
import { PlanSummary } from './PlanSummary';
import { EntryPreviewRow, PartyPreviewRow } from './PreviewRows';

interface Props {
  plan: ImportPlan;
  fileName: string;
  onChange(update: (choices: ImportChoices) => ImportChoices): void;
}

export function PlanList({ plan, fileName, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { currency } = useMoney();
  const [question, setQuestion] = useState<Question>();
  const [problem, setProblem] = useState<RowProblem>();
  const [showsAllChecks, setShowsAllChecks] = useState(false);
  const items = useMemo(
    () => listPlanItems(t, plan, showsAllChecks),
    [t, plan, showsAllChecks],
  );

  function renderItem({ item }: { item: PlanItem }): ReactElement {
    switch (item.type) {
      case 'band':
        return <Band title={item.title} aside={item.aside} />;
      case 'question':
        return (
          <ListRow
            icon="help-circle-outline"
            title={describeQuestion(t, item.question)}
            details={[describeOption(t, item.question, item.question.answer)]}
            detailTone="primary"
            trailingIcon="chevron-down"
            onPress={() => setQuestion(item.question)}
          />
        );
      case 'setting':
        return (
          <ListRow
            title={item.title}
            details={[item.example]}
            figure={describeOption(t, item.question, item.question.answer)}
            figureTone={
              item.question.answer === 'unused' ? 'secondary' : 'primary'
            }
            trailingIcon="chevron-down"
            onPress={() => setQuestion(item.question)}
          />
        );
      case 'problem':
        return (
          <ListRow
            icon="alert-outline"
            title={describeLocation(t, item.problem)}
            details={[
              describeProblem(t, item.problem),
              t('importBook.leftOut'),
            ]}
            figure={t('importBook.fix')}
            figureTone="primary"
            onPress={() => setProblem(item.problem)}
          />
        );
      case 'mismatch':
        return (
          <ListRow
            icon="not-equal-variant"
            title={describeLocation(t, item.mismatch)}
            details={[describeMismatch(t, item.mismatch, currency)]}
            detailTone="out"
          />
        );
      case 'showAll':
        return (
          <Button
            look="link"
            label={t('importBook.showAll', { count: item.count })}
            onPress={() => setShowsAllChecks(true)}
          />
        );
      case 'party':
        return <PartyPreviewRow party={item.party} />;
      case 'entry':
        return <EntryPreviewRow entry={item.entry} />;
    }
  }

  return (
    <>
      <List
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={<PlanSummary plan={plan} fileName={fileName} />}
      />
      {question && (
        <AnswerPrompt
          question={question}
          onAnswer={answer =>
            onChange(choices => ({
              ...choices,
              answers: { ...choices.answers, [question.id]: answer },
            }))
          }
          onClose={() => setQuestion(undefined)}
        />
      )}
      {problem && (
        <FixRowDialog
          problem={problem}
          columns={
            plan.layouts.find(({ key }) => key === problem.layoutKey)
              ?.columns ?? []
          }
          onFix={cells =>
            onChange(choices => ({
              ...choices,
              fixes: { ...choices.fixes, [problem.rowId]: cells },
            }))
          }
          onClose={() => setProblem(undefined)}
        />
      )}
    </>
  );
}
