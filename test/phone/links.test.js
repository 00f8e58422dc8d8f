import { Linking, NativeModules, Platform } from 'react-native';
import { callLink, smsLink } from '../../src/domain/messages/reminders';
import { links } from '../../src/services/phone/links';

const CHAT_URL = 'https://wa.me/919876543210?text=Sharma%20%26%20Sons';
const MESSAGE = 'Sharma & Sons: ₹500 + 18% GST?\nबाकी #1 = 100%25';
const RECIPIENTS = ['+919876543210', ''];

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(true);
  Linking.canOpenURL.mockReset().mockResolvedValue(true);
});

test('a chat opens in WhatsApp', async () => {
  expect(await links.open(CHAT_URL)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(CHAT_URL);
});

test('without WhatsApp, a chat does not open in a browser', async () => {
  Linking.canOpenURL.mockImplementation(async url => url.startsWith('https:'));

  expect(await links.open(CHAT_URL)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a call on a device with no dialler returns false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  expect(await links.open(callLink('100'))).toBe(false);
});

if (Platform.OS === 'android') {
  test.each(RECIPIENTS)(
    "an SMS to '%s' passes its body unencoded, outside the URI",
    async recipient => {
      const openDraft = jest.spyOn(NativeModules.SmsComposer, 'openDraft');

      expect(await links.open(smsLink(recipient, MESSAGE))).toBe(true);
      expect(openDraft).toHaveBeenLastCalledWith(recipient, MESSAGE);
    },
  );
}

if (Platform.OS === 'ios') {
  test.each(RECIPIENTS)(
    "an SMS to '%s' has its encoded body after an ampersand",
    async recipient => {
      await links.open(smsLink(recipient, 'A & B + 5%?'));

      expect(Linking.openURL).toHaveBeenCalledWith(
        `sms:${recipient}&body=A%20%26%20B%20%2B%205%25%3F`,
      );
    },
  );

  test('cancelling the call prompt is not a failure', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await links.open(callLink('100'))).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:100');
  });
}
