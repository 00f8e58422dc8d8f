import type { ReactNode } from 'react';
import type { QueryResult } from '../hooks/useBookQuery';
import { useTranslation } from '../hooks/useTranslation';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

interface Props {
  query: QueryResult<unknown>;
}

/** Stands in for a query's data while it loads, if it fails, or if what it looks for is gone. With data it shows nothing. */
export function QueryState({ query }: Props): ReactNode {
  const { t } = useTranslation();
  if (query.status === 'loading') return <Spinner />;
  if (query.status === 'failed')
    return (
      <Notice
        inset
        kind="error"
        message={t('common.readFailed')}
        action={{ label: t('common.retry'), onPress: query.retry }}
      />
    );
  return (
    query.data === undefined && (
      <EmptyState icon="delete-outline" title={t('problems.notFound')} />
    )
  );
}
