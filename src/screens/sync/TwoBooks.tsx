import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useBookSession } from '../../hooks/useBook';
import { useAction } from '../../hooks/useAction';
import { useTranslation } from '../../hooks/useTranslation';
import type { Comparison } from '../../store/syncLink';
import { showToast } from '../../store/toast';
import type { Choices } from '../../sync/merge';
import { useConfirmPin } from '../../hooks/useConfirmPin';
import { BookTotals } from './BookTotals';
import { DoublesReview } from './DoublesReview';
import { FormerAccountNotice } from './FormerAccountNotice';
import { Heading } from './Heading';
import { usePhotoRescue } from './usePhotoRescue';

interface Props {
  comparison: Comparison;
  email: string;
}

/** Merge or replace? */
export function TwoBooks({ comparison, email }: Props): ReactNode {
  const { t } = useTranslation();
  const { linker } = useBookSession();
  const action = useAction();
  const photoRescue = usePhotoRescue(action);
  const confirmPin = useConfirmPin();
  const [step, setStep] = useState<'review' | 'confirmReplace'>();
  const stepBack = (): void => setStep(undefined);
  const { phone, cloud, doubles } = comparison;
  const currencies = {
    phone: phone.business.currency,
    cloud: cloud.business.currency,
  };
  const canMerge = currencies.phone === currencies.cloud;
  const hasDoubles = doubles.parties.length + doubles.openings.length > 0;

  const merge = (choices: Choices) =>
    photoRescue.runAfterFetch(async () => {
      await linker.mergeBooks(doubles, choices);
      showToast({ message: t('sync.link.merged') });
    });
  const replace = () =>
    action.run(async () => {
      stepBack();
      if (!(await confirmPin())) return;
      await linker.replaceBook();
      showToast({ message: t('sync.link.replaced') });
    });

  if (step === 'review')
    return (
      <>
        <DoublesReview
          doubles={doubles}
          busy={action.busy}
          onMerge={merge}
          onCancel={stepBack}
        />
        {photoRescue.dialog}
      </>
    );

  const footer = (
    <>
      {canMerge && (
        <Button
          label={t('sync.link.merge')}
          busy={action.busy}
          onPress={() => (hasDoubles ? setStep('review') : merge({}))}
        />
      )}
      <Button
        look="outline"
        label={t('sync.link.replace')}
        disabled={action.busy}
        onPress={() => setStep('confirmReplace')}
      />
    </>
  );

  return (
    <Screen title={t('sync.link.title')} body="rows" footer={footer}>
      <Heading
        icon="book-multiple-outline"
        title={t('sync.link.twoBooks')}
        help={t('sync.link.twoBooksHelp', { email })}
      />
      <FormerAccountNotice />
      <Notice
        inset
        kind="warning"
        message={!canMerge && t('sync.link.currencies', currencies)}
      />
      <BookTotals books={comparison} />
      {photoRescue.dialog}
      {step === 'confirmReplace' && (
        <ConfirmDialog
          title={t('sync.link.replaceTitle')}
          message={t('sync.link.replaceHelp')}
          isDestructive
          confirmLabel={t('sync.link.replaceConfirm')}
          onConfirm={replace}
          onClose={stepBack}
        />
      )}
    </Screen>
  );
}
