import { useEffect, useState } from 'react';
import type { DeviceSetting, DeviceStore } from '../database/deviceStore';
import { getDeviceStore } from '../store/device';
import { showToast } from '../store/toast';
import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

export function useDeviceStore(): DeviceStore {
  return getDeviceStore(useServices());
}

interface LiveSetting<Value> {
  value?: Value;
  isLoaded: boolean;
  /** Never rejects: a failure is shown as a toast. */
  save(value: Value | undefined): Promise<void>;
}

/** Observes `setting`, which must keep its identity between renders. */
export function useDeviceSetting<Value>(
  setting: DeviceSetting<Value>,
): LiveSetting<Value> {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const deviceStore = useDeviceStore();
  const [loaded, setLoaded] = useState<{ value?: Value }>();

  useEffect(() => {
    const loadValue = (): void => {
      deviceStore
        .get(setting)
        .catch(error => void crashes.report(error))
        .then(value => setLoaded({ value }));
    };
    loadValue();
    return deviceStore.subscribe(setting, loadValue);
  }, [deviceStore, setting, crashes]);

  return {
    value: loaded?.value,
    isLoaded: Boolean(loaded),
    save: value =>
      deviceStore.set(setting, value).catch(error => {
        crashes.report(error);
        showToast({ message: t('common.saveFailed') });
      }),
  };
}
