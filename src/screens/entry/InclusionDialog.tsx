import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { InclusionQuestion } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { balanceFigure, nameIn } from '../../i18n/bookWords';
import { differenceWords } from '../../i18n/cashWords';
import { dayName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface Props {
  questions: readonly InclusionQuestion[];
  isEdit?: boolean;
  /** Receives the questions that were answered Yes, once all are answered. */
  onAnswered(inclusions: InclusionQuestion[]): void;
  onClose(): void;
}

/** Asks, for each stated balance in turn, whether it already includes the new entry, or the edit's change. */
export function InclusionDialog({
  questions,
  isEdit,
  onAnswered,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const { accounts } = useCatalog();
  const today = useToday();
  const guardTap = useDoubleTapGuard();
  const [answers, setAnswers] = useState<boolean[]>([]);
  const question = questions[answers.length];
  if (!question) return null;

  const addAnswer = (isIncluded: boolean): void => {
    const allAnswers = [...answers, isIncluded];
    if (allAnswers.length < questions.length) return setAnswers(allAnswers);
    onClose();
    onAnswered(questions.filter((_, index) => allAnswers[index]));
  };

  const { figure, ownerId, date, amountMinor, effectMinor } = question;
  const statedAmounts = {
    partyOpening: balanceFigure(t, amountMinor, currency),
    accountOpening: money(amountMinor),
    difference: differenceWords(t, amountMinor, currency),
  };
  const values = {
    name: question.partyName ?? nameIn(t, accounts, ownerId),
    day: dayName(t, date, today),
    stated: statedAmounts[figure],
    amount: money(Math.abs(effectMinor)),
  };
  const key = figure === 'difference' ? 'difference' : 'opening';
  // For a new date it is Yes that changes today's balance, so an edit's answers do not mention it.
  const answersKey = isEdit ? 'edit' : key;
  return (
    <Dialog
      title={t(`entry.inclusion.${key}.title`, values)}
      message={t(`entry.inclusion.${key}.message`, values)}
      onClose={onClose}
    >
      <Button
        label={t(`entry.inclusion.${answersKey}.yes`)}
        onPress={() => guardTap(() => addAnswer(true))}
      />
      <Button
        look="outline"
        label={t(`entry.inclusion.${answersKey}.no`)}
        onPress={() => guardTap(() => addAnswer(false))}
      />
      <Button
        look="link"
        label={t('common.discard.cancel')}
        onPress={onClose}
      />
    </Dialog>
  );
}
