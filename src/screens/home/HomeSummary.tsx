import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StripFigure } from '../../components/Strip';
import type { PartySummary } from '../../domain/ledger/partyList';
import { outstanding } from '../../domain/ledger/postings';
import type { PartyType } from '../../domain/records';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { FollowUpChip } from './FollowUpChip';

interface Props {
  parties: readonly PartySummary[];
  type: PartyType;
}

/** The total owed, which opens its breakdown by age, and the follow-ups. */
export const HomeSummary = memo(function HomeSummary({
  parties,
  type,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  return (
    <StripFigure
      label={t(`common.standingTitle.${type}`)}
      figure={money(outstanding(parties, type).owedMinor)}
      link={{
        label: t('dues.ageing'),
        onPress: () => navigate('Ageing', { type }),
      }}
    >
      <FollowUpChip parties={parties} type={type} />
    </StripFigure>
  );
});
