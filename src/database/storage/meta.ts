import { z } from 'zod';
import { FORMAT_VERSION } from '../../domain/records';
import { parseJson } from '../../utils/json';
import { StoreError } from '../errors';
import { getGeneration, META_KEY } from '../keys';
import { createSetSteps, type ValueStore } from './valueStore';

const metaSchema = z.object({ format: z.int().min(1), generation: z.int() });

export type Meta = z.output<typeof metaSchema>;

export function writeMeta(store: ValueStore, meta: Meta): Promise<void> {
  return store.write(createSetSteps([[META_KEY, JSON.stringify(meta)]]));
}

/** Returns the meta of a new store or, if its own was lost, of the only book in it. */
async function inferMeta(store: ValueStore): Promise<Meta> {
  const generations = new Set(
    (await store.listKeys()).flatMap(key => getGeneration(key) ?? []),
  );
  if (generations.size > 1)
    throw new StoreError(
      'unreadable',
      `"${META_KEY}" is damaged, and the store has ${generations.size} generations`,
    );
  const [generation] = generations;
  // Migrations are idempotent, so a book of an unknown format can go through all of them.
  return generation === undefined
    ? { format: FORMAT_VERSION, generation: 1 }
    : { format: 1, generation };
}

/** Returns the stored book's format and generation. Rejects with a StoreError if it cannot be opened. */
export async function readMeta(store: ValueStore): Promise<Meta> {
  const [text] = await store.readTexts([META_KEY]);
  const stored = parseJson<Partial<Meta>>(text);
  if (Number(stored?.format) > FORMAT_VERSION)
    throw new StoreError('newer', `format ${stored?.format}`);
  const meta = metaSchema.safeParse(stored).data;
  if (meta) return meta;
  const inferred = await inferMeta(store);
  await writeMeta(store, inferred);
  return inferred;
}
