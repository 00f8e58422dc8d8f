import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import type { Party } from '../../domain/records';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameIn } from '../../i18n/bookWords';

interface Props {
  party: Party;
  accountId: string;
  /** What the entry adds to the account once it is moved. */
  accountEffectMinor: number;
  onConfirm(): void;
  onClose(): void;
}

/** Warns that moving an entry between a customer and a supplier reverses its money. */
export function ReversalDialog({
  party,
  accountId,
  accountEffectMinor,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { accounts } = useCatalog();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog
      title={t(`entry.reversal.${party.type}`, { name: party.name })}
      message={t(
        `entry.reversal.${accountEffectMinor > 0 ? 'nowIn' : 'nowOut'}`,
        {
          amount: money(Math.abs(accountEffectMinor)),
          account: nameIn(t, accounts, accountId),
        },
      )}
      onClose={onClose}
    >
      <ButtonRow>
        <Button
          look="outline"
          label={t('entry.reversal.confirm')}
          onPress={confirm}
        />
        <Button label={t('common.discard.cancel')} onPress={onClose} />
      </ButtonRow>
    </Dialog>
  );
}
