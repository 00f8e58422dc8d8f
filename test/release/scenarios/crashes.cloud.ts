import assert from 'node:assert/strict';
import { PROJECT_ID } from '../../../dev/cloud/emulatorAddress';
import createAsyncStorage from '../standIns/asyncStorage';
import { createCloudPhone, test } from '../support/scenario';
import { startBook } from '../support/steps';

/** The Functions emulator answers for this host. */
const SENTRY_DSN = `https://key@sentry-${PROJECT_ID}.cloudfunctions.net/1`;

test('a failed write is sent to Sentry without its message', async () => {
  const config = { sentryDsn: SENTRY_DSN };
  const phone = await startBook(createCloudPhone({ config }));
  await phone.pressButton('Add customer');
  await phone.typeText('Name', 'Ramesh');
  phone.allowFault(/^Crash report: .*No space for Ramesh/);
  phone.getStandIn(createAsyncStorage).RNAsyncStorage.setValues = () =>
    Promise.reject(new Error('No space for Ramesh'));

  await phone.pressButton('Save');

  const { body } = await phone.waitUntil('a crash report', () =>
    phone.device.requests.find(request => request.body.includes('stacktrace')),
  );
  assert.doesNotMatch(body, /Ramesh/);
});
