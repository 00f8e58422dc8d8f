import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Strip } from '../../components/Strip';
import type { DaybookListing } from '../../database';
import { useTranslation } from '../../hooks/useTranslation';
import { DaybookList } from './DaybookList';
import { useEntrySearch, useSettledText } from './useEntrySearch';

interface Props extends Omit<DaybookListing, 'search' | 'oldestFirst'> {
  title: string;
  renderActions?(searchText: string): ReactNode;
  initialText?: string;
  /** Focuses the search, and lists nothing until something is typed. */
  isSearchOnly?: boolean;
  /** Offered when the list is empty. */
  widen?: { label: string; onPress(): void };
  /** Rows of the Strip, under the search. */
  children?: ReactNode;
}

/** A searchable list of entries: the body of All entries, and of the searches of a ledger and the cashbook. */
export function DaybookScreen({
  title,
  renderActions,
  initialText = '',
  isSearchOnly,
  widen,
  children,
  period,
  filter,
  partyId,
  scope,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialText);
  const text = useSettledText(typed);
  const search = useEntrySearch(text);
  const listing = useMemo(
    () => ({ period, filter, partyId, scope, search }),
    [period, filter, partyId, scope, search],
  );

  const empty = search ? (
    <EmptyState
      icon="magnify"
      title={t('common.noMatch')}
      help={t('daybook.noMatchHelp')}
      action={widen}
    />
  ) : (
    <EmptyState
      icon="format-list-text"
      title={t('daybook.empty')}
      help={t('daybook.emptyHelp')}
      action={widen}
    />
  );
  return (
    <Screen title={title} actions={renderActions?.(typed)}>
      <Strip padTop>
        <SearchField
          autoFocus={isSearchOnly}
          label={t('daybook.search')}
          value={typed}
          onChange={setTyped}
        />
        {children}
      </Strip>
      {isSearchOnly && !search ? (
        <ScrollView>
          <EmptyState
            icon="magnify"
            title={t('daybook.start')}
            help={t('daybook.startHelp')}
          />
        </ScrollView>
      ) : (
        <DaybookList
          // Each search starts from a blank list, so that the last one's rows never pass for its answer.
          key={JSON.stringify([text, period, filter, scope])}
          listing={listing}
          empty={empty}
        />
      )}
    </Screen>
  );
}
