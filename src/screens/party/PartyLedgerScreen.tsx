import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { TotalBar } from '../../components/TotalBar';
import { ledgerFigures, type LedgerLine, ledgerPage } from '../../database';
import { ALL_TIME } from '../../domain/calendar/days';
import { useBookPages, useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { balanceWords } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { LedgerHeader } from './LedgerHeader';
import { LedgerRow } from './LedgerRow';
import { PartyMenu } from './PartyMenu';

const keyOf = ({ entry }: LedgerLine): string => entry.id;
const renderLine = (line: LedgerLine, previous?: LedgerLine): ReactElement => (
  <LedgerRow line={line} startsDay={line.entry.date !== previous?.entry.date} />
);

export function PartyLedgerScreen({
  route,
  navigation,
}: ScreenProps<'PartyLedger'>): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const pages = useBookPages(
    (tx, page) => ledgerPage(tx, partyId, { period: ALL_TIME }, page),
    [partyId],
  );
  const query = useBookQuery(tx => ledgerFigures(tx, partyId), [partyId]);
  if (!query.data)
    return (
      <Screen title={t('common.appName')}>
        <QueryState query={query} />
      </Screen>
    );

  const { party, totals } = query.data;
  const credits = {
    label: t(`common.kinds.${party.type}.credit`),
    value: money(totals.creditMinor),
    tone: 'out',
  } as const;
  const payments = {
    label: t(`common.kinds.${party.type}.payment`),
    value: money(totals.paidMinor),
    tone: 'in',
  } as const;
  const balance = {
    label: t('entry.balanceNow'),
    value: balanceWords(t, party.type, party.balanceMinor, currency),
  };
  return (
    <Screen
      title={party.name}
      actions={<PartyMenu party={party} />}
      bar={
        totals.entries > 0 && (
          <TotalBar
            label={[credits, payments]
              .map(({ label, value }) => `${label} ${value}`)
              .join(' · ')}
            details={[credits, payments, balance]}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button
            look="out"
            label={credits.label}
            onPress={() =>
              navigation.navigate('EntryForm', { kind: 'credit', partyId })
            }
          />
          <Button
            look="in"
            label={payments.label}
            onPress={() =>
              navigation.navigate('EntryForm', { kind: 'payment', partyId })
            }
          />
        </ButtonRow>
      }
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
