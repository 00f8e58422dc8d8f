import { useMemo } from 'react';
import { useCloud } from '../../hooks/useCloud';
import { useCloudUser } from '../../hooks/useCloudUser';
import type { AccountContext } from '../../store/context';

/** Undefined until somebody is signed in. */
export function useBackupContext(): AccountContext | undefined {
  const cloud = useCloud();
  const user = useCloudUser();
  return useMemo(() => cloud && user && { ...cloud, user }, [cloud, user]);
}
