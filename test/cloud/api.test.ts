import { doc, getDoc } from 'firebase/firestore/lite';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { NativeModules } from 'react-native';
import { checkPassword, createAccount } from '../../src/api/auth';
import { request } from '../../src/api/request';
import { serverTime } from '../../src/api/serverTime';
import { newClient, newUser } from './support/emulators';
import { createErrorResponse } from './support/responses';

const LOGIN = { email: 'nobody@example.com', password: 'not-a-password' };
const servers = [];

afterEach(() => jest.useRealTimers());
afterAll(() => servers.forEach(server => server.close().closeAllConnections()));

async function clientOfServer(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  const { port } = server.address();
  return newClient({ auth: port, firestore: port, functions: port });
}

const readDocument = (load, options?) =>
  request(
    load,
    ({ firestore }) => getDoc(doc(firestore, 'businesses/another')),
    options,
  );

test("a function call goes through React Native's networking", async () => {
  const { load } = await newUser();
  const sendRequest = jest.spyOn(NativeModules.Networking, 'sendRequest');

  await serverTime(load);

  expect(sendRequest.mock.lastCall[0].url).toMatch(/^http:.+\/serverTime$/);
});

test('a dropped connection is unreachable, for all three services', async () => {
  // After a failed fetch the Auth SDK leaves a long timer running, which would hold Jest open.
  jest.useFakeTimers({ advanceTimers: true });
  const { load } = await clientOfServer(({ socket }) => socket.destroy());
  for (const ask of [
    serverTime,
    readDocument,
    () => checkPassword(load, LOGIN),
  ])
    await expect(ask(load)).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a server that never answers times out, and can be cancelled', async () => {
  const { load } = await clientOfServer(() => {});
  await expect(readDocument(load, { timeoutMs: 50 })).rejects.toMatchObject({
    kind: 'unreachable',
  });

  const waiting = new AbortController();
  const reading = readDocument(load, { signal: waiting.signal });
  waiting.abort();
  await expect(reading).rejects.toMatchObject({ kind: 'cancelled' });
});

test.each([
  ['crashes', 500, ''],
  ['gives a reply of the wrong shape', 200, '{"result":{"nowMs":"noon"}}'],
])('a function that %s has failed', async (_, status, body) => {
  const { load } = await clientOfServer((_, reply) =>
    reply.writeHead(status).end(body),
  );
  await expect(serverTime(load)).rejects.toMatchObject({ kind: 'failed' });
});

test('what the rules deny is refused', async () => {
  await expect(readDocument((await newUser()).load)).rejects.toMatchObject({
    kind: 'refused',
    code: 'permission-denied',
  });
});

test('a call meant for one account is not made as another', async () => {
  const { load } = await newUser();
  await expect(
    serverTime(load, undefined, { uid: 'another' }),
  ).rejects.toMatchObject({ kind: 'signedOut' });
});

test('a wrong password and an unknown e-mail are refused alike', async () => {
  const { load, login } = await newUser();
  for (const { email } of [login, LOGIN])
    await expect(
      checkPassword(load, { ...LOGIN, email }),
    ).rejects.toMatchObject({
      kind: 'refused',
      code: 'auth/invalid-credential',
    });
  await expect(createAccount(load, login)).rejects.toMatchObject({
    code: 'auth/email-already-in-use',
  });
});

test('checking a password leaves the session as it was', async () => {
  const [user, other] = [await newUser(), await newUser()];
  expect((await checkPassword(user.load, other.login)).uid).toBe(other.uid);
  expect(user.auth.currentUser.uid).toBe(user.uid);
});

// The SDK judges a token's expiry by the phone's clock, so after that is set back it keeps sending an expired one.
describe('when the server rejects a token that the SDK considers valid', () => {
  async function createUserWithExpiredToken() {
    const user = await newUser();
    const getIdToken = jest.spyOn(user.auth.currentUser, 'getIdToken');
    const realFetch = fetch;
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (url, init) =>
        getIdToken.mock.calls.some(([forceRefresh]) => forceRefresh)
          ? realFetch(url, init)
          : createErrorResponse(401, 'UNAUTHENTICATED'),
      );
    return user;
  }
  afterEach(() => jest.restoreAllMocks());

  test('a function call succeeds with a refreshed token', async () => {
    const { load } = await createUserWithExpiredToken();
    expect(await serverTime(load)).toEqual({ nowMs: expect.any(Number) });
  });

  test('a Firestore read succeeds with a refreshed token', async () => {
    const { load, uid } = await createUserWithExpiredToken();
    const snapshot = await request(load, ({ firestore }) =>
      getDoc(doc(firestore, `businesses/${uid}`)),
    );
    expect(snapshot.exists()).toBe(false);
  });
});
