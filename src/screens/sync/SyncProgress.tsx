import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Progress } from '../../components/Progress';
import { useSyncStatus } from '../../store/syncStatus';

interface Props {
  /** Shows a bar even before the length of the work is known. */
  always?: boolean;
}

export function SyncProgress({ always }: Props): ReactNode {
  const { t } = useTranslation();
  const progress = useSyncStatus(status => status.progress);
  if (!progress)
    return always && <Progress label={t('sync.progress.checking')} />;
  const { direction, done, total } = progress;
  const fraction = done / total;
  const percent = Math.floor(fraction * 100);
  return (
    <Progress
      label={t(`sync.progress.${direction}`, { done, total, percent })}
      fraction={fraction}
    />
  );
}
