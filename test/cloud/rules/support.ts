import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { EMULATOR_HOST, PROJECT_ID } from '../../../dev/cloud/emulatorAddress';
import { runningEmulatorPorts } from '../../../dev/scripts/emulatorConfig';
import { newId } from '../../../src/domain/records/ids';

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: EMULATOR_HOST, port: runningEmulatorPorts().firestore },
  });
});
afterAll(() => environment.cleanup());

export const signedOut = () => environment.unauthenticatedContext().firestore();

/** A user of its own for each test, so that no test needs to clear the database. */
export function newOwner() {
  const uid = newId();
  const db = environment.authenticatedContext(uid).firestore();
  const refTo = (collection, id) => doc(db, pathOf(uid, collection, id));
  const put = (collection, record, id = record.id) =>
    setDoc(refTo(collection, id), documentOf(record));
  return { uid, db, refTo, put };
}

export const seed = (path, data) =>
  environment.withSecurityRulesDisabled(server =>
    setDoc(doc(server.firestore(), path), data),
  );

/** Whether the rules let a request through. Any other failure fails the test. */
export const allowed = request =>
  request.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

export const pathOf = (uid, collection, id) =>
  collection === 'business'
    ? `businesses/${uid}`
    : `businesses/${uid}/${collection}/${id}`;

export const documentOf = record => ({
  rev: 1,
  serverTime: serverTimestamp(),
  ...withoutUndefined(record),
});

export const withoutUndefined = record =>
  Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== undefined),
  );

const edited = { updatedAt: 1000, editId: 'edit-1' };
const kept = {
  id: 'record-1',
  createdAt: 1000,
  ...edited,
  deleted: true,
  deletedAt: 1000,
};

/** A valid record of each collection, with all its optional fields. */
export const RECORDS = {
  business: {
    id: 'business',
    createdAt: 1000,
    ...edited,
    name: 'Sharma Kirana',
    ownerName: 'Asha',
    phone: '+91 98765-43210',
    address: '12 Station Road\nPune',
    upiId: 'asha.k@okbank',
    paymentLine: 'Account 1234\nState Bank',
    taxId: '27AAAAA0000A1Z5',
    currency: 'INR',
  },
  settings: {
    id: 'book',
    ...edited,
    reminderLanguage: 'hi',
    reminderTone: 'gentle',
  },
  accounts: {
    ...kept,
    name: 'Bank',
    kind: 'bank',
    isDefaultCash: false,
    archived: false,
  },
  categories: { ...kept, name: 'Packing', builtIn: false, archived: false },
  parties: {
    ...kept,
    type: 'customer',
    name: 'Ramesh',
    phone: '(020) 2345 6789',
    notes: 'Pays on Fridays',
    language: 'mr',
    creditLimitMinor: 500000,
    creditLimitCurrency: 'INR',
    creditDays: 7,
    archived: false,
  },
  counts: {
    ...kept,
    accountId: 'cash',
    date: '2026-03-10',
    countedMinor: 90000,
    differenceMinor: -10000,
  },
  entries: {
    ...kept,
    kind: 'credit',
    reason: 'loan',
    amountMinor: 50000,
    currency: 'INR',
    partyType: 'customer',
    partyId: 'party-1',
    accountId: 'cash',
    date: '2026-03-10',
    dueDate: '2099-12-31',
    note: 'Milk',
  },
  attachments: {
    ...kept,
    entryId: 'entry-1',
    mime: 'image/jpeg',
    sizeBytes: 120000,
    remoteKey: 'photos/1',
  },
  repeats: {
    ...kept,
    kind: 'credit',
    priceMinor: 5600,
    quantityMilli: 1500,
    currency: 'INR',
    partyId: 'party-1',
    partyType: 'customer',
    paidNow: true,
    accountId: 'cash',
    note: 'Milk',
    from: '2026-03-10',
    until: '2026-12-31',
    weekdays: [1, 2, 3, 4, 5, 6],
  },
  skips: {
    id: 'skip-1',
    createdAt: 1000,
    ...edited,
    repeatId: 'repeat-1',
    from: '2026-03-10',
    dayCount: 3,
  },
  templates: { id: 'bill-ta', ...edited, text: '{name}\n{amount}' },
  // An image needs Premium, which logo.test.ts covers.
  logos: { id: 'logo', ...edited },
};
