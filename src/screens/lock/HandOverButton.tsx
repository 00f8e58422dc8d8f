import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useLock } from '../../hooks/useLock';
import { useTranslation } from '../../hooks/useTranslation';

/** Lock now, for the header of a phone that the owner shares with a helper. */
export function HandOverButton(): ReactNode {
  const { t } = useTranslation();
  const { hasHelperPin, lockNow } = useLock();
  if (!hasHelperPin) return null;
  return (
    <IconButton
      icon="lock-outline"
      label={t('lock.lockNow')}
      onPress={lockNow}
    />
  );
}
