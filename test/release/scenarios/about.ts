import assert from 'node:assert/strict';
import { links } from '../../../release.config.json';
import { createPhone, test } from '../support/scenario';
import { openSetting, pressLinkButton, startBook } from '../support/steps';

test('About opens the privacy policy that release.config.json names', async () => {
  const privacyPolicy = 'https://example.com/privacy';
  const config = { links: { ...links, privacyPolicy } };
  const phone = await startBook(createPhone({ config }));

  await openSetting(phone, /^About Gallabahi/);

  assert.equal(await pressLinkButton(phone, 'Privacy policy'), privacyPolicy);
});
