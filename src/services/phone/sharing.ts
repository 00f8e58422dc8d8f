import Share from 'react-native-share';
import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile({ uri, mime }) {
    await Share.open({ url: uri, type: mime, failOnCancel: false });
  },
};
