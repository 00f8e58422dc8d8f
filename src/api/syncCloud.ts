import type { User } from 'firebase/auth';
import type * as Lite from 'firebase/firestore/lite';
import type { RecordRef } from '../domain/records';
import type { LoadFirebase } from '../services/cloudServices';
import type { Cloud, CloudDocument } from '../sync/cloud';
import type { CloudUser } from './auth';
import { asCloudError, CloudError } from './cloudError';
import { request } from './request';
import { serverTime } from './serverTime';

/** A page is about a megabyte, and the signal may be poor. */
const PAGE_TIMEOUT_MS = 120_000;
/** The refusal of a much larger push comes back looking like a lost connection. */
const LIMITS = { newest: 100, page: 1000, push: 20 };

function documentOf(snapshot: Lite.QueryDocumentSnapshot): CloudDocument {
  const { rev, serverTime, ...fields } = snapshot.data();
  return { id: snapshot.id, fields, rev, serverTime };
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

  return {
    account: { uid, email },
    limits: LIMITS,

    nowMs: async () =>
      (await serverTime(load, undefined, { signal, uid })).nowMs,

    get: ref =>
      ask(async (sdk, db, user) => {
        const snapshot = await sdk.getDoc(sdk.doc(db, pathOf(ref)));
        if (snapshot.exists()) return documentOf(snapshot);
        // A deleted account's token works for up to an hour, and must not pass for an empty account's.
        await user.reload();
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
        const batch = sdk.writeBatch(db);
        for (const { collection, record, rev } of revisions)
          batch.set(sdk.doc(db, pathOf({ collection, id: record.id })), {
            ...record,
            rev,
            serverTime: sdk.serverTimestamp(),
          });
        try {
          await batch.commit();
          return 'stored';
        } catch (error) {
          if (asCloudError(error).kind === 'refused') return 'refused';
          throw error;
        }
      }),
  };
}
