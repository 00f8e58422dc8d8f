import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { PagesResult } from '../hooks/useBookQuery';
import { Spinner } from './Progress';
import { QueryState } from './QueryState';

interface PagedProps<Line> {
  pages: PagesResult<Line>;
  keyOf(line: Line): string;
  /** `previous` lets a row that starts a day put a Band above itself. */
  renderLine(line: Line, previous: Line | undefined): ReactElement;
  /** Scrolls away with the list. */
  header?: ReactElement;
  empty: ReactNode;
}

// A new row at the top should come into view, not push the list past it.
const fromTheTop = { disabled: true };

// The default of 2 rows per layout pass takes five passes to fill a screen.
const overrideProps = { initialDrawBatchSize: 8 };

/** A virtualised list. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={fromTheTop}
      overrideProps={overrideProps}
      {...props}
    />
  );
}

/** A list that reads on as it is scrolled. */
export function PagedList<Line>({
  pages,
  keyOf,
  renderLine,
  header,
  empty,
}: PagedProps<Line>): ReactNode {
  const lines = pages.data?.lines;
  const end = pages.data?.complete ? lines?.length === 0 && empty : <Spinner />;
  return (
    <List
      data={lines}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderLine(item, lines?.[index - 1])}
      onEndReached={pages.more}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={header}
      ListFooterComponent={lines ? <>{end}</> : <QueryState query={pages} />}
    />
  );
}
