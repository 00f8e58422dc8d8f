import { unzipSync } from 'fflate';
import assert from 'node:assert/strict';
import type { Phone } from '../runtime/phone';
import createDocumentPicker from '../standIns/documentPicker';
import createDocumentViewer from '../standIns/documentViewer';
import { GALLERY_PHOTO } from '../standIns/imagePicker';
import { ENCRYPTION_MEMBER } from '../standIns/zipArchive';
import { createPhone, test } from '../support/scenario';
import {
  addEntry,
  addParty,
  fillEntry,
  openSetting,
  openTab,
  pressShareButton,
  readShownImage,
  startBook,
} from '../support/steps';

const PDF = '%PDF-1.7 a bill';
const DAY_MS = 86_400_000;

function chooseNextFile(
  phone: Phone,
  name: string,
  content: string | Buffer,
): void {
  phone
    .getStandIn(createDocumentPicker)
    .RNDocumentPicker.nextFiles.push({ name, content });
}

/** Returns a phone on which Asha owes 500 for a sale with a photo, and its backup file. */
async function createBackup(password = '') {
  const phone = await startBook();
  await addParty(phone, 'Asha');
  await addEntry(phone, 'Gave', '500', { withPhoto: true });
  await openSetting(phone, /^Backup file/);
  await phone.typeText('Password', password);
  const { content } = await pressShareButton(phone, 'Share file');
  return { phone, zip: content! };
}

async function openOnNewPhone(zip: Buffer): Promise<Phone> {
  const phone = createPhone();
  await phone.launchApp();
  chooseNextFile(phone, 'book.zip', zip);
  await phone.pressButtons(
    'I already have a book',
    /^Open a backup file/,
    'Choose the file',
  );
  return phone;
}

async function attachFile(content: string | Buffer): Promise<Phone> {
  const phone = await startBook();
  await addParty(phone, 'Asha');
  await fillEntry(phone, 'Gave', '500');
  chooseNextFile(phone, 'bill.pdf', content);
  await phone.pressButtons('Add photo', 'Choose a PDF');
  return phone;
}

test('a book goes through a file to a new phone with its photo', async () => {
  const phone = await openOnNewPhone((await createBackup()).zip);

  await phone.pressButtons('Use this book', /^Asha.*₹500/, /Bal ₹500/);

  assert.equal(await readShownImage(phone), GALLERY_PHOTO);
});

test('a password asks the library for AES-256', async () => {
  const { zip } = await createBackup('secret');

  assert.equal(
    Buffer.from(unzipSync(zip)[ENCRYPTION_MEMBER]!).toString(),
    'AES-256:secret',
  );
});

test('a protected file opens with its own password only', async () => {
  const phone = await openOnNewPhone((await createBackup('secret')).zip);
  await phone.typeText('Password', 'wrong');
  await phone.pressButton('Open');
  await phone.waitForText('That is not this file’s password.');

  await phone.typeText('Password', 'secret');
  await phone.pressButtons('Open', 'Use this book');

  await phone.waitForText(/^Asha.*₹500/);
});

test('a truncated file is refused with the cause', async () => {
  const phone = await openOnNewPhone(
    (await createBackup()).zip.subarray(0, 900),
  );

  await phone.waitForText(/cut short or damaged/);
});

test('replacing the book with a file takes a later sale out', async () => {
  const { phone, zip } = await createBackup();
  await openTab(phone, 'Home');
  await phone.pressButton(/^Asha/);
  await addEntry(phone, 'Gave', '70');
  await openSetting(phone, /^Backup file/);
  chooseNextFile(phone, 'book.zip', zip);

  await phone.pressButtons(
    /^Open a backup file/,
    'Choose the file',
    'Replace',
    'Replace my book',
  );

  await phone.waitForText(/^Asha.*₹500/);
});

test('Home offers a file after 30 days, until one is saved', async () => {
  const phone = await startBook();
  const hasOffer = () => phone.hasText(/Keep a copy in case/);
  await phone.suspendApp(29 * DAY_MS);
  assert.equal(hasOffer(), false);
  await phone.suspendApp(DAY_MS);

  await phone.pressButtons('Make a file', 'Save file');

  await phone.waitForText('Backup file saved');
  await phone.pressButton('Back');
  assert.equal(hasOffer(), false);
});

test('an attached PDF opens in the phone’s reader', async () => {
  const phone = await attachFile(PDF);

  await phone.pressButtons('Save ₹500', /^PDF 1 of 1/, 'Open PDF');

  const [viewed] =
    phone.getStandIn(createDocumentViewer).RNDocumentViewer.viewedFiles;
  assert.deepEqual(
    [viewed?.uri.slice(-4), viewed?.mime, viewed?.content.toString()],
    ['.pdf', 'application/pdf', PDF],
  );
});

test('a file that is not a PDF is not attached', async () => {
  const phone = await attachFile('name,amount');

  await phone.waitForText(/not a PDF/);
});

test('a PDF over 2 MB is not attached', async () => {
  const phone = await attachFile(PDF.padEnd(2_000_001));

  await phone.waitForText(/larger than 2 MB/);
});
