import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/List';
import { Screen } from '../../components/Screen';
import { type EntryLine, getDaybookPage } from '../../database';
import { getEnteredAtMs } from '../../domain/ledger/entryTime';
import { useBookPages } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClockTime } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import { DaybookRow } from '../daybook/DaybookRow';

interface Props {
  partyId?: string;
  header?: ReactElement;
}

const getLineKey = ({ entry }: EntryLine): string => entry.id;

/** What the helper has entered today, without totals. */
export function HelperEntryList({ partyId, header }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const pages = useBookPages(
    (tx, request) =>
      getDaybookPage(
        tx,
        { period: { from: today, to: today }, filter: 'helper', partyId },
        request,
      ),
    [today, partyId],
  );
  return (
    <PagedList
      pages={pages}
      keyOf={getLineKey}
      header={header}
      renderLine={line => (
        <DaybookRow
          line={line}
          hidesParty={Boolean(partyId)}
          dateLabel={formatClockTime(t, getEnteredAtMs(line.entry))}
        />
      )}
      empty={
        <EmptyState
          icon="notebook-edit-outline"
          title={t('helper.noEntries')}
          help={t('helper.noEntriesHelp')}
        />
      }
    />
  );
}

export function HelperEntriesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('helper.entriesToday')}>
      <HelperEntryList />
    </Screen>
  );
}
