import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { gunzipSync, gzipSync } from 'node:zlib';
import { chunks as inGroups } from '../../../src/utils/chunks';
import type { Chunk } from './chunking';
import { chunksAt, closedAccountAt } from './paths';
import { backupRefusal } from './refusal';

const WRITES_AT_ONCE = 10;

export async function readChunks<Content>(
  tx: Transaction,
  uid: string,
  ids: readonly string[],
): Promise<Content[]> {
  const stored = await tx.getAll(...ids.map(id => chunksAt(uid).doc(id)));
  return stored.map(chunk => {
    if (!chunk.exists)
      throw new HttpsError('data-loss', `The chunk ${chunk.id} is missing.`);
    return JSON.parse(gunzipSync(chunk.get('gzip')).toString());
  });
}

/**
 * Writes the chunks that are not stored yet, then runs `publish` in a transaction that has seen them
 * all. So nothing names a chunk that a crash left unwritten, or that another call's thinning just took.
 */
export async function storeChunks<Result>(
  uid: string,
  chunks: readonly Chunk[],
  publish: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const placeOf = ({ id }: Chunk) => chunksAt(uid).doc(id);
  const outcome = await getFirestore().runTransaction(async tx => {
    const [closed, ...stored] = await tx.getAll(
      closedAccountAt(uid),
      ...chunks.map(placeOf),
      { fieldMask: [] },
    );
    if (closed?.exists) return 'closed';
    const missing = chunks.filter((_, index) => !stored[index]?.exists);
    return missing.length > 0 ? missing : { result: await publish(tx) };
  });
  if (outcome === 'closed') {
    await getFirestore().recursiveDelete(chunksAt(uid));
    throw backupRefusal('accountClosed');
  }
  if ('result' in outcome) return outcome.result;
  for (const group of inGroups(outcome, WRITES_AT_ONCE))
    await Promise.all(
      group.map(chunk => placeOf(chunk).set({ gzip: gzipSync(chunk.json) })),
    );
  return storeChunks(uid, chunks, publish);
}
