import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getNumberFormatSettings } from 'react-native-localize';
import { normalizeSeparators } from '../../domain/money/separators';
import type { DeviceServices } from '../deviceServices';
import { STORAGE_NAME } from '../storage';
import { archives } from './archives';
import { contacts } from './contacts';
import { documents } from './documents';
import { files, snapshots } from './files';
import { links } from './links';
import { createNotifications } from './notifications';
import { pdf } from './pdf';
import { watchAppState, watchNetwork } from './phoneState';
import { photos } from './photos';
import { appSwitcher, biometrics, secrets } from './privacy';
import { release } from './release';
import { sharing } from './sharing';

export function createPhoneDevice(
  crashes: DeviceServices['crashes'],
): DeviceServices {
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  return {
    storage: createAsyncStorage(STORAGE_NAME),
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    separators: normalizeSeparators(decimalSeparator, groupingSeparator),
    release,
    crashes,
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
    notifications: createNotifications(crashes.report),
    network: watchNetwork(),
    appState: watchAppState(),
  };
}
