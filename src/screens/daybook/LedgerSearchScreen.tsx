import type { ReactNode } from 'react';
import { getPartySummary } from '../../database';
import { ALL_TIME } from '../../domain/calendar/days';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { DaybookScreen } from './DaybookScreen';

export function LedgerSearchScreen({
  route,
}: ScreenProps<'LedgerSearch'>): ReactNode {
  const { t } = useTranslation();
  const { partyId } = route.params;
  const party = useBookQuery(tx => getPartySummary(tx, partyId), [partyId]);
  return (
    <DaybookScreen
      isSearchOnly
      title={party.data?.name ?? t('daybook.searchLedger')}
      period={ALL_TIME}
      partyId={partyId}
    />
  );
}
