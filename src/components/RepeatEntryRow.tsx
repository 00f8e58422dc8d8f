import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Entry } from '../domain/records';
import { parseOccurrenceId } from '../domain/repeats/occurrences';
import { canRepeat } from '../domain/repeats/repeatDraft';
import { useTranslation } from '../hooks/useTranslation';
import { MenuRow } from './ListRow';

/** Opens the repeat that made `entry`, or offers to make one from it. */
export function RepeatEntryRow({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const repeatId = parseOccurrenceId(entry.id)?.repeatId;
  if (repeatId)
    return (
      <MenuRow
        icon="repeat"
        title={t('repeats.mark')}
        detail={t('repeats.detail.openDetail')}
        onPress={() => navigate('RepeatDetail', { repeatId })}
      />
    );
  return (
    canRepeat(entry) && (
      <MenuRow
        icon="repeat"
        title={t('repeats.repeatThis')}
        detail={t('repeats.repeatThisDetail')}
        onPress={() => navigate('RepeatForm', { entryId: entry.id })}
      />
    )
  );
}
