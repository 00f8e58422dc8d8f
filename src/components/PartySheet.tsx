import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listParties } from '../database';
import {
  type PartySummary,
  searchParties,
  sortParties,
} from '../domain/ledger/partyList';
import { useBookQuery } from '../hooks/useBookQuery';
import { QueryState } from './QueryState';
import { SearchSheet } from './SearchSheet';

interface Props {
  onChoose(party: PartySummary): void;
  onClose(): void;
}

export function PartySheet(props: Props): ReactNode {
  const { t } = useTranslation();
  const parties = useBookQuery(
    async tx => sortParties(await listParties(tx), 'name'),
    [],
  );
  return (
    <SearchSheet
      {...props}
      title={t('common.party.choose')}
      searchLabel={t('common.party.search')}
      search={text => searchParties(parties.data ?? [], text)}
      rowOf={party => ({
        title: party.name,
        details: [
          t(`common.party.${party.type}`),
          party.phone,
          party.archived && t('common.archived'),
        ],
      })}
      empty={!parties.data && <QueryState query={parties} />}
    />
  );
}
