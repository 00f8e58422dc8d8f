import assert from 'node:assert/strict';
import { GALLERY_PHOTO } from '../standIns/imagePicker';
import { platform, test } from '../support/scenario';
import {
  addEntry,
  addParty,
  fillEntry,
  pressLinkButton,
  pressShareButton,
  readShownImage,
  startBook,
} from '../support/steps';

async function openLedger() {
  const phone = await startBook();
  await addParty(phone, 'Asha');
  return phone;
}

test('check 5: a due date before the entry date blocks saving', async () => {
  const phone = await openLedger();
  await fillEntry(phone, 'Gave', '500', {
    date: '2027-03-10',
    dueDate: '2027-03-09',
  });

  await phone.pressButton('Save ₹500');

  await phone.waitForText('The due date cannot be before the entry date.');
  await phone.pressButtons('Back', 'Discard');
  await phone.waitForText('No entries yet');
});

test('a photo stays on a phone that has no media store', async () => {
  const phone = await openLedger();
  await fillEntry(phone, 'Gave', '500', { withPhoto: true });

  await phone.pressButton('Save ₹500');

  await phone.waitForText(/^Photos stay on this phone\./);
  await phone.pressButton(/^Photo 1 of 1/);
  assert.equal(await readShownImage(phone), GALLERY_PHOTO);
});

test('a receipt is shared as a picture', async () => {
  const phone = await openLedger();
  await fillEntry(phone, 'Gave', '500');
  await phone.pressButtons('Save ₹500', 'Share receipt');

  const { mime, content } = await pressShareButton(phone, 'Share as a picture');

  assert.equal(mime, 'image/png');
  assert.match(String(content), /^view \d+$/);
});

test('WhatsApp opens with the entry and the new balance', async () => {
  const phone = await openLedger();
  await fillEntry(phone, 'Gave', '900');
  await phone.pressButtons('Divide', '3', 'Save ₹300');

  const url = await pressLinkButton(phone, 'WhatsApp');

  assert.match(decodeURIComponent(url), /₹300 added .* balance is ₹300/);
});

test('an account added in the middle of an entry is selected', async () => {
  const phone = await openLedger();
  await fillEntry(phone, 'Got', '50');

  await phone.pressButton('Add account');
  await phone.typeText('Account name', 'State Bank');
  await phone.pressButtons('Save', 'Save ₹50');

  await phone.waitForText('Saved · Got');
  assert.ok(phone.hasText('State Bank'));
});

test('a payment goes to the bill that is chosen in the form', async () => {
  const phone = await openLedger();
  await addEntry(phone, 'Gave', '184');
  await addEntry(phone, 'Gave', '225');

  await phone.pressButtons('Got', /^Bills/, /^Sale, .*₹225$/, /^Choose 1 bill/);
  await phone.pressButton('Save ₹225');

  await phone.waitForText(/^Sale, .*, chosen, ₹225$/);
});

test('a keypad press creates no view, and reads no storage', async () => {
  const phone = await openLedger();
  await fillEntry(phone, 'Gave', '5');

  const counters = await phone.measureStep(() => phone.pressButton('0'));

  assert.equal(counters.viewsCreated, 0);
  assert.equal(counters.storageReads, 0);
});

if (platform === 'android') {
  test('Back closes a sheet and not the form behind it', async () => {
    const phone = await openLedger();
    await fillEntry(phone, 'Gave', '5');
    await phone.pressButton('Add photo');
    await phone.waitForText('Take a photo');

    await phone.emitEvent('hardwareBackPress');

    assert.equal(phone.hasText('Take a photo'), false);
    await phone.waitForText('Save ₹5');
  });

  test('Back asks before discarding unsaved input', async () => {
    const phone = await openLedger();
    await fillEntry(phone, 'Gave', '5');

    await phone.emitEvent('hardwareBackPress');

    await phone.waitForText('Leave without saving?');
  });
}

if (platform === 'ios')
  test('the back swipe cannot dismiss a form with unsaved input', async () => {
    const phone = await openLedger();

    await fillEntry(phone, 'Gave', '5');

    const guardedScreens = phone.findNodes(
      node => node.props.preventNativeDismiss === true,
    );
    assert.equal(guardedScreens.length, 1);
  });
