import type { ReactNode } from 'react';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  missingCount: number;
  message: string;
  continueLabel: string;
  onRetry(): void;
  onContinue(): void;
  onClose(): void;
}

/** Asks before a step that loses the photos which could not be downloaded. */
export function MissingPhotosDialog({
  missingCount,
  message,
  continueLabel,
  onRetry,
  onContinue,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('backup.deleteAccount.photosMissing', { count: missingCount })}
      message={message}
      onClose={onClose}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button look="out" label={continueLabel} onPress={onContinue} />
      <Button look="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
