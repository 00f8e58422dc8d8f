import { useEffect } from 'react';
import { useCloud } from '../../hooks/useCloud';
import { useServices } from '../../hooks/useServices';
import { keepBackingUp } from '../../store/backup';
import { keepSettlingDeletions } from '../../store/backupAccount';
import { useBackupContext } from './useBackupContext';

/** It also finishes a restore, or the deletion of an account, that was cut short. */
export function useDailyBackup(): void {
  const { files, media, network } = useServices();
  const cloud = useCloud();
  const context = useBackupContext();
  useEffect(() => context && keepBackingUp(context), [context]);
  useEffect(
    () => cloud && keepSettlingDeletions({ ...cloud, files, media }, network),
    [cloud, files, media, network],
  );
}
