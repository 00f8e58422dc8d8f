import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Band } from '../../components/Band';
import { List } from '../../components/List';
import {
  findNamesakeIds,
  type PartySummary,
} from '../../domain/ledger/partyList';
import {
  type ListChoice,
  selectParties,
} from '../../domain/search/partySearch';
import { useMoney } from '../../hooks/useMoney';
import { usePhoneticEncoder } from '../../hooks/usePhoneticEncoder';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/today';
import { searchKey } from '../../utils/text';
import { EmptyList } from './EmptyList';
import { PartyRow, type PartyRowContext } from './PartyRow';
import { SearchFooter } from './SearchFooter';

interface Props {
  parties: readonly PartySummary[];
  choice: ListChoice;
  /** Starts loading what a search across scripts needs. */
  isSearchInUse: boolean;
  header: ReactElement;
  onChange(changes: Partial<ListChoice>): void;
}

/** A party, or the title of a band. */
type Item = PartySummary | string;

const getItemKey = (item: Item): string =>
  typeof item === 'string' ? item : item.id;

export function usePartyRowContext(): PartyRowContext {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useMoney();
  const today = useToday();
  return useMemo(
    () => ({
      t,
      today,
      money,
      openLedger(partyId) {
        Keyboard.dismiss();
        navigation.navigate('PartyLedger', { partyId });
      },
      addEntry(partyId) {
        Keyboard.dismiss();
        navigation.navigate('EntryForm', { kind: 'credit', partyId });
      },
    }),
    [t, today, money, navigation],
  );
}

export function HomeList({
  parties,
  choice,
  isSearchInUse,
  header,
  onChange,
}: Props): ReactNode {
  const context = usePartyRowContext();
  const { t, today } = context;
  const encode = usePhoneticEncoder(parties, isSearchInUse);
  const namesakeIds = useMemo(() => findNamesakeIds(parties), [parties]);

  const lists = useMemo(
    () => selectParties(parties, choice, today, encode),
    [parties, choice, today, encode],
  );
  const items = useMemo((): Item[] => {
    const otherType = lists.ofOtherType[0]?.type;
    return [
      ...(choice.filter === 'all' ? [] : [t(`home.filters.${choice.filter}`)]),
      ...(lists.isApproximate ? [t('home.similarNames')] : []),
      ...lists.ofType,
      ...(otherType ? [t(`common.parties.${otherType}`)] : []),
      ...lists.ofOtherType,
    ];
  }, [lists, choice.filter, t]);
  const hasParties = items.some(item => typeof item !== 'string');

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      typeof item === 'string' ? (
        <Band title={item} />
      ) : (
        <PartyRow
          party={item}
          hasNamesake={namesakeIds.has(item.id)}
          context={context}
        />
      ),
    [namesakeIds, context],
  );

  const renderFooter = (): ReactElement | undefined => {
    // Until `encode` is ready, a name in another script may still turn up, so nothing is offered to add.
    if (searchKey(choice.search))
      return (
        encode && (
          <SearchFooter
            parties={parties}
            choice={choice}
            matches={lists.ofType.concat(lists.ofOtherType)}
            onChange={onChange}
          />
        )
      );
    if (hasParties) return undefined;
    return <EmptyList parties={parties} choice={choice} onChange={onChange} />;
  };

  return (
    <List
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
    />
  );
}
