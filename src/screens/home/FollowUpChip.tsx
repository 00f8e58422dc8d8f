import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { getComingWeek, summariseDues } from '../../domain/ledger/comingUp';
import { summariseFollowUps } from '../../domain/ledger/followUps';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { PartyType } from '../../domain/records';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/today';

interface Props {
  parties: readonly PartySummary[];
  type: PartyType;
}

export const FollowUpChip = memo(function FollowUpChip({
  parties,
  type,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const today = useToday();
  const { partyCount, lateMinor } = summariseFollowUps(parties, type, today);
  if (partyCount === 0)
    return (
      summariseDues(parties, type, getComingWeek(today).to).partyCount > 0 && (
        <Chip
          icon="calendar-clock"
          trailingIcon="chevron-right"
          look="outline"
          label={t('comingUp.chip')}
          onPress={() => navigate('ComingUp')}
        />
      )
    );

  return (
    <Chip
      icon="bell-ring-outline"
      trailingIcon="chevron-right"
      look={lateMinor > 0 ? 'alert' : 'outline'}
      label={
        lateMinor > 0
          ? t('home.overdue', {
              parties: partyCount,
              amount: money(lateMinor),
            })
          : t('home.toFollowUp', { parties: partyCount })
      }
      onPress={() => navigate('FollowUps', { type })}
    />
  );
});
