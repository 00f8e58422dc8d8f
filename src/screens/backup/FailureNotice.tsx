import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useTranslation } from '../../hooks/useTranslation';
import type { BackupFailure } from '../../store/backupState';

interface Props {
  failure: BackupFailure | undefined;
  onRetry?: () => void;
  inset?: boolean;
}

export function FailureNotice({ failure, onRetry, inset }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      kind="error"
      inset={inset}
      message={failure && t(`backup.failures.${failure}`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
