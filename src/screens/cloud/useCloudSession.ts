import { useEffect } from 'react';
import { useCloud } from '../../hooks/useCloud';
import { useCloudUser } from '../../hooks/useCloudUser';
import { useServices } from '../../hooks/useServices';
import { loadAccount } from '../../store/cloud/state';
import { keepAccountCurrent } from '../../store/cloud/upkeep';

export function useCloudSession(): void {
  const services = useServices();
  const cloud = useCloud();
  const user = useCloudUser();
  useEffect(() => {
    if (cloud) loadAccount(cloud.book).catch(cloud.crashes.report);
  }, [cloud]);
  useEffect(
    () => cloud && user && keepAccountCurrent(cloud, services),
    [cloud, user, services],
  );
}
