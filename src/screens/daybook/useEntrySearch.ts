import isEqual from 'fast-deep-equal/es6';
import { useMemo, useState } from 'react';
import { listParties } from '../../database';
import {
  type EntrySearch,
  parseEntrySearch,
} from '../../domain/search/entrySearch';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAmountFormat } from '../../hooks/useMoney';
import { usePhoneticEncoder } from '../../hooks/usePhoneticEncoder';
import { useTranslation } from '../../hooks/useTranslation';
import { createRowLabels } from '../../i18n/rowLabels';

const SEARCH_DELAY_MS = 200;

/** Parses `text` against the book's parties, accounts and categories. Returns undefined if it has nothing to look for. */
export function useEntrySearch(text: string): EntrySearch | undefined {
  const { t } = useTranslation();
  const format = useAmountFormat();
  const catalog = useCatalog();
  const parties = useBookQuery(tx => listParties(tx), []).data;
  const encode = usePhoneticEncoder(parties, text !== '');
  const labels = useMemo(() => createRowLabels(t, catalog), [t, catalog]);
  return useMemo(
    () =>
      parseEntrySearch(text, {
        format,
        parties: parties ?? [],
        labels,
        encode,
      }),
    [text, format, parties, labels, encode],
  );
}

/** Like `useEntrySearch`, but a change to the parties keeps the result's identity unless it changes which of them match. */
export function useStableEntrySearch(text: string): EntrySearch | undefined {
  const search = useEntrySearch(text);
  const [stableSearch, setStableSearch] = useState(search);
  if (!isEqual(search, stableSearch)) setStableSearch(search);
  return stableSearch;
}

/** Returns `typed` once typing has paused, so that no keystroke waits for a search of the entries. */
export function useSettledText(typed: string): string {
  return useDebouncedValue(typed, SEARCH_DELAY_MS);
}
