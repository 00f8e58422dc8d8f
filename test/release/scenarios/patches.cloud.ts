import assert from 'node:assert/strict';
import type { Phone } from '../runtime/phone';
import {
  createAccount,
  signInOnNewPhone,
  waitUntilSynced,
} from '../support/cloudSteps';
import { createCloudPhone, test } from '../support/scenario';
import {
  addParty,
  openPartyList,
  openSetting,
  startBook,
} from '../support/steps';

const FORMS = [
  {
    name: 'party',
    async open(phone: Phone) {
      await openPartyList(phone);
      await phone.pressButtons(/^Asha/, 'More', /^Edit/);
    },
    editedField: 'Name',
    arrivingField: /^Phone/,
    arrivingValue: '9876543210',
  },
  {
    name: 'profile',
    open: (phone: Phone) => openSetting(phone, /^Business profile/),
    editedField: 'Your name',
    arrivingField: /^UPI id/,
    arrivingValue: 'shop@bank',
  },
];

for (const form of FORMS)
  test(`the ${form.name} form keeps a field that another phone changed while it was open`, async () => {
    const phone = await startBook(createCloudPhone());
    await addParty(phone, 'Asha');
    const otherPhone = await signInOnNewPhone(await createAccount(phone));
    await form.open(phone);
    await phone.typeText(form.editedField, 'Asha Devi');
    await form.open(otherPhone);
    await otherPhone.typeText(form.arrivingField, form.arrivingValue);
    await otherPhone.pressButton('Save');
    await waitUntilSynced(otherPhone);
    await phone.advanceClock(70_000);

    await phone.pressButton('Save');

    await form.open(phone);
    assert.deepEqual(
      [
        await phone.readField(form.editedField),
        await phone.readField(form.arrivingField),
      ],
      ['Asha Devi', form.arrivingValue],
    );
  });
