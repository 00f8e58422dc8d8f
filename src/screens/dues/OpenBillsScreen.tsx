import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '../../components/Band';
import { EmptyState } from '../../components/EmptyState';
import { EntryRow } from '../../components/EntryRow';
import { PagedList } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Strip, StripRow } from '../../components/Strip';
import { type BillLine, getPartyDetail, openBillsPage } from '../../database';
import { daysLate } from '../../domain/ledger/bills';
import { useBookPages, useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { reasonName } from '../../i18n/bookWords';
import { dayName, dueWords } from '../../i18n/dayWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { BalanceFigure } from '../party/LedgerHeader';

export function OpenBillsScreen({
  route,
  navigation,
}: ScreenProps<'OpenBills'>): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const party = useBookQuery(tx => getPartyDetail(tx, partyId), [partyId]).data;
  const pages = useBookPages(
    (tx, page) => openBillsPage(tx, partyId, page),
    [partyId],
  );

  const renderBill = (line: BillLine): ReactElement => {
    const { entry, leftMinor } = line;
    const late = daysLate(entry.dueDate, today);
    const due = entry.dueDate
      ? dueWords(t, entry.dueDate, today)
      : t('dues.bands.noDueDate');
    return (
      <EntryRow
        line={line}
        title={entry.note || reasonName(t, entry)}
        details={[
          dayName(t, entry.date, today),
          late > 0 ? t('dues.daysLate', { count: late }) : due,
        ]}
        detailTone={late > 0 ? 'out' : 'secondary'}
        figure={t('dues.left', { amount: money(leftMinor) })}
        caption={t('dues.ofBill', { amount: money(entry.amountMinor) })}
      />
    );
  };

  return (
    <Screen title={t('dues.openBills')}>
      <PagedList
        pages={pages}
        keyOf={({ entry }) => entry.id}
        renderLine={renderBill}
        empty={<EmptyState icon="check-all" title={t('dues.nothingOwed')} />}
        header={
          party && (
            <>
              <Strip>
                <BalanceFigure party={party} />
                <StripRow
                  icon="account-outline"
                  name={t(`common.party.${party.type}`)}
                  value={party.name}
                  trailingIcon="chevron-right"
                  onPress={() => navigation.popTo('PartyLedger', { partyId })}
                />
              </Strip>
              <Band title={t('dues.oldestFirst')} />
            </>
          )
        }
      />
    </Screen>
  );
}
