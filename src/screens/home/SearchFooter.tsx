import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconDisc } from '../../components/Avatar';
import { Band } from '../../components/Band';
import { ListRow } from '../../components/ListRow';
import type { PartySummary } from '../../domain/ledger/partyList';
import { getNameKeys } from '../../domain/search/partyKeys';
import { useTranslation } from '../../hooks/useTranslation';
import { searchKey, tidyLine } from '../../utils/text';
import { useSettledText } from '../daybook/useEntrySearch';
import { EmptyList, type EmptyListProps } from './EmptyList';
import { FoundEntries } from './FoundEntries';

interface Props extends EmptyListProps {
  /** The parties that the search found, of both types. */
  matches: readonly PartySummary[];
}

const MIN_ENTRY_SEARCH_LENGTH = 2;

/** Follows the parties that a search found: an offer to add the typed name, and the matching entries once typing pauses. */
export function SearchFooter({ matches, ...list }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { type, search, filter } = list.choice;
  const settledSearch = useSettledText(search);
  const isFocused = useIsFocused();
  const hasMatches = matches.length > 0;
  if (filter !== 'all') return !hasMatches && <EmptyList {...list} />;

  const name = tidyLine(search);
  const key = searchKey(name);
  const isKnown = matches.some(
    party => party.type === type && getNameKeys(party).name === key,
  );
  return (
    <>
      {!hasMatches && <Band title={t('home.noSuchName')} />}
      {!isKnown && (
        <ListRow
          leading={<IconDisc icon="account-plus-outline" />}
          title={t('home.addNamed', { name })}
          trailingIcon="chevron-right"
          onPress={() => navigate('PartyForm', { type, nameOrPhone: name })}
        />
      )}
      {isFocused &&
        settledSearch === search &&
        key.length >= MIN_ENTRY_SEARCH_LENGTH && <FoundEntries text={search} />}
    </>
  );
}
