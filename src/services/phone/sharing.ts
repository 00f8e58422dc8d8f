import type { ShareOptions } from 'react-native-share';
import type { Sharing } from '../sharing';

async function openShareSheet(content: ShareOptions): Promise<void> {
  const { default: Share } = await import('react-native-share');
  await Share.open({ ...content, failOnCancel: false });
}

export const sharing: Sharing = {
  shareText: message => openShareSheet({ message }),
  shareFile: ({ uri, mime }) => openShareSheet({ url: uri, type: mime }),
};
