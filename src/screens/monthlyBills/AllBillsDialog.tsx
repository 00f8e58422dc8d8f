import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { BillsPdf, BillsRequest } from '../../reports/monthlyBills';
import { useBillsPdf } from './useBillsPdf';

interface Props {
  initialRequest: BillsRequest;
  onClose(): void;
}

interface Part extends BillsPdf {
  startIndex: number;
}

/** Makes one PDF of all bills, or several in turn if they do not fit in one. Closing it cancels the work. */
export function AllBillsDialog({ initialRequest, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const action = useAction(t('reports.failed'));
  const { progress, makePdf } = useBillsPdf();
  // A copy, so that a payment between two parts shifts no index.
  const [request] = useState(initialRequest);
  const [part, setPart] = useState<Part>();
  const total = request.parties.length;
  const isMaking = progress !== undefined;

  const makePart = (startIndex: number): Promise<boolean> =>
    action.run(async () => {
      const result = await makePdf({ ...request, startIndex });
      setPart(result && { ...result, startIndex });
    });
  const makeFirstPart = useEffectEvent(() => void makePart(0));
  useEffect(() => makeFirstPart(), []);

  const describePart = ({ startIndex, endIndex }: Part): string => {
    const range = { first: startIndex + 1, last: endIndex, total };
    if (endIndex < total) return t('monthlyBills.all.partReady', range);
    return startIndex > 0
      ? t('monthlyBills.all.lastPartReady', range)
      : t('monthlyBills.all.ready', { count: total });
  };

  return (
    <Dialog
      title={t('monthlyBills.all.title')}
      message={part && !isMaking ? describePart(part) : undefined}
      onClose={onClose}
    >
      {isMaking && (
        <Progress label={t('monthlyBills.all.making')} fraction={progress} />
      )}
      <Notice
        kind="error"
        message={action.error}
        action={
          part
            ? undefined
            : { label: t('common.retry'), onPress: () => makePart(0) }
        }
      />
      {part && !isMaking && (
        <>
          <Button
            icon="share-variant"
            label={t('monthlyBills.all.share')}
            onPress={() => action.run(() => sharing.shareFile(part.file))}
          />
          {part.endIndex < total && (
            <Button
              look="outline"
              label={t('monthlyBills.all.next')}
              onPress={() => makePart(part.endIndex)}
            />
          )}
        </>
      )}
      <Button
        look="link"
        label={t(isMaking ? 'common.cancel' : 'common.close')}
        onPress={onClose}
      />
    </Dialog>
  );
}
