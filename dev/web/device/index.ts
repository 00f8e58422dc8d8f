import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getLocaleSeparators } from '../../../src/domain/money/separators';
import type { Services } from '../../../src/services';
import type { Contacts } from '../../../src/services/contacts';
import type { AppState, Network } from '../../../src/services/phoneState';
import {
  STORAGE_NAME,
  type KeyValueStorage,
} from '../../../src/services/storage';
import {
  failIfStorageIsFull,
  useDeviceActivity,
  useDeviceSettings,
} from './controls';
import { archives } from './archives';
import { documents } from './documents';
import { files, pdf, snapshots } from './files';
import { media } from './media';
import { notifications } from './notifications';
import { photos } from './photos';
import { appSwitcher, biometrics, secrets } from './privacy';
import { release } from './release';
import { links, sharing } from './sharing';

function createStorage(): KeyValueStorage {
  const storage = createAsyncStorage(STORAGE_NAME);
  return {
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    removeMany: keys => storage.removeMany(keys),
    async setMany(values) {
      failIfStorageIsFull();
      await storage.setMany(values);
    },
  };
}

const contacts: Contacts = {
  async pick() {
    const { contactsDenied, contact } = useDeviceSettings.getState();
    if (contactsDenied) return { status: 'denied' };
    return contact ? { status: 'picked', contact } : { status: 'cancelled' };
  },
};

const network: Network = {
  isOnline: () => navigator.onLine,
  onChange(listener) {
    const listening = new AbortController();
    for (const event of ['online', 'offline'])
      window.addEventListener(event, () => listener(navigator.onLine), {
        signal: listening.signal,
      });
    return () => listening.abort();
  },
};

const appState: AppState = {
  isForeground: () => useDeviceActivity.getState().foreground,
  onChange: listener =>
    useDeviceActivity.subscribe(({ foreground }, before) => {
      if (foreground !== before.foreground) listener(foreground);
    }),
};

export function createBrowserDevice(): Services {
  return {
    storage: createStorage(),
    locale: navigator.language,
    separators: getLocaleSeparators(navigator.language),
    release,
    crashes: { report: console.warn },
    contacts,
    links,
    sharing,
    files,
    documents,
    archives,
    pdf,
    snapshots,
    photos,
    secrets,
    biometrics,
    appSwitcher,
    notifications,
    network,
    appState,
    media,
  };
}
