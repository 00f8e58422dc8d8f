import { useMemo } from 'react';
import { useCloud } from '../../hooks/useCloud';
import { useCloudUser } from '../../hooks/useCloudUser';
import type { BackupContext } from '../../store/backup';

/** Undefined until somebody is signed in. */
export function useBackupContext(): BackupContext | undefined {
  const cloud = useCloud();
  const user = useCloudUser();
  return useMemo(() => cloud && user && { ...cloud, user }, [cloud, user]);
}
