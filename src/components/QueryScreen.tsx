import type { ReactNode } from 'react';
import type { QueryResult } from '../hooks/useBookQuery';
import { BlankScreen } from './BlankScreen';
import { QueryState } from './QueryState';
import { Screen } from './Screen';

interface Props {
  title: string;
  query: QueryResult<unknown>;
}

/** The whole screen while `query` has no data: it is loading, it failed, or what it looks for is gone. */
export function QueryScreen({ title, query }: Props): ReactNode {
  const screen = (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
  return query.status === 'loading' ? (
    <BlankScreen>{screen}</BlankScreen>
  ) : (
    screen
  );
}
