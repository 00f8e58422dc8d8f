import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { PartyTypeSegments } from '../../components/PartyTypeSegments';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Strip } from '../../components/Strip';
import { listParties } from '../../database';
import {
  DEFAULT_LIST_CHOICE,
  type ListChoice,
} from '../../domain/search/partySearch';
import { useBusiness } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useResumeDraft } from '../entry/useResumeDraft';
import { HandOverButton } from '../lock/HandOverButton';
import { SyncButton } from '../sync/SyncButton';
import { HomeBar } from './HomeBar';
import { HomeList } from './HomeList';
import { HomeNoticeSlot } from './HomeNoticeSlot';
import { HomeSummary } from './HomeSummary';
import { SortButton } from './SortButton';
import { useReturnAfterSave } from '../../hooks/useReturnAfterSave';

function AllEntriesButton(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <IconButton
      icon="format-list-text"
      label={t('daybook.title')}
      onPress={() => navigate('AllEntries')}
    />
  );
}

// A constant element is not rendered again on each keystroke.
const actions = (
  <>
    <AllEntriesButton />
    <SyncButton />
    <HandOverButton />
  </>
);

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { name: businessName } = useBusiness();
  const query = useBookQuery(tx => listParties(tx), []);
  const [choice, setChoice] = useState(DEFAULT_LIST_CHOICE);
  const [wasSearchFocused, setWasSearchFocused] = useState(false);
  const [searchResetCount, setSearchResetCount] = useState(0);
  const changeChoice = (changes: Partial<ListChoice>): void =>
    setChoice({ ...choice, ...changes });

  useResumeDraft();
  useReturnAfterSave(isDirect => {
    if (choice.search === '') return;
    changeChoice({ search: '' });
    if (isDirect) setSearchResetCount(searchResetCount + 1);
  });

  const parties = query.data;
  if (!parties)
    return (
      <Screen title={businessName}>
        <QueryState query={query} />
      </Screen>
    );

  const header = (
    <>
      <Strip>
        <PartyTypeSegments
          value={choice.type}
          onChange={type => changeChoice({ type })}
        />
        <HomeSummary parties={parties} type={choice.type} />
        <SearchField
          // Remounted with `autoFocus`, which waits for the native view to be attached. `focus()` does not.
          key={searchResetCount}
          autoFocus={searchResetCount > 0}
          label={t('home.search')}
          value={choice.search}
          onChange={search => changeChoice({ search })}
          onFocus={() => setWasSearchFocused(true)}
        >
          <SortButton
            sort={choice.sort}
            filter={choice.filter}
            onChange={changeChoice}
          />
        </SearchField>
      </Strip>
      <HomeNoticeSlot hidden={choice.search !== ''} />
    </>
  );
  return (
    <Screen
      title={businessName}
      actions={actions}
      bar={<HomeBar parties={parties} type={choice.type} />}
    >
      <HomeList
        parties={parties}
        choice={choice}
        isSearchInUse={wasSearchFocused || choice.search !== ''}
        header={header}
        onChange={changeChoice}
      />
    </Screen>
  );
}
