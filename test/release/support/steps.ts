// Steps that many scenarios share. Each names the screen it starts on and the screen it ends on.
import moment from 'moment';
import assert from 'node:assert/strict';
import { readFile } from '../runtime/device';
import type { Phone } from '../runtime/phone';
import { getLabel, type Label } from '../runtime/screen';
import createLinking from '../standIns/linking';
import createNetInfo from '../standIns/netInfo';
import createShare, { type SharedItem } from '../standIns/share';
import { createPhone } from './scenario';

interface PartyOptions {
  type?: 'customer' | 'supplier';
  phoneNumber?: string;
}

interface EntryOptions {
  /** Days are given as YYYY-MM-DD. */
  date?: string;
  dueDate?: string;
  category?: string;
  withPhoto?: boolean;
}

export const BUSINESS_NAME = 'Sharma & Sons';
export const PIN = '1234';

const MAX_STACK_DEPTH = 10;
const PARTY_LISTS = { customer: 'Customers', supplier: 'Suppliers' };

/** Launches a fresh install and completes onboarding. Ends on Home. */
export async function startBook(phone = createPhone()): Promise<Phone> {
  await phone.launchApp();
  await phone.pressButton('Start my book');
  await phone.typeText('Business name', BUSINESS_NAME);
  await phone.typeText('Your name', 'Owner');
  await phone.pressButton('Open my book');
  await phone.waitForText('Add your first customer');
  return phone;
}

/** From any screen that has no unsaved input. */
export async function openTab(phone: Phone, tabName: string): Promise<void> {
  for (let depth = 0; phone.listButtons('Back').length > 0; depth++) {
    assert.ok(depth < MAX_STACK_DEPTH, 'Back does not lead to the tabs.');
    await phone.pressButton('Back');
  }
  await phone.pressButton(tabName);
}

/** From any screen. Opens the row of Settings that matches `label`. */
export async function openSetting(phone: Phone, label: Label): Promise<void> {
  await openTab(phone, 'Settings');
  await phone.pressButton(label);
}

/** From any screen. Ends on Home. */
export async function openPartyList(
  phone: Phone,
  type: PartyOptions['type'] = 'customer',
): Promise<void> {
  await openTab(phone, 'Home');
  await phone.pressButton(PARTY_LISTS[type]);
}

/** From any screen. Ends on the ledger of the new party. */
export async function addParty(
  phone: Phone,
  name: string,
  { type = 'customer', phoneNumber }: PartyOptions = {},
): Promise<void> {
  await openPartyList(phone, type);
  await phone.pressButton(`Add ${type}`);
  await phone.typeText('Name', name);
  if (phoneNumber) await phone.typeText(/^Phone/, phoneNumber);
  await phone.pressButton('Save');
  await phone.waitForText('No entries yet');
}

/** In an open calendar. */
export async function pickDay(phone: Phone, day: string): Promise<void> {
  const shownMonth = moment(phone.listButtons(/^\w+ \d{4}$/)[0], 'MMMM YYYY');
  const stepCount = moment(day).startOf('month').diff(shownMonth, 'months');
  for (let step = 0; step < Math.abs(stepCount); step++)
    await phone.pressButton(stepCount < 0 ? 'Previous month' : 'Next month');
  await phone.pressButton(moment(day).format('ddd D MMM YYYY'));
}

/** Opens the Entry Form with the button `opener`, such as Gave or Cash in, and fills it without saving. */
export async function fillEntry(
  phone: Phone,
  opener: Label,
  amount: string,
  { date, dueDate, category, withPhoto }: EntryOptions = {},
): Promise<void> {
  const keys = [...amount].map(key => (key === '.' ? 'Decimal point' : key));
  await phone.pressButtons(opener, ...keys);
  if (date) {
    await phone.pressButton(/^Date/);
    await pickDay(phone, date);
  }
  if (dueDate) {
    await phone.pressButton(/^Due date/);
    await pickDay(phone, dueDate);
  }
  if (category) await phone.pressButtons(/^Category/, category);
  if (withPhoto) await phone.pressButtons('Add photo', 'Choose from gallery');
}

/** Fills and saves an entry. Ends on the screen that has the button `opener`. */
export async function addEntry(
  phone: Phone,
  opener: Label,
  amount: string,
  options?: EntryOptions,
): Promise<void> {
  await fillEntry(phone, opener, amount, options);
  await phone.pressButtons(/^Save /, 'Done');
}

/** Waits until the screen's main figure reads `expected`, such as "To receive ₹300". */
export async function waitForHeadline(
  phone: Phone,
  expected: string,
): Promise<void> {
  await phone.waitUntil(`the headline "${expected}"`, () =>
    phone.findNode(
      node => node.props.testID === 'headline' && getLabel(node) === expected,
    ),
  );
}

/** From any screen. Ends on Settings. */
export async function setPin(phone: Phone): Promise<void> {
  await openSetting(phone, 'PIN lock');
  await phone.pressButtons(...PIN, ...PIN, 'I have written it down');
}

/** Turns airplane mode off or on. */
export async function setOnline(phone: Phone, online: boolean): Promise<void> {
  phone.device.online = online;
  const { RNCNetInfo } = phone.getStandIn(createNetInfo);
  const state = await RNCNetInfo.getCurrentState();
  await phone.emitEvent('netInfo.networkStatusDidChange', state);
}

/** Presses a button, and returns the item that it appends to `items`. */
async function pressForItem<Item>(phone: Phone, label: Label, items: Item[]) {
  const index = items.length;
  await phone.pressButton(label);
  return phone.waitUntil(
    `another app to open after ${label}`,
    () => items[index],
  );
}

/** Presses a button, and returns what the share sheet receives. */
export function pressShareButton(
  phone: Phone,
  label: Label,
): Promise<SharedItem> {
  const { RNShare } = phone.getStandIn(createShare);
  return pressForItem(phone, label, RNShare.sharedItems);
}

/** Presses a button, and returns the URL that it opens. */
export function pressLinkButton(phone: Phone, label: Label): Promise<string> {
  const { LinkingManager } = phone.getStandIn(createLinking);
  return pressForItem(phone, label, LinkingManager.openedUrls);
}

/** Returns the content of the file that the frontmost image shows. */
export async function readShownImage(phone: Phone): Promise<string> {
  const { props } = await phone.waitUntil('an image', () =>
    phone.findNode(({ view }) => view.name === 'RCTImageView'),
  );
  const [source] = props.source as { uri: string }[];
  assert.ok(source);
  return readFile(phone.device, source.uri).toString();
}
