import { FunctionsError } from 'firebase/functions';
import { asCloudError } from '../../src/api/cloudError';

test.each([
  ['https://asia-south1-shop.cloudfunctions.net/serverTime', 'unreachable'],
  ['http://127.0.0.1:5001/shop/asia-south1/serverTime', 'unreachable'],
  ['/serverTime', 'failed'],
  ['https://asia-south1-my shop.cloudfunctions.net/serverTime', 'failed'],
])('a call to %s that gets no response is %s', (url, expectedKind) => {
  const error = new FunctionsError('internal', 'internal [0]', undefined, url);

  expect(asCloudError(error).kind).toBe(expectedKind);
});
