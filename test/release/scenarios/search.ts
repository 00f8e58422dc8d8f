import assert from 'node:assert/strict';
import { test } from '../support/scenario';
import {
  addEntry,
  addParty,
  openTab,
  pressShareButton,
  startBook,
} from '../support/steps';

const HOME_SEARCH = /^Name, phone/;

async function openLedgerWithSale() {
  const phone = await startBook();
  await addParty(phone, 'रमेश चाय');
  await addEntry(phone, 'Gave', '920');
  return phone;
}

test('a name typed in Latin letters finds its Hindi spelling', async () => {
  const phone = await openLedgerWithSale();
  await addParty(phone, 'Asha');
  await openTab(phone, 'Home');

  await phone.typeText(HOME_SEARCH, 'ramesh');

  await phone.waitForText('Add “ramesh”');
  assert.deepEqual(phone.listButtons(/^New entry/), ['New entry for रमेश चाय']);
});

test('Done after a sale to a searched name empties the search', async () => {
  const phone = await openLedgerWithSale();
  await openTab(phone, 'Home');
  await phone.typeText(HOME_SEARCH, 'चाय');

  await addEntry(phone, /^New entry/, '5');

  assert.equal(await phone.readField(HOME_SEARCH), '');
});

test("a ledger's search finds an entry by its amount", async () => {
  const phone = await openLedgerWithSale();
  await phone.pressButton('Search this ledger');

  await phone.typeText(/^Note, bill/, '920');

  await phone.waitForText(/^Sale, ₹920/);
});

test('All entries is shared as a file', async () => {
  const phone = await openLedgerWithSale();
  await openTab(phone, 'Home');

  await phone.pressButtons('All entries', 'Share as a file', 'CSV');
  const file = await pressShareButton(phone, 'Share CSV');

  assert.match(String(file.content), /रमेश चाय,,Customer,Sale,+920\.00/);
});

test('a search of All entries shares only the entries that it finds', async () => {
  const phone = await openLedgerWithSale();
  await addEntry(phone, 'Gave', '45');
  await openTab(phone, 'Home');
  await phone.pressButton('All entries');
  await phone.typeText(/^Note, bill/, '920');

  await phone.pressButtons('Share as a file', 'CSV');
  const file = await pressShareButton(phone, 'Share CSV');

  assert.match(String(file.content), /Sale,+920\.00/);
  assert.doesNotMatch(String(file.content), /45\.00/);
});
