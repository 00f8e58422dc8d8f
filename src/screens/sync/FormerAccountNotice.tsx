import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useTranslation } from '../../hooks/useTranslation';
import { useSyncStatus } from '../../store/syncStatus';

/** Warns that the book is about to leave another account. */
export function FormerAccountNotice(): ReactNode {
  const { t } = useTranslation();
  const email = useSyncStatus(
    ({ link, uid }) => link?.uid !== uid && link?.email,
  );
  return (
    <Notice
      inset
      kind="warning"
      message={email && t('sync.link.wasLinked', { email })}
    />
  );
}
