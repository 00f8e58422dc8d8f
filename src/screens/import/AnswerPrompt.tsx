import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { MAX_NAME } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import type { Question } from '../../import/questions';
import { describeOption, describeQuestion } from '../../import/texts';
import { tidyLine } from '../../utils/text';

interface Props {
  question: Question;
  onAnswer(answer: string): void;
  onClose(): void;
}

export function AnswerPrompt({
  question,
  onAnswer,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(question.answer);
  const title = describeQuestion(t, question);
  if (question.options.length > 0)
    return (
      <ChoiceSheet
        title={title}
        choices={question.options.map(value => ({
          value,
          label: describeOption(t, question, value),
        }))}
        value={question.answer}
        onChoose={onAnswer}
        onClose={onClose}
      />
    );
  const saveName = (): void => {
    onClose();
    onAnswer(tidyLine(name));
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <Field
        autoFocus
        autoCapitalize="words"
        label={t('importBook.roles.name')}
        maxLength={MAX_NAME}
        value={name}
        onChangeText={setName}
      />
      <Button
        label={t('common.save')}
        disabled={tidyLine(name) === ''}
        onPress={saveName}
      />
    </Dialog>
  );
}
