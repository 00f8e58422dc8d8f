import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import type { Links, Sharing } from '../sharing';

export const links: Links = {
  async open(url) {
    // A browser would take a wa.me link too, so ask for WhatsApp itself.
    if (
      url.startsWith('https://wa.me/') &&
      !(await Linking.canOpenURL('whatsapp://send'))
    )
      return false;
    const link =
      Platform.OS === 'ios' ? url.replace(/^(sms:[^?&]*)\?/, '$1&') : url;
    return Linking.openURL(link).then(
      () => true,
      () => false,
    );
  },
  openAppSettings: () => Linking.openSettings(),
};

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile({ uri, mime }) {
    await Share.open({ url: uri, type: mime, failOnCancel: false });
  },
};
