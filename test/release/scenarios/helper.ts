import assert from 'node:assert/strict';
import { hashCode } from '../../../src/domain/lock/lockCodes';
import { STORAGE_NAME } from '../../../src/services/storage';
import type { Phone } from '../runtime/phone';
import { type Fiber, isText } from '../runtime/shadowTree';
import createAsyncStorage from '../standIns/asyncStorage';
import createKeychain from '../standIns/keychain';
import createNotifyKit from '../standIns/notifyKit';
import { platform, test } from '../support/scenario';
import {
  addEntry,
  addParty,
  fillEntry,
  openSetting,
  openTab,
  PIN,
  setPin,
  startBook,
  waitForHeadline,
} from '../support/steps';

interface Navigation {
  navigate(routeName: string): void;
  getState(): { routeNames: string[] };
}

const HELPER_PIN = '5678';
const HELPER_HOME = /^Helper · /;
const TWO_MINUTES_MS = 120_000;
const HELPER_ROUTES = [
  'HelperHome',
  'HelperEntries',
  'PartyLedger',
  'PartyForm',
  'EntryForm',
  'EntryDetail',
  'Receipt',
  'Round',
];
const OWNER_CONTROLS =
  /^(Edit|Delete|Undo|Date|Due date|Reason|Discount|Disputed|Cash out|My own money|Add account|Supplier|More details|Repeat|Pause|Settings|Reports)/;

/** Stores a helper's PIN as an expired subscription leaves it, so that no emulator is needed. */
async function storeHelperPin(phone: Phone): Promise<void> {
  const helperSecretName = 'pin-helper';
  await phone
    .getStandIn(createKeychain)
    .RNKeychainManager.setGenericPasswordForOptions(
      { service: helperSecretName },
      helperSecretName,
      JSON.stringify(hashCode(HELPER_PIN)),
    );
  const values =
    phone.getStandIn(createAsyncStorage).RNAsyncStorage.databases[
      STORAGE_NAME
    ]!;
  const lock = { ...JSON.parse(values.get('device/lock')!), helperSecretName };
  for (const key of ['device/lock', 'device/lock/replica'])
    values.set(key, JSON.stringify(lock));
}

/** Asha owes ₹400. Ends on the owner's Home. */
async function startSharedPhone(): Promise<Phone> {
  const phone = await startBook();
  await addParty(phone, 'Asha');
  await addEntry(phone, 'Gave', '400');
  await setPin(phone);
  await storeHelperPin(phone);
  await phone.launchApp();
  await phone.pressButtons(...PIN);
  return phone;
}

async function lockAndUnlock(phone: Phone, pin: string): Promise<void> {
  await phone.suspendApp(TWO_MINUTES_MS);
  await phone.pressButtons(...pin);
}

function getNavigation(phone: Phone): Navigation {
  let fiber: Fiber | null | undefined = phone.findNode(isText)?.view.fiber;
  while (fiber && !fiber.pendingProps?.navigation) fiber = fiber.return;
  return fiber?.pendingProps?.navigation as Navigation;
}

async function navigateTo(phone: Phone, routeName: string): Promise<void> {
  getNavigation(phone).navigate(routeName);
  // The app runs its microtasks, and so renders, only after a task.
  await phone.evaluateScript('');
}

test('helper: no route opens unless it is listed', async () => {
  const phone = await startSharedPhone();
  await phone.pressButtons('Lock now', ...HELPER_PIN);
  const { routeNames } = getNavigation(phone).getState();
  const expectedScreen = phone.describeScreen();
  const closedRoutes = [...phone.routes.declared].filter(
    name => !HELPER_ROUTES.includes(name),
  );

  assert.deepEqual([...routeNames], HELPER_ROUTES);
  assert.ok(closedRoutes.includes('Bin'));
  for (const routeName of closedRoutes) {
    await navigateTo(phone, routeName);
    assert.equal(phone.describeScreen(), expectedScreen, routeName);
  }
  await navigateTo(phone, 'HelperEntries');
  assert.ok(phone.hasText('Nothing entered today'));
});

test("helper: no listed route shows an owner's control", async () => {
  const phone = await startSharedPhone();
  await phone.pressButtons(/^Asha/, 'More', /^Repeats/, 'Add a repeat');
  await phone.typeText('Price', '56');
  await phone.pressButton('Save');
  await lockAndUnlock(phone, HELPER_PIN);
  phone.routes.visited.clear();

  for (const label of [
    ...[
      /^Asha/,
      'Got',
      ...'390',
      'Save ₹390',
      'Share receipt',
      'Back',
      'Done',
      'Back',
    ],
    ...['Add customer', 'Back', 'Cash in', 'Back'],
    ...[/^Today’s round/, 'Record 1 entry'],
    ...['Your entries today', /^Asha.*₹56/],
  ]) {
    await phone.pressButton(label);
    assert.deepEqual(phone.listButtons(OWNER_CONTROLS), [], `after ${label}`);
  }

  assert.deepEqual(phone.routes.visited, new Set(HELPER_ROUTES));
});

test("helper: the owner lists the helper's entries with the cash taken", async () => {
  const phone = await startSharedPhone();
  await phone.pressButtons('Lock now', ...HELPER_PIN);
  await addEntry(phone, 'Cash in', '50');
  await phone.pressButton('Asha');
  await addEntry(phone, 'Got', '100');
  await waitForHeadline(phone, 'To receive ₹300');

  await lockAndUnlock(phone, PIN);
  await openSetting(phone, /^Helper’s PIN/);
  await phone.pressButton(/^Helper’s entries/);

  await phone.waitForText(/^Asha.*₹100.*Entered by helper/);
  await phone.waitForText('2 entries · Cash taken ₹150');
});

test("helper: the owner's open screen and sheet do not carry over", async () => {
  const phone = await startSharedPhone();
  await phone.pressButtons(/^Asha/, 'More');

  await lockAndUnlock(phone, HELPER_PIN);

  await phone.waitForText(HELPER_HOME);
  assert.deepEqual(phone.listButtons(/^(Back|Close)$/), []);
});

test("helper: the owner's Undo does not carry over", async () => {
  const phone = await startSharedPhone();
  await phone.pressButtons(/^Asha/, /^Sale, Gave/, 'Delete', 'Back');
  await phone.waitForText('Undo');

  await phone.pressButtons('Lock now', ...HELPER_PIN);

  await phone.waitForText(HELPER_HOME);
  assert.equal(phone.hasText('Undo'), false);
});

test('helper: each role gets back only its own draft', async () => {
  const phone = await startSharedPhone();
  await fillEntry(phone, 'New entry for Asha', '7');
  await lockAndUnlock(phone, HELPER_PIN);
  await fillEntry(phone, 'Cash in', '9');

  await phone.launchApp();

  await phone.pressButtons(...HELPER_PIN);
  await phone.waitForText('Save ₹9');
  await lockAndUnlock(phone, PIN);
  await phone.waitForText('Save ₹7');
});

test("helper: only the owner's PIN confirms a change of the helper's", async () => {
  const phone = await startSharedPhone();
  await openSetting(phone, /^Helper’s PIN/);

  await phone.pressButtons('Change helper’s PIN', ...HELPER_PIN);
  await phone.waitForText(/^Wrong PIN/);
  await phone.pressButtons(...PIN, ...'24682468');

  await phone.pressButtons('Lock now', ...'2468');
  await phone.waitForText(HELPER_HOME);
});

test('helper: an unconfirmed recovery code is not shown', async () => {
  const phone = await startSharedPhone();
  await openTab(phone, 'Settings');
  await phone.pressButtons(/^Change PIN/, ...PIN, ...PIN, ...PIN);
  await phone.waitForText('Recovery code');

  await lockAndUnlock(phone, HELPER_PIN);

  await phone.waitForText(HELPER_HOME);
  assert.equal(phone.hasText('Recovery code'), false);
});

if (platform === 'android')
  test('helper: a pressed notification waits for the owner', async () => {
    const phone = await startSharedPhone();
    await openSetting(phone, 'Morning notification');
    phone.getStandIn(
      createNotifyKit,
    ).NotifeeApiModule.state.initialNotification = { id: 'pressed' };
    await phone.launchApp();

    await phone.pressButtons(...HELPER_PIN);
    await phone.waitForText(HELPER_HOME);

    await lockAndUnlock(phone, PIN);
    await phone.waitForText(/To collect this week/);
  });
