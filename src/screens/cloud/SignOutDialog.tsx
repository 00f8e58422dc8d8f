import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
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
    <Dialog
      title={t('cloud.signOutQuestion')}
      message={t('cloud.signOutKeepsBook')}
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
      <ButtonRow>
        <Button look="outline" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('cloud.signOut')} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
