import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowButton } from '../../components/IconButton';
import { nextDue } from '../../domain/ledger/bills';
import type { PartySummary } from '../../domain/ledger/partyList';
import { useMoney } from '../../hooks/useMoney';
import { standingOf } from '../../i18n/bookWords';
import { dayName, dueWords } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface Props {
  party: PartySummary;
}

export const PartyRow = memo(function PartyRow({ party }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const today = useToday();
  const { id: partyId, name, balanceMinor, lastEntryDate } = party;
  const due = nextDue(party);
  const lastEntry = lastEntryDate
    ? t('home.lastEntry', { day: dayName(t, lastEntryDate, today) })
    : t('party.noEntries');
  return (
    <ListRow
      title={name}
      details={[
        party.archived && t('common.archived'),
        due ? dueWords(t, due, today) : lastEntry,
      ]}
      detailTone={due && due < today ? 'out' : 'secondary'}
      figure={money(Math.abs(balanceMinor))}
      figureTone={balanceMinor < 0 ? 'in' : 'plain'}
      caption={t(`common.standing.${standingOf(party.type, balanceMinor)}`)}
      onPress={() => navigate('PartyLedger', { partyId })}
      trailing={
        <RowButton
          icon="plus"
          label={t('home.newEntry', { name })}
          onPress={() => navigate('EntryForm', { kind: 'credit', partyId })}
        />
      }
    />
  );
});
