import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  type DaybookListing,
  type DaybookTotals,
  entriesByMonth,
  sumDaybook,
} from '../../database';
import { useBook } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';

/** Returns the totals of `listing`, which must be memoised. They are read only while the screen is in view. */
export function useDaybookTotals(
  listing: DaybookListing,
): DaybookTotals | undefined {
  const book = useBook();
  const { crashes } = useServices();
  const [totals, setTotals] = useState<DaybookTotals>();
  useFocusEffect(
    useCallback(() => {
      let controller = new AbortController();
      const handleError = (error: unknown): void => {
        setTotals(undefined);
        crashes.report(error);
      };
      const sumAgain = (): void => {
        controller.abort();
        controller = new AbortController();
        sumDaybook(book, listing, controller.signal).then(
          result => result && setTotals(result),
          handleError,
        );
      };
      // Every change to an entry's figures touches what this query reads.
      const stopWatching = book.watch(entriesByMonth, sumAgain, handleError);
      return () => {
        stopWatching();
        controller.abort();
      };
    }, [book, crashes, listing]),
  );
  return totals;
}
