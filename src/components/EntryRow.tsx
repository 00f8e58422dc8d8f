import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { EntryLine } from '../database';
import { i18n } from '../i18n';
import { useSyncStatus } from '../store/syncStatus';
import { ColumnRow, type ColumnRowProps } from './ColumnRow';
import { ListRow, type ListRowProps } from './ListRow';

type Marks = ColumnRowProps['marks'];
type EntryProps<RowProps> = Omit<RowProps, 'onPress'> & { line: EntryLine };

const SYNC_ICONS = { local: 'cellphone', conflict: 'cloud-alert' } as const;

/** Adds marks for photos and for what the cloud does not have to `ownMarks`, and opens Entry Detail on a press. */
function useEntryRowProps(
  { entry, photos, syncState }: EntryLine,
  ownMarks: Marks = [],
): Pick<ColumnRowProps, 'marks' | 'onPress'> {
  const { navigate } = useNavigation();
  // In a book that was never linked every entry is local, and saying so on each row is noise.
  const linked = useSyncStatus(({ link }) => Boolean(link));
  const marks = [...ownMarks];
  if (entry.recording)
    marks.push({ icon: 'repeat', label: i18n.t('repeats.mark') });
  if (entry.byHelper)
    marks.push({ icon: 'account-key-outline', label: i18n.t('helper.mark') });
  if (photos > 0)
    marks.push({
      icon: 'paperclip',
      label: i18n.t('common.photos', { count: photos }),
    });
  if (linked && syncState !== 'synced')
    marks.push({
      icon: SYNC_ICONS[syncState],
      label: i18n.t(`common.syncState.${syncState}`),
    });
  return {
    marks,
    onPress: () => navigate('EntryDetail', { entryId: entry.id }),
  };
}

/** An entry in a list with one amount column. */
export function EntryRow({
  line,
  ...row
}: EntryProps<ListRowProps>): ReactNode {
  return <ListRow {...row} {...useEntryRowProps(line, row.marks)} />;
}

/** An entry in a list with two amount columns. */
export function EntryColumnRow({
  line,
  ...row
}: EntryProps<ColumnRowProps>): ReactNode {
  return <ColumnRow {...row} {...useEntryRowProps(line, row.marks)} />;
}
