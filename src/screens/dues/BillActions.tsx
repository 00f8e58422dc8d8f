import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import {
  type BillLine,
  type PartyDetail,
  setBillsDisputed,
} from '../../database';
import { createPaymentForBills } from '../../domain/ledger/bills';
import { useMoney } from '../../hooks/useMoney';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../store/toast';

interface Props {
  party: PartyDetail;
  /** The ticked bills. There is at least one. */
  bills: readonly BillLine[];
  onMarked(): void;
}

export function BillActions({ party, bills, onMarked }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const write = useQuickWrite();
  const payment = {
    kind: 'payment',
    partyId: party.id,
    ...createPaymentForBills(bills),
  } as const;
  const areAllDisputed = bills.every(({ entry }) => entry.disputed);

  const toggleDisputed = async (): Promise<void> => {
    const billIds = bills.map(({ entry }) => entry.id);
    if (!(await write(tx => setBillsDisputed(tx, billIds, !areAllDisputed))))
      return;
    showToast({
      message: t(areAllDisputed ? 'bills.disputeEnded' : 'bills.disputeMarked'),
    });
    onMarked();
  };

  return (
    <>
      <ButtonRow>
        <Button
          look="outline"
          label={t('common.reasons.customer.return')}
          onPress={() =>
            navigate('EntryForm', { ...payment, reason: 'return' })
          }
        />
        <Button
          look="outline"
          label={t(areAllDisputed ? 'bills.endDispute' : 'bills.markDisputed')}
          onPress={toggleDisputed}
        />
      </ButtonRow>
      <Button
        look="in"
        label={t(`bills.record.${party.type}`, {
          count: bills.length,
          amount: money(payment.amountMinor),
        })}
        onPress={() => navigate('EntryForm', payment)}
      />
    </>
  );
}
