import type { KeyValueStorage } from '../services/storage';
import { StoreError } from './errors';
import { BookKeys, FORMAT_VERSION, META_KEY } from './keys';
import { Transaction } from './transaction';

interface Meta {
  format: number;
  generation: number;
}

export function writeMeta(
  storage: KeyValueStorage,
  { generation }: BookKeys,
): Promise<void> {
  const meta: Meta = { format: FORMAT_VERSION, generation };
  return storage.setMany({ [META_KEY]: JSON.stringify(meta) });
}

/** Finds the stored book. Only a store with no book's keys in it is taken for a new one. */
export async function readMeta(storage: KeyValueStorage): Promise<BookKeys> {
  const noBook = new BookKeys(0);
  const meta = await new Transaction(storage, noBook, 0).get<Partial<Meta>>(
    META_KEY,
  );
  if (meta === undefined) {
    if ((await storage.getAllKeys()).some(noBook.isOfAnotherBook))
      throw new StoreError('unreadable', META_KEY);
    const first = new BookKeys(1);
    await writeMeta(storage, first);
    return first;
  }
  if (Number(meta.format) > FORMAT_VERSION)
    throw new StoreError('newer', `format ${meta.format}`);
  if (meta.format !== FORMAT_VERSION || typeof meta.generation !== 'number')
    throw new StoreError('unreadable', META_KEY);
  return new BookKeys(meta.generation);
}
