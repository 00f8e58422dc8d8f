import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SelectableRow } from '../../components/SelectableRow';
import { Strip, StripRow } from '../../components/Strip';
import { Text } from '../../components/Text';
import { type BillLine, getPartyDetail, openBillsPage } from '../../database';
import { MAX_ALLOCATIONS } from '../../domain/records';
import { useBookPages, useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toast';
import { BalanceFigure } from '../party/LedgerHeader';
import { BillActions } from './BillActions';
import { OpenBillRow } from './OpenBillRow';

const getBillId = ({ entry }: BillLine): string => entry.id;

export function OpenBillsScreen({
  route,
  navigation,
}: ScreenProps<'OpenBills'>): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const party = useBookQuery(tx => getPartyDetail(tx, partyId), [partyId]).data;
  const pages = useBookPages(
    (tx, page) =>
      openBillsPage(tx, partyId, { ...page, limit: MAX_ALLOCATIONS }),
    [partyId],
  );
  const [tickedIds, setTickedIds] = useState<readonly string[]>([]);

  const bills = pages.data?.lines ?? [];
  const isSelected = (bill: BillLine): boolean =>
    tickedIds.includes(getBillId(bill));
  // A ticked bill that has since been paid is no longer listed, and so drops out.
  const selectedBills = bills.filter(isSelected);
  const oldestBills = bills.slice(0, MAX_ALLOCATIONS);
  const areOldestSelected = oldestBills.every(isSelected);
  const canSelectAll = pages.data?.complete && bills.length <= MAX_ALLOCATIONS;

  const toggleBill = (bill: BillLine): void => {
    const otherBills = selectedBills.filter(
      other => getBillId(other) !== getBillId(bill),
    );
    if (isSelected(bill)) setTickedIds(otherBills.map(getBillId));
    else if (otherBills.length < MAX_ALLOCATIONS)
      setTickedIds([...otherBills, bill].map(getBillId));
    else showToast({ message: t('problems.tooManyBills') });
  };

  const header = party && (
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
      {bills.length > 1 && (
        <SelectableRow
          role="checkbox"
          isSelected={areOldestSelected}
          title={t(canSelectAll ? 'bills.selectAll' : 'bills.selectOldest', {
            billCount: oldestBills.length,
          })}
          onPress={() =>
            setTickedIds(areOldestSelected ? [] : oldestBills.map(getBillId))
          }
        />
      )}
    </>
  );
  const footer =
    party && selectedBills.length > 0 ? (
      <BillActions
        party={party}
        bills={selectedBills}
        onMarked={() => setTickedIds([])}
      />
    ) : (
      <Text variant="detail" tone="secondary" centered>
        {t('bills.help')}
      </Text>
    );

  return (
    <Screen title={t('dues.openBills')} footer={bills.length > 0 && footer}>
      <PagedList
        pages={pages}
        keyOf={getBillId}
        renderLine={bill => (
          <OpenBillRow
            line={bill}
            isSelected={isSelected(bill)}
            onToggle={() => toggleBill(bill)}
          />
        )}
        empty={
          <EmptyState
            icon="check-all"
            title={t('dues.nothingOwed')}
            help={t('bills.noneOpenHelp')}
          />
        }
        header={header}
      />
    </Screen>
  );
}
