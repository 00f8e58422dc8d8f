import type { Links, Sharing } from '../../../src/services/sharing';
import { useDeviceActivity, useDeviceSettings } from './controls';

function noteLink(url: string): void {
  useDeviceActivity.setState(({ links }) => ({ links: [...links, url] }));
}

/** Links are listed in the panel and never followed, so that a sample customer is sent nothing. */
export const links: Links = {
  async open(url) {
    const { whatsAppMissing } = useDeviceSettings.getState();
    if (whatsAppMissing && /^(https:\/\/wa\.me\/|whatsapp:)/.test(url))
      return false;
    noteLink(url);
    return true;
  },
  async openAppSettings() {
    noteLink('app-settings:');
  },
};

export const sharing: Sharing = {
  async shareText(text) {
    useDeviceActivity.setState(({ texts }) => ({ texts: [...texts, text] }));
  },
  async shareFile(file) {
    useDeviceActivity.setState(({ files }) => ({ files: [...files, file] }));
    Object.assign(document.createElement('a'), {
      href: file.uri,
      download: file.name,
    }).click();
  },
};
