import { setImmediate } from 'node:timers/promises';
import { MemoryStorage } from '../../../dev/memoryStorage';
import {
  createRemoveSteps,
  createSetSteps,
  ValueStore,
} from '../../../src/database/storage/valueStore';

let storage;
let store;

const readText = async (key = 'key') =>
  (store.peek(key) ?? (await store.load([key])).get(key)).text;
const writeText = text => store.write(createSetSteps([['key', text]]));

beforeEach(() => {
  storage = new MemoryStorage(new Map([['key', 'old']]));
  store = new ValueStore(storage);
});

test.each([
  ['key', 'old'],
  ['absent', null],
])('%s is read from storage once', async (key, expected) => {
  const getMany = jest.spyOn(storage, 'getMany');
  await readText(key);

  expect(await readText(key)).toBe(expected);
  expect(getMany).toHaveBeenCalledTimes(1);
});

test('concurrent reads share one call', async () => {
  const getMany = jest.spyOn(storage, 'getMany');

  await Promise.all([readText('key'), readText('absent')]);

  expect(getMany.mock.calls).toEqual([[['key', 'absent']]]);
});

test('a read of a key that is already in flight makes no second call', async () => {
  let finishRead;
  const getMany = jest
    .spyOn(storage, 'getMany')
    .mockReturnValueOnce(new Promise(resolve => (finishRead = resolve)));
  const firstRead = readText();
  await setImmediate();

  const secondRead = readText();
  finishRead({ key: 'old' });

  expect(await Promise.all([firstRead, secondRead])).toEqual(['old', 'old']);
  expect(getMany).toHaveBeenCalledTimes(1);
});

test('a read after a write does not share an earlier call that is still in flight', async () => {
  jest.spyOn(storage, 'getMany').mockReturnValueOnce(new Promise(() => {}));
  readText();
  await setImmediate();
  await store.writeOrDefer(createSetSteps([['key', 'new']]));

  expect(await readText()).toBe('new');
});

test('a read that failed is made again', async () => {
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('locked'));
  await expect(readText()).rejects.toThrow('locked');

  expect(await readText()).toBe('old');
});

test('a write replaces the cached value', async () => {
  await readText();

  await writeText('new');

  expect(await readText()).toBe('new');
});

test('a removed key reads as null', async () => {
  await readText();

  await store.write(createRemoveSteps(['key']));

  expect(await readText()).toBeNull();
});

test.each(['old', 'new'])(
  'after a failed write that left the %s value, a read returns that value',
  async storedValue => {
    await readText();
    jest.spyOn(storage, 'setMany').mockImplementation(async () => {
      storage.values.set('key', storedValue);
      throw new Error('disk I/O error');
    });

    await expect(writeText('new')).rejects.toThrow('disk I/O error');

    expect(await readText()).toBe(storedValue);
  },
);

test('a read that finishes after a later write is not cached', async () => {
  let finishRead;
  jest
    .spyOn(storage, 'getMany')
    .mockReturnValueOnce(new Promise(resolve => (finishRead = resolve)));
  const slowRead = readText();
  await setImmediate();
  await writeText('new');

  finishRead({ key: 'old' });
  await slowRead;

  expect(await readText()).toBe('new');
});
