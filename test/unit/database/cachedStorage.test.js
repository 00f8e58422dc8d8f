import { MemoryStorage } from '../../../dev/memoryStorage';
import { CachedStorage } from '../../../src/database/cachedStorage';

let storage;
let cachedStorage;

const readValue = async () => (await cachedStorage.getMany(['key'])).key;

beforeEach(() => {
  storage = new MemoryStorage(new Map([['key', 'old']]));
  cachedStorage = new CachedStorage(storage);
});

test('a key is read from storage once, whether or not it has a value', async () => {
  const getMany = jest.spyOn(storage, 'getMany');
  await cachedStorage.getMany(['key', 'absent']);

  expect(await cachedStorage.getMany(['key', 'absent'])).toEqual({
    key: 'old',
    absent: null,
  });
  expect(getMany).toHaveBeenCalledTimes(1);
});

test('a write replaces the cached value', async () => {
  await readValue();

  await cachedStorage.setMany({ key: 'new' });

  expect(await readValue()).toBe('new');
});

test('a removed key reads as null', async () => {
  await readValue();

  await cachedStorage.removeMany(['key']);

  expect(await readValue()).toBeNull();
});

test.each(['old', 'new'])(
  'after a failed write that left the %s value, a read returns that value',
  async storedValue => {
    await readValue();
    jest.spyOn(storage, 'setMany').mockImplementation(async () => {
      storage.values.set('key', storedValue);
      throw new Error('disk I/O error');
    });

    await expect(cachedStorage.setMany({ key: 'new' })).rejects.toThrow(
      'disk I/O error',
    );

    expect(await readValue()).toBe(storedValue);
  },
);

test('a read that finishes after a later write is not cached', async () => {
  let finishRead;
  jest
    .spyOn(storage, 'getMany')
    .mockReturnValueOnce(new Promise(resolve => (finishRead = resolve)));
  const slowRead = readValue();
  await cachedStorage.setMany({ key: 'new' });

  finishRead({ key: 'old' });
  await slowRead;

  expect(await readValue()).toBe('new');
});
