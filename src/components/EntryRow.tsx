import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryLine } from '../database';
import { useSyncStatus } from '../store/syncStatus';
import type { IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'marks' | 'onPress'> {
  line: EntryLine;
}

const SYNC_ICONS = { local: 'cellphone', conflict: 'cloud-alert' } as const;

/** An entry in any list. It marks photos and what the cloud does not have, and opens Entry Detail. */
export function EntryRow({
  line: { entry, photos, syncState },
  ...row
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  // In a book that was never linked every entry is local, and saying so on each row is noise.
  const linked = useSyncStatus(({ link }) => Boolean(link));
  const marks: { icon: IconName; label: string }[] = [];
  if (photos > 0)
    marks.push({
      icon: 'paperclip',
      label: t('common.photos', { count: photos }),
    });
  if (linked && syncState !== 'synced')
    marks.push({
      icon: SYNC_ICONS[syncState],
      label: t(`common.syncState.${syncState}`),
    });
  return (
    <ListRow
      {...row}
      marks={marks}
      onPress={() => navigate('EntryDetail', { entryId: entry.id })}
    />
  );
}
