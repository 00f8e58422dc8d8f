import isEqual from 'fast-deep-equal/es6';
import {
  type DependencyList,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type Book,
  type PageQuery,
  type PageWatch,
  watchPages,
  type Work,
} from '../database';
import { ScreenVisibilityContext } from './screenVisibility';
import { useBook } from './useBook';
import { useServices } from './useServices';

export interface QueryResult<Data> {
  /** When `deps` change, the last result stays until the new one is read. */
  data?: Data;
  status: 'loading' | 'ready' | 'failed';
  retry(): void;
}

export interface PagesResult<Line> extends QueryResult<{
  lines: Line[];
  complete: boolean;
}> {
  more(): void;
}

type QueryState<Data> = Omit<QueryResult<Data>, 'retry'>;

type Subscribe<Data> = (
  book: Book,
  onData: (data: Data) => void,
  onError: (error: unknown) => void,
) => () => void;

/** Defers a refresh, so that the result of a save is drawn before the screens behind it are updated. */
function scheduleAfterFrame(refresh: () => void): void {
  requestAnimationFrame(() => setTimeout(refresh, 0));
}

/** Renders each result that differs from the last. A hidden screen holds its latest result until it comes into view. */
function useSubscription<Data>(
  subscribe: Subscribe<Data>,
  deps: DependencyList,
  initialData?: Data,
): QueryResult<Data> {
  const book = useBook();
  const { crashes } = useServices();
  const visibility = useContext(ScreenVisibilityContext);
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<QueryState<Data>>({
    data: initialData,
    status: initialData === undefined ? 'loading' : 'ready',
  });
  const renderedState = useRef(state);
  useEffect(
    () => {
      let latestState = renderedState.current;
      const renderLatest = (): void => {
        if (!visibility.getState()) return;
        if (isEqual(latestState, renderedState.current)) return;
        renderedState.current = latestState;
        setState(latestState);
      };
      const unsubscribeQuery = subscribe(
        book,
        data => {
          latestState = { data, status: 'ready' };
          renderLatest();
        },
        error => {
          crashes.report(error);
          latestState = { status: 'failed' };
          renderLatest();
        },
      );
      const unsubscribeVisibility = visibility.subscribe(renderLatest);
      return () => {
        unsubscribeQuery();
        unsubscribeVisibility();
      };
    },
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule checks `deps` where the query is written
    [book, crashes, visibility, attempt, ...deps],
  );
  return { ...state, retry: () => setAttempt(attempt + 1) };
}

/** A query's result, read again whenever what it depends on is written. `initialData` is shown until the first result. */
export function useBookQuery<Data>(
  query: Work<Data>,
  deps: DependencyList,
  initialData?: Data,
): QueryResult<Data> {
  return useSubscription(
    (book, onData, onError) =>
      book.watch(query, onData, onError, scheduleAfterFrame),
    deps,
    initialData,
  );
}

/** The same for a paged list, which `PagedList` shows. */
export function useBookPages<Line>(
  query: PageQuery<Line>,
  deps: DependencyList,
): PagesResult<Line> {
  const watch = useRef<PageWatch>(undefined);
  const result = useSubscription<{ lines: Line[]; complete: boolean }>(
    (book, onData, onError) => {
      watch.current = watchPages(
        book,
        query,
        (lines, complete) => onData({ lines, complete }),
        onError,
        scheduleAfterFrame,
      );
      return watch.current.stop;
    },
    deps,
  );
  return { ...result, more: useCallback(() => watch.current?.more(), []) };
}

/** A query's result as the screen opened, for a form to start from. */
export function useBookSnapshot<Data>(query: Work<Data>): QueryResult<Data> {
  return useSubscription((book, onData, onError) => {
    book.read(query).then(onData, onError);
    return () => undefined;
  }, []);
}
