import { useEffect } from 'react';
import { useBook } from '../../hooks/useBook';
import { useCloudUser } from '../../hooks/useCloudUser';
import { useServices } from '../../hooks/useServices';
import { useCloudStore } from '../../store/cloud/state';
import { inSyncTurn, startSyncing } from '../../store/sync';
import { mirrorBook, useSyncStatus } from '../../store/syncStatus';
import { finishUnlinking } from '../../sync/link';

export function useSyncRunner(): void {
  const services = useServices();
  const book = useBook();
  const user = useCloudUser();
  const accountKnown = useCloudStore(state => Boolean(state.account));

  useEffect(() => {
    const { report } = services.crashes;
    inSyncTurn(() => finishUnlinking(book)).catch(report);
    return mirrorBook(book, report);
  }, [services, book]);

  useEffect(() => {
    const { firebase } = services;
    if (firebase && user)
      return startSyncing({ ...services, firebase, book, user });
    if (accountKnown) useSyncStatus.setState({ mayAsk: true });
  }, [services, book, user, accountKnown]);
}
