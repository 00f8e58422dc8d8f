import { Linking, NativeModules, Platform } from 'react-native';
import { links, sharing } from '../../src/services/phone/sharing';

const { RNShare } = NativeModules;
const CHAT = 'https://wa.me/919876543210?text=Sharma%20%26%20Sons';

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

test('a chat opens in WhatsApp, and never in a browser', async () => {
  Linking.canOpenURL.mockImplementation(async url => url.startsWith('https:'));
  expect(await links.open(CHAT)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();

  Linking.canOpenURL.mockResolvedValue(true);
  expect(await links.open(CHAT)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(CHAT);
});

test.each(['+919876543210', ''])(
  "an SMS to '%s' has its body as this platform wants it",
  async to => {
    await links.open(`sms:${to}?body=Paid%3F`);
    expect(Linking.openURL).toHaveBeenCalledWith(
      `sms:${to}${Platform.select({ android: '?', ios: '&' })}body=Paid%3F`,
    );
  },
);

test('a link that no app takes is reported, not thrown', async () => {
  Linking.openURL.mockRejectedValue(new Error('Could not open URL'));
  expect(await links.open('tel:100')).toBe(false);
});

test('a file reaches the share sheet with its type', async () => {
  const uri = 'file:///app/cache/shared/a.csv';
  await sharing.shareFile({ uri, name: 'a.csv', mime: 'text/csv' });
  expect(RNShare.open.mock.lastCall[0]).toMatchObject({
    type: 'text/csv',
    ...Platform.select({ android: { url: uri }, ios: { urls: [uri] } }),
  });
});

test('closing the share sheet is no error, but its failure is', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  await expect(sharing.shareText('Namaste')).resolves.toBeUndefined();
  RNShare.open.mockRejectedValueOnce(new Error('not_available'));
  await expect(sharing.shareText('Namaste')).rejects.toThrow('not_available');
});
