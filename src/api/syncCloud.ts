import type { User } from 'firebase/auth';
import type * as Lite from 'firebase/firestore/lite';
import {
  type Head,
  HEAD_ID,
  headSchema,
  SYNC_COLLECTION,
} from '../domain/cloud/head';
import type { RecordRef } from '../domain/records';
import type { LoadFirebase } from '../services/cloudServices';
import type { Cloud, CloudDocument } from '../sync/cloud';
import type { CloudUser } from './auth';
import { asCloudError, CloudError } from './cloudError';
import { request } from './request';
import { createServerClock, serverTime } from './serverTime';

/** A page is about a megabyte, and the signal may be poor. */
const PAGE_TIMEOUT_MS = 120_000;
/** The rules may make 20 document accesses for a batch: one for each new record, and one for a new shard. */
const LIMITS = { newest: 100, page: 1000, push: 19 };

/** Concurrent commits that write one document wait for its lock, so each push counts itself in a shard of its own. */
const SHARD_COUNT = 32;

/** Starts at a random shard, so that two phones seldom use the same one at once. */
function createShardIds(): string[] {
  const offset = Math.floor(Math.random() * SHARD_COUNT);
  return Array.from(
    { length: SHARD_COUNT },
    (_, index) => `shard-${(offset + index) % SHARD_COUNT}`,
  );
}

function documentOf(snapshot: Lite.QueryDocumentSnapshot): CloudDocument {
  const { rev, serverTime, lostEditIds, ...fields } = snapshot.data();
  return { id: snapshot.id, fields, rev, serverTime, lostEditIds };
}

/** An account's book in Firestore. Once `signal` aborts, every call rejects. */
export function firestoreCloud(
  load: LoadFirebase,
  { uid, email }: CloudUser,
  signal?: AbortSignal,
): Cloud {
  const root = `businesses/${uid}`;
  const pathOf = ({ collection, id }: RecordRef): string =>
    collection === 'business' ? root : `${root}/${collection}/${id}`;

  const ask = <Result>(
    work: (sdk: typeof Lite, db: Lite.Firestore, user: User) => Promise<Result>,
    timeoutMs?: number,
  ): Promise<Result> =>
    request(
      load,
      async ({ auth, firestore }) => {
        // To the rules a missing session looks just like a bad record.
        await auth.authStateReady();
        const user = auth.currentUser;
        if (user?.uid !== uid) throw new CloudError('signedOut');
        const sdk = await import('firebase/firestore/lite');
        // Else it logs each lost connection as an error, besides rejecting.
        sdk.setLogLevel('silent');
        return work(sdk, firestore, user);
      },
      { signal, timeoutMs },
    );

  const getChunkPath = (journalId: string, index: number): string =>
    `${root}/jobChunks/${journalId}-${index}`;
  let userReload: Promise<void> | undefined;

  let lastHead: Head | undefined;
  const freeShardIds = createShardIds();

  /** Returns a batch that raises the `changeCount` of the head or shard `id`, and merges `fields` into it. */
  const startBatch = (
    sdk: typeof Lite,
    db: Lite.Firestore,
    id: string,
    fields?: object,
  ): Lite.WriteBatch =>
    sdk
      .writeBatch(db)
      .set(
        sdk.doc(db, root, SYNC_COLLECTION, id),
        { ...fields, changeCount: sdk.increment(1) },
        { merge: true },
      );

  return {
    account: { uid, email },
    limits: LIMITS,

    nowMs: createServerClock(
      async () => (await serverTime(load, undefined, { signal, uid })).nowMs,
    ),

    getHead: () =>
      ask(async (sdk, db) => {
        // A sum over up to 1,000 documents is billed as one read.
        const found = await sdk.getAggregate(
          sdk.collection(db, root, SYNC_COLLECTION),
          {
            changeCount: sdk.sum('changeCount'),
          },
        );
        const { changeCount } = found.data();
        if (lastHead?.changeCount === changeCount) return lastHead;
        const head = await sdk.getDoc(
          sdk.doc(db, root, SYNC_COLLECTION, HEAD_ID),
        );
        lastHead = headSchema.parse({ ...head.data(), changeCount });
        return lastHead;
      }),

    get: ref =>
      ask(async (sdk, db, user) => {
        const snapshot = await sdk.getDoc(sdk.doc(db, pathOf(ref)));
        if (snapshot.exists()) return documentOf(snapshot);
        // A deleted account's token works for up to an hour, and must not pass for an empty account's.
        userReload ??= user.reload().finally(() => (userReload = undefined));
        await userReload;
        return undefined;
      }),

    list: (collection, { sinceMs, limit, newestFirst, after }) =>
      ask(
        async (sdk, db) => {
          const direction = newestFirst ? 'desc' : 'asc';
          const all = sdk.query(
            sdk.collection(db, root, collection),
            sdk.where('serverTime', '>=', sdk.Timestamp.fromMillis(sinceMs)),
            sdk.orderBy('serverTime', direction),
            sdk.orderBy(sdk.documentId(), direction),
            sdk.limit(limit),
          );
          const page = after
            ? sdk.query(all, sdk.startAfter(after.serverTime, after.id))
            : all;
          return (await sdk.getDocs(page)).docs.map(documentOf);
        },
        newestFirst ? undefined : PAGE_TIMEOUT_MS,
      ),

    revisionSum: collection =>
      ask(async (sdk, db) => {
        const found = await sdk.getAggregate(
          sdk.collection(db, root, collection),
          { sum: sdk.sum('rev') },
        );
        return found.data().sum;
      }),

    push: revisions =>
      ask(async (sdk, db) => {
        const shardId = freeShardIds.shift() ?? HEAD_ID;
        const batch = startBatch(sdk, db, shardId);
        for (const { collection, record, rev, lostEditIds } of revisions)
          batch.set(sdk.doc(db, pathOf({ collection, id: record.id })), {
            ...record,
            rev,
            lostEditIds,
            serverTime: sdk.serverTimestamp(),
          });
        try {
          await batch.commit();
          return 'stored';
        } catch (error) {
          if (asCloudError(error).kind === 'refused') return 'refused';
          throw error;
        } finally {
          freeShardIds.push(shardId);
        }
      }),

    getJournalChunk: (journalId, index) =>
      ask(async (sdk, db) => {
        const chunk = sdk.doc(db, getChunkPath(journalId, index));
        return (await sdk.getDoc(chunk)).get('json');
      }, PAGE_TIMEOUT_MS),

    putJournalChunk: (journalId, index, json) =>
      ask(
        (sdk, db) =>
          sdk.setDoc(sdk.doc(db, getChunkPath(journalId, index)), { json }),
        PAGE_TIMEOUT_MS,
      ),

    openJournal: ({ id, chunkCount }) =>
      ask((sdk, db) =>
        startBatch(sdk, db, HEAD_ID, { jobs: { [id]: chunkCount } }).commit(),
      ),

    async removeJournal({ id, chunkCount }) {
      for (let index = 0; index < chunkCount; index++)
        await ask((sdk, db) =>
          sdk.deleteDoc(sdk.doc(db, getChunkPath(id, index))),
        );
      await ask((sdk, db) =>
        startBatch(sdk, db, HEAD_ID, {
          jobs: { [id]: sdk.deleteField() },
        }).commit(),
      );
    },
  };
}
