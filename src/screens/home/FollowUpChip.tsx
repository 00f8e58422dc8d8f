import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { followUpsAmong, totalOf } from '../../domain/followUps';
import type { PartySummary } from '../../domain/partyList';
import type { PartyType } from '../../domain/records';
import { useMoney } from '../../hooks/useMoney';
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
  const lines = followUpsAmong(parties, type, useToday());
  if (lines.length === 0) return null;
  const late = totalOf(lines, 'late');
  return (
    <Chip
      icon="bell-ring-outline"
      trailingIcon="chevron-right"
      look={late.count > 0 ? 'alert' : 'outline'}
      label={
        late.count > 0
          ? t('home.overdue', {
              parties: late.count,
              amount: money(late.amountMinor),
            })
          : t('home.toFollowUp', { parties: lines.length })
      }
      onPress={() => navigate('FollowUps', { type })}
    />
  );
});
