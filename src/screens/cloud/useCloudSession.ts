import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloud } from '../../hooks/useCloud';
import { useCloudUser } from '../../hooks/useCloudUser';
import { useServices } from '../../hooks/useServices';
import {
  loadAccount,
  openPurchaseIn,
  useCloudStore,
} from '../../store/cloud/state';
import { keepAccountCurrent } from '../../store/cloud/upkeep';
import { showToast } from '../../store/toast';

export function useCloudSession(): void {
  const { t } = useTranslation();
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
  // A pending or interrupted purchase can complete on any screen.
  useEffect(
    () =>
      useCloudStore.subscribe((state, before) => {
        if (
          before.tier === 'free' &&
          state.tier !== 'free' &&
          openPurchaseIn(before)
        )
          showToast({ message: t('plans.outcomes.bought') });
      }),
    [t],
  );
}
