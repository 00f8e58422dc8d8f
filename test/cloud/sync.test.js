import { firestoreCloud } from '../../src/api/syncCloud';
import { simulate } from '../simulation/simulate';
import { HOUR_MS, Phone, YEAR_MS } from '../unit/support/phones';
import { syncCases } from '../unit/support/syncCases';
import { adminDb, newUser, secondPhoneOf } from './support/emulators';

/** An hour lasts a second here, which a slow reply could outlast. So the clock moves only when a test says so. */
async function emulatedServer() {
  const user = await newUser();
  let timeMs = Date.now();
  const nowMs = () => timeMs;
  return {
    connect: () => ({ ...firestoreCloud(user.load, user), nowMs }),
    nowMs,
    pass(ms) {
      timeMs = Math.max(Date.now(), timeMs + Math.ceil(ms / 3600));
    },
  };
}

describe('sync under the real rules', () => syncCases(emulatedServer));

test.each([1, 2, 3])(
  'the simulation holds on the emulator: seed %i',
  async seed => simulate(seed, await emulatedServer(), { stepCount: 60 }),
);

describe('the connection', () => {
  let user, phone;
  beforeEach(async () => {
    user = await newUser();
    const connect = () => firestoreCloud(user.load, user);
    phone = await Phone.withBook({ connect, nowMs: Date.now });
  });

  test("dates an edit by the server's clock, and adds up revisions", async () => {
    phone.skewMs = YEAR_MS;
    for (const amountMinor of [1, 2]) {
      await phone.save('sale', amountMinor);
      await phone.sync();
    }
    const { updatedAt } = await phone.record('entries', 'sale');
    expect(Math.abs(updatedAt - Date.now())).toBeLessThan(HOUR_MS);
    expect(await phone.cloud.revisionSum('entries')).toBe(2);
  });

  test('uploads nothing to a deleted account whose token still works', async () => {
    await (await secondPhoneOf(user)).auth.currentUser.delete();
    await expect(phone.sync()).rejects.toMatchObject({ kind: 'signedOut' });
    const business = await adminDb.doc(`businesses/${user.uid}`).get();
    expect(business.exists).toBe(false);
  });

  test('takes a lost session for what it is, and not for a refused record', async () => {
    await user.auth.signOut();
    const record = await phone.save('sale', 1);
    await expect(
      phone.cloud.push([{ collection: 'entries', record, rev: 1 }]),
    ).rejects.toMatchObject({ kind: 'signedOut' });
  });
});
