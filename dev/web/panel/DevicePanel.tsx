import type { ReactNode } from 'react';
import {
  SAMPLE_CONTACTS,
  useDeviceActivity,
  useDeviceSettings,
  type DeviceSettings,
} from '../device/controls';
import { NotificationPanel } from './NotificationPanel';

const FAULTS = [
  ['cameraDenied', 'Camera permission is denied'],
  ['contactsDenied', 'Contacts permission is denied'],
  ['notificationsDenied', 'Notification permission is denied'],
  ['whatsAppMissing', 'WhatsApp is not installed'],
  ['storageFails', 'Storage is full, so writes fail'],
  ['mediaFails', 'The media store is down'],
] as const;

export function DevicePanel(): ReactNode {
  const settings = useDeviceSettings();
  const { foreground, hiddenInAppSwitcher, links, texts, files } =
    useDeviceActivity();
  const change = useDeviceSettings.setState;

  return (
    <>
      <section>
        <h2>The phone</h2>
        {FAULTS.map(([fault, label]) => (
          <label key={fault}>
            <input
              type="checkbox"
              checked={settings[fault]}
              onChange={({ target }) => change({ [fault]: target.checked })}
            />{' '}
            {label}
          </label>
        ))}
        <label>
          The contact picker gives{' '}
          <select
            value={settings.contact?.name ?? ''}
            onChange={({ target }) =>
              change({ contact: SAMPLE_CONTACTS[target.selectedIndex] ?? null })
            }
          >
            {SAMPLE_CONTACTS.map(({ name }) => (
              <option key={name}>{name}</option>
            ))}
            <option value="">nobody</option>
          </select>
        </label>
        <label>
          The biometric sensor{' '}
          <select
            value={settings.biometrics}
            onChange={({ target }) =>
              change({
                biometrics: target.value as DeviceSettings['biometrics'],
              })
            }
          >
            <option value="absent">is absent</option>
            <option value="pass">knows you</option>
            <option value="fail">does not know you</option>
          </select>
        </label>
        <button
          onClick={() =>
            useDeviceActivity.setState({ foreground: !foreground })
          }
        >
          {foreground ? 'Leave the app' : 'Return to the app'}
        </button>
        The app switcher {hiddenInAppSwitcher ? 'hides' : 'shows'} its screen.
      </section>

      <NotificationPanel />

      <section>
        <h2>Handed to other apps</h2>
        {links.length + texts.length + files.length === 0 && (
          <p>Links, messages and files will be listed here.</p>
        )}
        {[...links, ...texts].map((text, index) => (
          <p key={index} style={{ whiteSpace: 'pre-wrap' }}>
            {text}
          </p>
        ))}
        {files.map(({ uri, name }, index) => (
          <p key={index}>
            <a href={uri} download={name}>
              {name}
            </a>
          </p>
        ))}
      </section>
    </>
  );
}
