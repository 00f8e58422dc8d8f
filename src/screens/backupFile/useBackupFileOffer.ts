import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import type { HomeNotice } from '../../components/Banner';
import { defineDeviceSetting } from '../../database/deviceStore';
import { dayAt, daysBetween } from '../../domain/calendar/days';
import { useBusiness } from '../../hooks/useBook';
import { useCloudUser } from '../../hooks/useCloudUser';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/today';

/** Home offers to make a file once a book with no cloud account has gone this long without one. */
const BACKUP_FILE_OFFER_DAYS = 30;

export const lastBackupFileAtMs = defineDeviceSetting(
  'backupFile/lastAtMs',
  () => z.number(),
);

/** Offers a backup file on Home when the book has no cloud account and no recent file. Once dismissed, it waits as long again. */
export function useBackupFileOffer(): HomeNotice | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { createdAt } = useBusiness();
  const user = useCloudUser();
  const today = useToday();
  const lastFile = useDeviceSetting(lastBackupFileAtMs);
  const sinceDay = dayAt(lastFile.value ?? createdAt);
  const periodCount = Math.floor(
    daysBetween(sinceDay, today) / BACKUP_FILE_OFFER_DAYS,
  );
  if (user || !lastFile.isLoaded || periodCount < 1) return undefined;
  return {
    icon: 'folder-zip-outline',
    message: t('backupFile.offer'),
    actionLabel: t('backupFile.offerAction'),
    onPress: () => navigate('BackupFile'),
    dismissal: { topic: 'backupFile', version: `${sinceDay} ${periodCount}` },
  };
}
