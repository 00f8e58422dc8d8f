import assert from 'node:assert/strict';
import { GALLERY_PHOTO } from '../standIns/imagePicker';
import {
  buyPremium,
  createAccount,
  signInOnNewPhone,
  waitUntilSynced,
} from '../support/cloudSteps';
import { createCloudPhone, test } from '../support/scenario';
import { openSetting, pressShareButton, startBook } from '../support/steps';

test('the logo follows the book to a new phone', async () => {
  const phone = await startBook(createCloudPhone());
  const login = await createAccount(phone);
  await buyPremium(phone);
  await openSetting(phone, /^Business profile/);
  await phone.pressButton('Add your logo');
  await phone.waitForText('Change logo');
  await waitUntilSynced(phone);

  const newPhone = await signInOnNewPhone(login);
  await openSetting(newPhone, /^Business card/);
  const { content } = await pressShareButton(newPhone, 'Share as a PDF');

  assert.ok(
    String(content).includes(Buffer.from(GALLERY_PHOTO).toString('base64')),
  );
});
