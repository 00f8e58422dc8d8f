import { type ReactNode, useRef } from 'react';
import type { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Picture } from '../../components/papers/Picture';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { fileName } from '../../utils/fileName';
import { readReceipt } from './readReceipt';
import { ReceiptCard } from './ReceiptCard';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { entryId } = route.params;
  const { t } = useTranslation();
  const { snapshots, sharing } = useServices();
  const action = useAction(t('common.shareFailed'));
  const picture = useRef<View>(null);
  const query = useBookQuery(tx => readReceipt(tx, entryId), [entryId]);
  const receipt = query.data;

  const share = async (): Promise<void> => {
    const name = fileName(
      [t('receipt.title'), receipt?.party?.name, receipt?.entry.date],
      'png',
    );
    if (picture.current)
      await sharing.shareFile(await snapshots.capture(picture.current, name));
  };

  return (
    <Screen
      title={t('receipt.title')}
      body="rows"
      footer={
        receipt && (
          <>
            <Notice kind="error" message={action.error} />
            <Button
              icon="share-variant"
              label={t('receipt.share')}
              busy={action.busy}
              onPress={() => action.run(share)}
            />
          </>
        )
      }
    >
      <QueryState query={query} />
      {receipt && (
        <Picture ref={picture} testID="receipt">
          <ReceiptCard {...receipt} />
        </Picture>
      )}
    </Screen>
  );
}
