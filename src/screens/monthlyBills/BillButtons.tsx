import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import type { Day } from '../../domain/calendar/days';
import type { BillOutcome } from '../../domain/messages/billQueue';
import { fillTemplate } from '../../domain/messages/templates';
import { useAction } from '../../hooks/useAction';
import { useBusiness } from '../../hooks/useBook';
import type { DoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useLockStore } from '../../hooks/useLock';
import {
  type MessageChannel,
  useOpenMessage,
} from '../../hooks/useOpenMessage';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { getMessageTranslator } from '../../i18n/messageLanguages';
import { getBillValues } from '../../i18n/monthlyBillWords';
import { isAppVisible } from '../../store/lock';
import type { QueuedBill } from './useBillQueue';
import { useBillsPdf } from './useBillsPdf';

interface Props {
  bill: QueuedBill;
  payByDay?: Day;
  /** True from when `bill` is finished until the next one is read. A tap then does nothing. */
  isStale: boolean;
  guardTap: DoubleTapGuard;
  onFinish(outcome: BillOutcome): Promise<void>;
}

export function BillButtons({
  bill,
  payByDay,
  isStale,
  guardTap,
  onFinish,
}: Props): ReactNode {
  const { party, month, language, template } = bill;
  const { t } = useTranslation();
  const { sharing } = useServices();
  const business = useBusiness();
  const lock = useLockStore();
  const openMessage = useOpenMessage();
  const action = useAction(t('monthlyBills.failed'));
  const billsPdf = useBillsPdf();

  const runOnce = (job: () => Promise<void>): void => {
    if (!isStale) guardTap(() => action.run(job));
  };
  const sendText = async (channel: MessageChannel): Promise<void> => {
    const values = getBillValues(getMessageTranslator(language), {
      bill,
      business,
      payByDay,
    });
    await openMessage(channel, party.phone, fillTemplate(template, values));
    await onFinish('opened');
  };
  const sharePdf = async (): Promise<void> => {
    const result = await billsPdf.makePdf({
      parties: [party],
      month,
      payByDay,
    });
    // The share sheet must not open over the lock. The bill then stays in the queue.
    if (!result || !isAppVisible(lock.getState())) return;
    await sharing.shareFile(result.file);
    await onFinish('opened');
  };

  return (
    <>
      <Notice kind="error" message={action.error} />
      <ButtonRow fitsThree>
        <Button
          look="outline"
          label={t('reminder.skip')}
          onPress={() => runOnce(() => onFinish('skipped'))}
        />
        <Button
          look="outline"
          label={t('reminder.sms')}
          onPress={() => runOnce(() => sendText('sms'))}
        />
        <Button
          look="outline"
          label={t('monthlyBills.pdf')}
          spokenLabel={t('monthlyBills.sharePdf')}
          busy={billsPdf.progress !== undefined}
          onPress={() => runOnce(sharePdf)}
        />
      </ButtonRow>
      <Button
        look="in"
        icon="whatsapp"
        label={t('monthlyBills.whatsApp')}
        onPress={() => runOnce(() => sendText('whatsApp'))}
      />
    </>
  );
}
