import { Linking, NativeModules, Platform } from 'react-native';
import type { Links } from '../sharing';

const SMS_LINK = /^sms:([^?]*)\?body=(.*)$/;

function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

/** A browser also accepts a wa.me link, so this checks for WhatsApp itself. */
async function openWhatsApp(url: string): Promise<boolean> {
  return (await Linking.canOpenURL('whatsapp://send')) && openUrl(url);
}

/**
 * Android's stock SMS app decodes a link's body twice and truncates it at `&`, while other apps decode it once.
 * No encoding suits both, so the body goes in an intent extra. See SmsComposerModule.kt.
 */
function openSms(recipient: string, encodedBody: string): Promise<boolean> {
  return Platform.OS === 'android'
    ? NativeModules.SmsComposer.openDraft(
        recipient,
        decodeURIComponent(encodedBody),
      )
    : openUrl(`sms:${recipient}&body=${encodedBody}`);
}

/** iOS asks before it dials, and `openURL` also rejects when the user cancels that prompt. */
async function openIosCallPrompt(url: string): Promise<boolean> {
  const canCall = await Linking.canOpenURL(url);
  if (canCall) await openUrl(url);
  return canCall;
}

export const links: Links = {
  open(url) {
    const [smsUrl, recipient = '', encodedBody = ''] = SMS_LINK.exec(url) ?? [];
    if (smsUrl) return openSms(recipient, encodedBody);
    if (url.startsWith('https://wa.me/')) return openWhatsApp(url);
    if (url.startsWith('tel:') && Platform.OS === 'ios')
      return openIosCallPrompt(url);
    return openUrl(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
