import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { RowButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { daysLate, nextDue } from '../../domain/ledger/bills';
import type { FollowUpLine } from '../../domain/ledger/followUps';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { remindedAtMs } from '../../store/reminders';
import { useToday } from '../../store/today';
import { remindedWords } from '../reminder/reminderWords';

interface Props {
  line: FollowUpLine;
  onRemind(): void;
}

export function FollowUpRow({
  line: { party, why, amountMinor },
  onRemind,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const today = useToday();
  const { id: partyId, name } = party;
  const isCustomer = party.type === 'customer';
  // The list recycles rows, so a result counts only for the party that it was read for.
  const reminded = useBookQuery(
    async tx => ({ partyId, atMs: await remindedAtMs(partyId).get(tx) }),
    [partyId],
  ).data;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      details={[
        why === 'late' &&
          t('dues.daysLate', { count: daysLate(nextDue(party), today) }),
        why === 'quiet' &&
          party.unpaidSince &&
          t('dues.unpaidSince', { day: dayName(t, party.unpaidSince, today) }),
      ]}
      detailTone={why === 'late' ? 'out' : 'secondary'}
      footnote={
        isCustomer &&
        reminded?.partyId === partyId &&
        remindedWords(t, reminded.atMs, today)
      }
      figure={money(amountMinor)}
      caption={
        amountMinor < party.balanceMinor
          ? t('dues.ofBill', { amount: money(party.balanceMinor) })
          : undefined
      }
      onPress={() => navigate('PartyLedger', { partyId })}
      trailing={
        isCustomer ? (
          <RowButton
            icon="bell-ring-outline"
            label={t('reminder.title', { name })}
            onPress={onRemind}
          />
        ) : (
          <RowButton
            icon="cash-fast"
            label={t('dues.pay', { name })}
            onPress={() => navigate('EntryForm', { kind: 'payment', partyId })}
          />
        )
      }
    />
  );
}
