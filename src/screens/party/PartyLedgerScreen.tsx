import { type ReactNode, useCallback } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/List';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ledgerFigures, type LedgerLine, ledgerPage } from '../../database';
import { ALL_TIME } from '../../domain/calendar/days';
import { useCatalog } from '../../hooks/useBook';
import { useBookPages, useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { EntryButtons } from './EntryButtons';
import { LedgerHeader } from './LedgerHeader';
import { LedgerRow } from './LedgerRow';
import { LedgerTotalBar } from './LedgerTotalBar';
import { PartyMenu } from './PartyMenu';

const keyOf = ({ entry }: LedgerLine): string => entry.id;

export function PartyLedgerScreen({
  route,
}: ScreenProps<'PartyLedger'>): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const { money } = useMoney();
  const { accounts } = useCatalog();
  const today = useToday();
  const renderLine = useCallback(
    (line: LedgerLine, previous?: LedgerLine) => (
      <LedgerRow
        line={line}
        previousDate={previous?.date}
        context={{ t, today, accounts, money }}
      />
    ),
    [t, today, accounts, money],
  );
  const pages = useBookPages(
    (tx, page) => ledgerPage(tx, partyId, { period: ALL_TIME }, page),
    [partyId],
  );
  const query = useBookQuery(tx => ledgerFigures(tx, partyId), [partyId]);
  if (!query.data)
    return <QueryScreen title={t('common.appName')} query={query} />;

  const { party, totals } = query.data;
  return (
    <Screen
      title={party.name}
      actions={<PartyMenu party={party} />}
      bar={
        totals.entries > 0 && (
          <LedgerTotalBar type={party.type} totals={totals} />
        )
      }
      footer={<EntryButtons party={party} />}
    >
      <PagedList
        pages={pages}
        keyOf={keyOf}
        renderLine={renderLine}
        header={<LedgerHeader party={party} />}
        empty={
          <EmptyState
            icon="notebook-edit-outline"
            title={t('party.noEntries')}
            help={t(`party.${party.type}.noEntriesHelp`)}
          />
        }
      />
    </Screen>
  );
}
