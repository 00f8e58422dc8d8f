import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { PartyTypeSegments } from '../../components/PartyTypeSegments';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Strip } from '../../components/Strip';
import { listParties } from '../../database';
import type { PartySummary } from '../../domain/ledger/partyList';
import {
  DEFAULT_LIST_CHOICE,
  type ListChoice,
} from '../../domain/search/partySearch';
import { useBusiness } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { useResumeDraft } from '../entry/useResumeDraft';
import { HandOverButton } from '../lock/HandOverButton';
import { SyncButton } from '../sync/SyncButton';
import { HomeBar } from './HomeBar';
import { HomeList } from './HomeList';
import { useHomeBanner } from './useHomeBanner';
import { HomeSummary } from './HomeSummary';
import { SortButton } from './SortButton';
import { useReturnAfterSave } from '../../hooks/useReturnAfterSave';

interface LoadedProps {
  parties: readonly PartySummary[];
  banner: ReactNode;
}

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

function LoadedHome({ parties, banner }: LoadedProps): ReactNode {
  const { t } = useTranslation();
  const { name: businessName } = useBusiness();
  const [choice, setChoice] = useState(DEFAULT_LIST_CHOICE);
  const [wasSearchFocused, setWasSearchFocused] = useState(false);
  const [searchResetCount, setSearchResetCount] = useState(0);
  const changeChoice = (changes: Partial<ListChoice>): void =>
    setChoice({ ...choice, ...changes });

  useReturnAfterSave(isDirect => {
    if (choice.search === '') return;
    changeChoice({ search: '' });
    if (isDirect) setSearchResetCount(searchResetCount + 1);
  });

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
      {choice.search === '' && banner}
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

/** Reads the parties and the notices together, so that no banner moves the rows after they show. */
export function HomeScreen(): ReactNode {
  const { name: businessName } = useBusiness();
  const query = useBookQuery(tx => listParties(tx), []);
  const banner = useHomeBanner();
  useResumeDraft();
  if (query.data) return <LoadedHome parties={query.data} banner={banner} />;
  return <QueryScreen title={businessName} query={query} />;
}
