import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Band } from '../../components/Band';
import { ListRow } from '../../components/ListRow';
import { readQueue } from '../../database';
import { withPartyNames } from '../../database/editLog';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { useSyncStatus } from '../../store/syncStatus';
import { versionRow } from './versionWords';

interface Props {
  which: keyof typeof QUEUES;
  /** Shown under the rows, if there are any. */
  children?: ReactNode;
}

const QUEUES = {
  waiting: { name: 'unsent', limit: 5 },
  refused: { name: 'refused', limit: 30 },
} as const;

/** The first of the records that are not in the cloud. */
export function QueueRows({ which, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const catalog = useCatalog();
  const count = useSyncStatus(status => status[which]);
  const { name, limit } = QUEUES[which];
  const { data: versions = [] } = useBookQuery(
    async tx => withPartyNames(tx, await readQueue(tx, name, { limit })),
    [name, limit],
  );
  if (count === 0) return null;
  return (
    <>
      <Band title={t(`sync.${which}`)} aside={String(count)} />
      {versions.map(version => (
        <ListRow
          key={`${version.collection}/${version.record.id}`}
          {...versionRow(t, version, catalog)}
          onPress={
            version.collection === 'entries' && !version.record.deleted
              ? () => navigate('EntryDetail', { entryId: version.record.id })
              : undefined
          }
        />
      ))}
      {count > limit && (
        <ListRow title={t('sync.andMore', { more: count - limit })} />
      )}
      {children}
    </>
  );
}
