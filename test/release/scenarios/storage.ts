import assert from 'node:assert/strict';
import type { Phone } from '../runtime/phone';
import format1Values from '../../cases/format-1.store.json';
import createAsyncStorage from '../standIns/asyncStorage';
import { createPhone, test } from '../support/scenario';
import {
  addEntry,
  addParty,
  openSetting,
  openTab,
  startBook,
  waitForHeadline,
} from '../support/steps';

const getDatabases = (phone: Phone) =>
  phone.getStandIn(createAsyncStorage).RNAsyncStorage.databases;

/** Restarts a book in which Asha owes 5,900, without the first stored value that `isLost` accepts. */
async function startDamagedBook(
  isLost: (key: string, text: string) => boolean,
) {
  const phone = await startBook();
  await addParty(phone, 'Asha');
  await addEntry(phone, 'Gave', '5000');
  await addEntry(phone, 'Gave', '900');
  const values = getDatabases(phone).gallabahi!;
  values.delete([...values].find(([key, text]) => isLost(key, text))![0]);
  phone.allowFault(/is missing or damaged/);
  await phone.launchApp();
  return phone;
}

test('a book stored in format 1 opens with its draft and its customers', async () => {
  const phone = createPhone();
  getDatabases(phone).gallabahi = new Map(Object.entries(format1Values));

  await phone.launchApp();

  await phone.pressButtons('Save ₹280', 'Done');
  await phone.waitForText(/^Ramesh 0/);
});

test('a sale to a ledger whose index was lost gives the right balance', async () => {
  const phone = await startDamagedBook(key => key.includes('/d/ledger/'));

  await phone.pressButton(/^Asha/);
  await addEntry(phone, 'Gave', '1');

  await waitForHeadline(phone, 'To receive ₹5,901');
});

test('Check my book says that an undamaged book adds up', async () => {
  const phone = await startBook();
  await openSetting(phone, /^Check my book/);

  await phone.pressButton('Check now');

  await phone.waitForText('Everything adds up');
});

test('Home reports a lost entry until the owner has seen which', async () => {
  const phone = await startDamagedBook(
    (key, text) =>
      key.includes('/r/entries/') && text.includes('"amountMinor":90000'),
  );
  await phone.pressButton(/^Asha/);
  await openTab(phone, 'Home');

  await phone.waitForText(/figures may be incomplete/);
  await phone.pressButton('See what');

  await phone.waitForText(/Not counted. Enter it again/);
  await phone.waitForText(/₹900/);
  await phone.pressButtons('I have dealt with these', 'Back');
  assert.equal(phone.hasText(/figures may be incomplete/), false);
});
