import type { ReactNode } from 'react';
import { Band } from '../../components/Band';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { getPartySummary } from '../../database';
import { overdueMinor } from '../../domain/ledger/bills';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { standingOf } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { EntryButtons } from '../party/EntryButtons';
import { HelperEntryList } from './HelperEntries';

/** Takes the ledger's place for the helper: the balance, without the history. */
export function HelperCustomerScreen({
  route,
}: ScreenProps<'PartyLedger'>): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const query = useBookQuery(tx => getPartySummary(tx, partyId), [partyId]);
  const party = query.data;
  if (party?.type !== 'customer')
    return <QueryScreen title={t('common.party.customer')} query={query} />;

  const standing = standingOf(party.type, party.balanceMinor);
  const lateMinor = overdueMinor(party, today);
  const header = (
    <>
      <Strip>
        <StripFigure
          label={t(`common.standingTitle.${standing}`)}
          figure={money(Math.abs(party.balanceMinor))}
          tone={standing === 'advance' ? 'in' : 'plain'}
        >
          {lateMinor > 0 && (
            <Text variant="label" tone="out">
              {t('dues.amountOverdue', { amount: money(lateMinor) })}
            </Text>
          )}
        </StripFigure>
      </Strip>
      <Band title={t('helper.entriesToday')} />
    </>
  );
  return (
    <Screen title={party.name} footer={<EntryButtons party={party} />}>
      <HelperEntryList partyId={partyId} header={header} />
    </Screen>
  );
}
