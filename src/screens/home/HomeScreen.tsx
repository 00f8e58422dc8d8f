import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { PartyTypeSegments } from '../../components/PartyTypeSegments';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Strip, StripFigure } from '../../components/Strip';
import { TotalBar } from '../../components/TotalBar';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { listParties } from '../../database';
import {
  chosenParties,
  type ListChoice,
  type PartySummary,
} from '../../domain/ledger/partyList';
import { netOwedMinor, outstanding } from '../../domain/ledger/postings';
import { tidyLine } from '../../utils/text';
import { useBusiness } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../store/today';
import { CloudNotice } from '../cloud/CloudNotice';
import { useResumeDraft } from '../entry/useResumeDraft';
import { SyncButton } from '../sync/SyncButton';
import { FollowUpChip } from './FollowUpChip';
import { PartyRow } from './PartyRow';
import { SortButton } from './SortButton';

const renderParty = ({ item }: { item: PartySummary }): ReactElement => (
  <PartyRow party={item} />
);
const keyOf = ({ id }: PartySummary): string => id;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const { name: businessName } = useBusiness();
  const today = useToday();
  const keyboardShown = useKeyboardShown();
  const [choice, setChoice] = useState<ListChoice>({
    type: 'customer',
    search: '',
    filter: 'all',
    sort: 'recent',
  });
  const query = useBookQuery(tx => listParties(tx), []);
  const parties = query.data;
  const shown = useMemo(
    () => chosenParties(parties ?? [], choice, today),
    [parties, choice, today],
  );
  useResumeDraft();
  if (!parties)
    return (
      <Screen title={businessName}>
        <QueryState query={query} />
      </Screen>
    );

  const { type } = choice;
  const typed = tidyLine(choice.search);
  const totals = outstanding(parties, type);
  const { owedMinor, advancesMinor } = totals;
  const change = (changes: Partial<ListChoice>): void =>
    setChoice({ ...choice, ...changes });

  const empty = (): ReactElement => {
    if (typed && choice.filter === 'all') {
      return (
        <EmptyState
          icon="account-search-outline"
          title={t('common.noMatch')}
          action={{
            label: t('home.addNamed', { name: typed }),
            onPress: () => navigate('PartyForm', { type, nameOrPhone: typed }),
          }}
        />
      );
    }
    if (!parties.some(party => party.type === type))
      return (
        <EmptyState
          icon="notebook-outline"
          title={t(`home.${type}.first`)}
          help={t(`home.${type}.firstHelp`)}
        />
      );
    const filter = choice.filter === 'all' ? 'archived' : 'all';
    return (
      <EmptyState
        icon="filter-outline"
        title={t('home.nobody')}
        action={{
          label: t(`home.showInstead.${filter}`),
          onPress: () => change({ filter }),
        }}
      />
    );
  };

  const owed = {
    label: t(`common.standingTitle.${type}`),
    value: money(owedMinor),
  };
  const advances = {
    label: t(`home.${type}.advances`),
    value: money(advancesMinor),
  };
  return (
    <Screen
      title={businessName}
      actions={
        <>
          <IconButton
            icon="timer-sand"
            label={t('dues.ageing')}
            onPress={() => navigate('Ageing', { type })}
          />
          <SyncButton />
        </>
      }
      bar={
        advancesMinor > 0 &&
        !keyboardShown && (
          <TotalBar
            label={advances.label}
            figure={advances.value}
            details={[
              owed,
              advances,
              { label: t('home.net'), value: money(netOwedMinor(totals)) },
            ]}
          />
        )
      }
    >
      <List
        data={shown}
        keyExtractor={keyOf}
        renderItem={renderParty}
        contentContainerStyle={styles.clearOfButton}
        ListEmptyComponent={shown.length === 0 ? empty() : undefined}
        ListHeaderComponent={
          <>
            <Strip>
              <PartyTypeSegments
                value={type}
                onChange={each => change({ type: each })}
              />
              <StripFigure label={owed.label} figure={owed.value}>
                <FollowUpChip parties={parties} type={type} />
              </StripFigure>
              <SearchField
                label={t('common.party.search')}
                value={choice.search}
                onChange={search => change({ search })}
              >
                <SortButton
                  sort={choice.sort}
                  filter={choice.filter}
                  onChange={change}
                />
              </SearchField>
            </Strip>
            {!typed && <CloudNotice />}
          </>
        }
      />
      {!keyboardShown && (
        <Button
          look="accent"
          icon="account-plus"
          label={t(`party.${type}.add`)}
          onPress={() => navigate('PartyForm', { type })}
          style={styles.add}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  clearOfButton: { paddingBottom: sizes.button + spacing.large },
  add: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.medium,
    maxWidth: '90%',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
});
