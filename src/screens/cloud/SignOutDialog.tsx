import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { queueLength } from '../../database';
import { useBookQuery } from '../../hooks/useBookQuery';
import { usePlan } from '../../hooks/usePlan';
import { useTranslation } from '../../hooks/useTranslation';
import { useSyncStatus } from '../../store/syncStatus';

interface Props {
  onConfirm(): void;
  onClose(): void;
}

export function SignOutDialog({ onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const tier = usePlan();
  const photoCount = useSyncStatus(sync => sync.photosWaiting);
  const { data: count = 0, status } = useBookQuery(
    async tx =>
      (await queueLength(tx, 'unsent')) + (await queueLength(tx, 'refused')),
    [],
  );
  if (status === 'loading') return null;
  return (
    <ConfirmDialog
      title={t('cloud.signOutQuestion')}
      message={t('cloud.signOutKeepsBook')}
      confirmLabel={t('cloud.signOut')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {tier !== 'free' && <Text>{t('cloud.signOutDropsPremium')}</Text>}
      <Notice
        kind="warning"
        message={count > 0 && t('cloud.unsent', { count })}
      />
      <Notice
        kind="warning"
        message={
          photoCount > 0 && t('cloud.unsentPhotos', { count: photoCount })
        }
      />
    </ConfirmDialog>
  );
}
