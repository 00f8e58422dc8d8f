import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Phone } from '../runtime/phone';
import createDocumentPicker from '../standIns/documentPicker';
import { test } from '../support/scenario';
import { openSetting, openTab, startBook } from '../support/steps';

async function openFile(
  phone: Phone,
  name: string,
  content = readFileSync(join(__dirname, '../../cases/import', name)),
): Promise<void> {
  phone
    .getStandIn(createDocumentPicker)
    .RNDocumentPicker.nextFiles.push({ name, content });
  await phone.pressButtons(/^Bring my old book/, 'Open a file');
}

test('an XLSX list of parties is imported, and undone after a restart', async () => {
  const phone = await startBook();
  await openFile(phone, 'party-list.xlsx');
  await phone.waitForText('Same as the totals in your file');
  await phone.pressButton('Add 4 names');
  await phone.waitForText(/लक्ष्मी टेलर्स/);

  await phone.launchApp();
  await openSetting(phone, /^Bring my old book/);
  await phone.pressButtons(/^party-list\.xlsx/, 'Undo import');
  await phone.waitForText(/Undone/);
  await openTab(phone, 'Home');

  assert.equal(phone.hasText(/Corner Dhaba/), false);
});

test('an XLS file of open bills is imported', async () => {
  const phone = await startBook();
  await openFile(phone, 'open-bills.xls');

  await phone.pressButton(/^Add 2 names and/);

  await phone.waitForText(/CITY CLINIC.*₹40,000/);
});

test('a windows-1252 CSV keeps its letters', async () => {
  const phone = await startBook();
  await openFile(
    phone,
    'मेरी सूची #1.csv',
    Buffer.from('Name,Due\r\nCafé Nord,500', 'latin1'),
  );

  await phone.pressButton('Add 1 name');

  await phone.waitForText('New entry for Café Nord');
});

test('pasted lines are imported', async () => {
  const phone = await startBook();
  await phone.pressButton('Bring my old book');
  await phone.typeText(
    'Or paste names and amounts',
    'रमेश - ₹1,250/-\nFlat 12: 300',
  );

  await phone.pressButtons('Check these lines', 'Add 2 names');

  await phone.waitForText(/रमेश.*₹1,250/);
});
