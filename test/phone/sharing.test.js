import { NativeModules, Platform } from 'react-native';
import { sharing } from '../../src/services/phone/sharing';

const { RNShare } = NativeModules;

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
