import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryLine } from '../database';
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
  const marks: { icon: IconName; label: string }[] = [];
  if (photos > 0)
    marks.push({
      icon: 'paperclip',
      label: t('common.photos', { count: photos }),
    });
  if (syncState !== 'synced')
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
