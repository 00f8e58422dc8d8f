import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { z } from 'zod';
import { openEmulatedFirebase } from '../../../dev/cloud/emulatedFirebase';
import { FakeStore } from '../../../dev/cloud/fakeStore';
import { newLogin } from '../../../dev/cloud/testLogins';
import { runningEmulatorPorts } from '../../../dev/scripts/emulatorConfig';
import {
  checkPassword,
  createAccount,
  startSession,
} from '../../../src/api/auth';
import { callable } from '../../../src/api/callable';
import { redeemReceipt } from '../../../src/api/plans';

// The SDK logs each refusal, and many tests are after one.
setLogLevel('silent');

export const ports = runningEmulatorPorts();
export const fakeStore = new FakeStore(ports.firestore);

/** Firestore as the server sees it, past the rules. */
export const adminDb = getFirestore(initializeApp());
afterAll(() => adminDb.terminate());

/** A signed-out phone's connection. `load` is what the functions in src/api take. */
export function newClient(clientPorts = ports) {
  const firebase = openEmulatedFirebase(
    clientPorts,
    inMemoryPersistence,
    crypto.randomUUID(),
  );
  const load = async () => firebase;
  const call = (name: string, input?: unknown) =>
    callable(name, z.any())(load, input);
  return { ...firebase, load, call };
}

async function clientOf(login, prove) {
  const client = newClient();
  const user = await startSession(client.load, await prove(client.load, login));
  return { ...client, ...user, login };
}

/** A phone signed in to a new account. */
export const newUser = () => clientOf(newLogin(), createAccount);

/** Another phone signed in to the same account. */
export const secondPhoneOf = ({ login }) => clientOf(login, checkPassword);

/** A new user who has bought Premium. Its uid is also its account at the fake store. */
export async function newSubscriber(plan = 'monthly') {
  const user = await newUser();
  const receipt = await fakeStore.sell(user.uid, plan);
  const { entitlement } = await redeemReceipt(user.load, { receipt });
  return { ...user, receipt, entitlement };
}
