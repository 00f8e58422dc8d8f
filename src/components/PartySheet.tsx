import type { ReactNode } from 'react';
import { listParties } from '../database';
import { type PartySummary, sortParties } from '../domain/ledger/partyList';
import { searchParties } from '../domain/search/partySearch';
import { useBookQuery } from '../hooks/useBookQuery';
import { usePhoneticEncoder } from '../hooks/usePhoneticEncoder';
import { useTranslation } from '../hooks/useTranslation';
import { Avatar } from './Avatar';
import { QueryState } from './QueryState';
import { SearchSheet } from './SearchSheet';

interface Props {
  title?: string;
  /** Leaves out the parties for which it returns false. */
  isListed?: (party: PartySummary) => boolean;
  onChoose(party: PartySummary): void;
  onClose(): void;
}

export function PartySheet({
  title,
  isListed = () => true,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation();
  const parties = useBookQuery(
    async tx => sortParties(await listParties(tx), 'name'),
    [],
  );
  const encode = usePhoneticEncoder(parties.data, true);
  return (
    <SearchSheet
      {...props}
      title={title ?? t('common.party.choose')}
      searchLabel={t('common.party.search')}
      search={text =>
        searchParties(parties.data ?? [], text, encode).filter(isListed)
      }
      rowOf={party => ({
        title: party.name,
        leading: <Avatar name={party.name} />,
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
