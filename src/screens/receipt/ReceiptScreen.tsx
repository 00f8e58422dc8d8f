import { type ReactNode } from 'react';
import { FormFooter } from '../../components/FormFooter';
import { Picture } from '../../components/papers/Picture';
import { usePictureShare } from '../../components/papers/usePictureShare';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { readReceipt } from './readReceipt';
import { ReceiptCard } from './ReceiptCard';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { entryId } = route.params;
  const { t } = useTranslation();
  const action = useAction(t('common.shareFailed'));
  const query = useBookQuery(tx => readReceipt(tx, entryId), [entryId]);
  const receipt = query.data;
  const { pictureRef, sharePicture } = usePictureShare([
    t('receipt.title'),
    receipt?.party?.name,
    receipt?.entry.date,
  ]);

  return (
    <Screen
      title={t('receipt.title')}
      body="rows"
      footer={
        receipt && (
          <FormFooter
            action={action}
            icon="share-variant"
            label={t('receipt.share')}
            onSubmit={sharePicture}
          />
        )
      }
    >
      <QueryState query={query} />
      {receipt && (
        <Picture ref={pictureRef} testID="receipt">
          <ReceiptCard {...receipt} />
        </Picture>
      )}
    </Screen>
  );
}
