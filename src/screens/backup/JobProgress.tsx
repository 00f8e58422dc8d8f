import type { ReactNode } from 'react';
import { Progress } from '../../components/Progress';
import { useTranslation } from '../../hooks/useTranslation';
import { useBackups } from '../../store/backupState';
import { useSyncStatus } from '../../store/syncStatus';

export function JobProgress(): ReactNode {
  const { t } = useTranslation();
  const stage = useBackups(state => state.stage);
  const synced = useSyncStatus(
    ({ progress }) => progress && progress.done / progress.total,
  );
  if (!stage) return null;
  const isSyncing = stage.name === 'sending' || stage.name === 'receiving';
  const fraction = isSyncing ? synced : stage.fraction;
  return (
    <Progress label={t(`backup.stages.${stage.name}`)} fraction={fraction} />
  );
}
