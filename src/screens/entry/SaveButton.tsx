import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import {
  type EntryDetail,
  findInclusionQuestions,
  type InclusionQuestion,
  saveDraft,
} from '../../database';
import { toEntryInput } from '../../domain/ledger/draftPreview';
import { useBook } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useIsHelper } from '../../hooks/useRole';
import { useTranslation } from '../../hooks/useTranslation';
import { InclusionDialog } from './InclusionDialog';
import { ReversalDialog } from './ReversalDialog';
import type { EntryForm } from './useEntryForm';

interface Props {
  form: EntryForm;
  onSaved(detail: EntryDetail | undefined): void;
}

/** Saves the draft, after asking whatever must be confirmed first. */
export function SaveButton({ form, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const book = useBook();
  const isHelper = useIsHelper();
  const [isConfirmingReversal, setIsConfirmingReversal] = useState(false);
  const [questions, setQuestions] = useState<InclusionQuestion[]>();
  const { draft, context, preview, action } = form;

  const saveWith = async (inclusions: InclusionQuestion[]): Promise<void> =>
    onSaved(await saveDraft(book, draft, context, inclusions));
  const save = (): Promise<boolean> =>
    action.run(async () => {
      const input = toEntryInput(draft, context);
      const found = await book.read(tx =>
        findInclusionQuestions(tx, input, draft.original),
      );
      if (found.length > 0 && !isHelper) setQuestions(found);
      else await saveWith([]);
    });

  return (
    <>
      <Button
        label={
          preview.amountMinor > 0
            ? t('entry.saveAmount', { amount: money(preview.amountMinor) })
            : t('common.save')
        }
        busy={action.busy}
        onPress={() =>
          preview.reversesMoney ? setIsConfirmingReversal(true) : save()
        }
      />
      {isConfirmingReversal && context.party && (
        <ReversalDialog
          accountId={draft.accountId}
          party={context.party}
          accountEffectMinor={preview.accountEffectMinor}
          onConfirm={save}
          onClose={() => setIsConfirmingReversal(false)}
        />
      )}
      {questions && (
        <InclusionDialog
          questions={questions}
          isEdit={Boolean(draft.original)}
          onAnswered={inclusions => action.run(() => saveWith(inclusions))}
          onClose={() => setQuestions(undefined)}
        />
      )}
    </>
  );
}
