import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { Avatar, IconDisc } from '../../components/Avatar';
import { Band } from '../../components/Band';
import { EmptyState } from '../../components/EmptyState';
import { RowButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import {
  findNamesakeIds,
  type PartySummary,
} from '../../domain/ledger/partyList';
import { getNameKeys } from '../../domain/search/partyKeys';
import {
  DEFAULT_LIST_CHOICE,
  selectParties,
} from '../../domain/search/partySearch';
import { usePhoneticEncoder } from '../../hooks/usePhoneticEncoder';
import { useTranslation } from '../../hooks/useTranslation';
import { searchKey, tidyLine } from '../../utils/text';
import { usePartyRowContext } from '../home/HomeList';
import { PartyRow } from '../home/PartyRow';

interface Props {
  customers: readonly PartySummary[];
  search: string;
}

/** A balance shows only for a customer who was searched for, so that the list does not add up to the shop's total. */
export function CustomerList({ customers, search }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const context = usePartyRowContext();
  const typedKey = searchKey(search);
  const encode = usePhoneticEncoder(customers, typedKey !== '');
  const namesakeIds = useMemo(() => findNamesakeIds(customers), [customers]);
  const { ofType: matches, isApproximate } = useMemo(
    () =>
      selectParties(
        customers,
        { ...DEFAULT_LIST_CHOICE, search },
        context.today,
        encode,
      ),
    [customers, search, context.today, encode],
  );

  const renderFooter = (): ReactNode => {
    if (!typedKey)
      return (
        matches.length === 0 && (
          <EmptyState
            icon="account-plus-outline"
            title={t('helper.noCustomers')}
            help={t('helper.noCustomersHelp')}
          />
        )
      );
    if (!encode || matches.some(party => getNameKeys(party).name === typedKey))
      return null;
    const name = tidyLine(search);
    return (
      <ListRow
        leading={<IconDisc icon="account-plus-outline" />}
        title={t('home.addNamed', { name })}
        trailingIcon="chevron-right"
        onPress={() =>
          navigate('PartyForm', { type: 'customer', nameOrPhone: name })
        }
      />
    );
  };

  return (
    <List
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item: party }) =>
        typedKey ? (
          <PartyRow
            party={party}
            hasNamesake={namesakeIds.has(party.id)}
            context={context}
          />
        ) : (
          <ListRow
            leading={<Avatar name={party.name} />}
            title={party.name}
            details={[namesakeIds.has(party.id) && party.phone]}
            onPress={() => context.openLedger(party.id)}
            trailing={
              <RowButton
                icon="plus"
                label={t('home.newEntry', { name: party.name })}
                onPress={() => context.addEntry(party.id)}
              />
            }
          />
        )
      }
      ListHeaderComponent={
        isApproximate ? <Band title={t('home.similarNames')} /> : undefined
      }
      ListFooterComponent={<>{renderFooter()}</>}
    />
  );
}
