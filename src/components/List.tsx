import isEqual from 'fast-deep-equal/es6';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { sizes } from '../constants/layout';
import type { PagesResult } from '../hooks/useBookQuery';
import { Spinner } from './Spinner';
import { QueryState } from './QueryState';

interface LineProps<Line> {
  line: Line;
  previous: Line | undefined;
  /** `previous` lets a row that starts a day put a Band above itself. While this keeps its identity, only changed lines render again. */
  renderLine(line: Line, previous: Line | undefined): ReactElement;
}

interface PagedProps<Line> extends Pick<LineProps<Line>, 'renderLine'> {
  pages: PagesResult<Line>;
  keyOf(line: Line): string;
  /** Scrolls away with the list. */
  header?: ReactElement;
  empty: ReactNode;
}

/** The usual height of the header, the strip and the bars around a list's rows. */
const SURROUNDING_HEIGHT = 300;

/** In viewports. Most lists are left without a scroll, so rows are rendered ahead only after the first. */
const INITIAL_WINDOW_SIZE = 1.2;
const SCROLLED_WINDOW_SIZE = 5;
const FRAME_MS = 16;

/** A virtualized list whose first screenful takes one commit. */
export function List<Item>(props: FlatListProps<Item>): ReactNode {
  const { height } = useWindowDimensions();
  const [windowSize, setWindowSize] = useState(INITIAL_WINDOW_SIZE);
  return (
    <FlatList
      initialNumToRender={Math.max(
        1,
        Math.ceil((height - SURROUNDING_HEIGHT) / sizes.row),
      )}
      windowSize={windowSize}
      onScroll={() => setWindowSize(SCROLLED_WINDOW_SIZE)}
      updateCellsBatchingPeriod={FRAME_MS}
      // Android's clipping detaches a focused field that scrolls out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      {...props}
    />
  );
}

const MemoizedLine = memo(function MemoizedLine({
  line,
  previous,
  renderLine,
}: LineProps<unknown>): ReactNode {
  return renderLine(line, previous);
}, isEqual);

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
      renderItem={({ item, index }) => (
        <MemoizedLine
          line={item}
          previous={lines?.[index - 1]}
          renderLine={renderLine}
        />
      )}
      onEndReached={pages.more}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListFooterComponent={lines ? <>{end}</> : <QueryState query={pages} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
