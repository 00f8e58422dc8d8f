import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { COLLECTIONS } from '../../../src/domain/records';
import {
  allowed,
  documentOf,
  newOwner,
  pathOf,
  RECORDS,
  seed,
  signedOut,
} from './support';

const ENTITLEMENT = { plan: 'yearly', expiresAtMs: 4e12, state: 'renewing' };
const nextRevision = () => ({ rev: 2, serverTime: serverTimestamp() });

/** Tries all five operations with a document that is valid there, and names those that pass. */
async function operationsAllowed(db, path, data) {
  const ref = doc(db, path);
  const create = await allowed(setDoc(ref, data));
  await seed(path, data);
  const results = {
    get: await allowed(getDoc(ref)),
    list: await allowed(getDocs(collection(db, ref.parent.path))),
    create,
    update: await allowed(
      updateDoc(ref, 'rev' in data ? nextRevision() : data),
    ),
    delete: await allowed(deleteDoc(ref)),
  };
  return Object.keys(results).filter(operation => results[operation]);
}

const party = documentOf(RECORDS.parties);

describe.each([
  ...COLLECTIONS.map(name => [
    pathOf('UID', name, RECORDS[name].id),
    name === 'business'
      ? ['get', 'create', 'update']
      : ['get', 'list', 'create', 'update'],
    documentOf(RECORDS[name]),
  ]),
  ['entitlements/UID', ['get'], ENTITLEMENT],
  ['entitlements/UID/plans/yearly', [], ENTITLEMENT],
  ['businesses/UID/entitlements/UID', [], ENTITLEMENT],
  ['businesses/UID/business/business', [], documentOf(RECORDS.business)],
  ['businesses/UID/parties/record-1/parties/record-1', [], party],
  ['receipts/UID', [], { receipt: 'paid', entitlement: ENTITLEMENT }],
  ['backups/UID', [], party],
  ['backups/UID/chunks/record-1', [], party],
  ['closedAccounts/UID', [], { expiresAt: 0 }],
  ['users/UID', [], { role: 'admin' }],
])('%s', (template, ownerMay, data) => {
  const pathFor = ({ uid }) => template.replaceAll('UID', uid);

  test(`the owner may ${ownerMay.join(', ') || 'do nothing'}`, async () => {
    const owner = newOwner();
    expect(await operationsAllowed(owner.db, pathFor(owner), data)).toEqual(
      ownerMay,
    );
  });

  test.each([
    ['another user', () => newOwner().db],
    ['a signed-out client', signedOut],
  ])('%s may do nothing', async (_, client) => {
    expect(
      await operationsAllowed(client(), pathFor(newOwner()), data),
    ).toEqual([]);
  });
});

test.each(COLLECTIONS)('nobody can query %s across all shops', async name => {
  expect(await allowed(getDocs(collectionGroup(newOwner().db, name)))).toBe(
    false,
  );
});

test.each(COLLECTIONS)(
  '%s takes no plan, role, PIN or file path',
  async name => {
    const { put, refTo } = newOwner();
    const record = RECORDS[name];
    const ref = refTo(name, record.id);
    const extras = [
      { premium: 'yearly' },
      { premiumExpiresAt: 4e12 },
      { role: 'admin' },
      { pinHash: 'ab12' },
      { pinSalt: 'cd34' },
      { localUri: 'file:///photo.jpg' },
    ];

    for (const extra of extras)
      expect(await allowed(put(name, { ...record, ...extra }))).toBe(false);
    await put(name, record);
    for (const extra of extras)
      expect(
        await allowed(updateDoc(ref, { ...nextRevision(), ...extra })),
      ).toBe(false);
  },
);
