import { z } from 'zod';
import {
  defineDeviceSetting,
  DeviceStore,
} from '../../src/database/deviceStore';
import {
  currentTier,
  loadAccount,
  useCloudStore,
} from '../../src/store/cloud/state';
import { FaultyStorage } from './support/books';

const namesSetting = defineDeviceSetting('names', () => z.array(z.string()));

function createStore(textsByKey = {}) {
  const storage = new FaultyStorage(new Map(Object.entries(textsByKey)));
  const reportError = jest.fn();
  return { storage, reportError, store: new DeviceStore(storage, reportError) };
}

const appendName = (store, name) =>
  store.update(namesSetting, (names = []) => [...names, name]);

test('a setting is stored as JSON under device/NAME', async () => {
  const { store, storage } = createStore();
  await store.set(namesSetting, ['a']);
  expect([...storage.values]).toEqual([['device/names', '["a"]']]);
});

test('a value that format 1 cleared reads as unset', async () => {
  const { store } = createStore({ 'device/names': 'null' });
  expect(await store.getOrThrow(namesSetting)).toBeUndefined();
});

test('a format 1 cloud account opens whole', async () => {
  const nowMs = Date.now();
  const account = {
    user: { uid: 'owner', email: 'owner@example.com' },
    plan: {
      entitlement: {
        plan: 'yearly',
        expiresAtMs: nowMs + 3_600_000,
        state: 'renewing',
      },
      clock: { nowMs, phoneMs: nowMs, offsetMs: 0 },
    },
    purchases: { other: { step: 'paid', planId: 'monthly', receipt: 'r1' } },
  };
  const { store } = createStore({
    'device/cloudAccount': JSON.stringify(account),
  });
  await loadAccount(store);
  expect(useCloudStore.getState().account).toMatchObject(account);
  expect(currentTier()).toBe('yearly');
});

test.each(['["a', '', '{"a":1}'])(
  'the damaged text %j is reported and read as unset',
  async text => {
    const { store, reportError } = createStore({ 'device/names': text });
    expect(await store.get(namesSetting)).toBeUndefined();
    expect(reportError).toHaveBeenCalledTimes(1);
  },
);

test('an update replaces a truncated value', async () => {
  const { store } = createStore({ 'device/names': '["a' });
  await appendName(store, 'b');
  expect(await store.getOrThrow(namesSetting)).toEqual(['b']);
});

test('concurrent updates are applied in order', async () => {
  const { store } = createStore();
  await Promise.all([appendName(store, 'a'), appendName(store, 'b')]);
  expect(await store.get(namesSetting)).toEqual(['a', 'b']);
});

test('a failed write rejects and keeps the old value', async () => {
  const { store, storage } = createStore({ 'device/names': '["a"]' });
  storage.writesLeft = 0;
  await expect(appendName(store, 'b')).rejects.toThrow('full');
  expect(await store.get(namesSetting)).toEqual(['a']);
});

test('a replica is read even if a full disk prevents the repair', async () => {
  const setting = defineDeviceSetting('name', () => z.string(), {
    hasReplica: true,
  });
  const { store, storage } = createStore({
    'device/name': '"a',
    'device/name/replica': '"a"',
  });
  storage.writesLeft = 0;
  expect(await store.get(setting)).toBe('a');
});
