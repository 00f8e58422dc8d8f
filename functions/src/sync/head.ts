import {
  type DocumentReference,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  HEAD_ID,
  headSchema,
  SYNC_COLLECTION,
} from '../../../src/domain/cloud/head';
import { bookAt } from '../backup/paths';

export function getHeadRef(uid: string): DocumentReference {
  return bookAt(uid).collection(SYNC_COLLECTION).doc(HEAD_ID);
}

/** Makes the account's open phones fetch `subject` at their next poll. */
export function announceChange(
  tx: Transaction,
  uid: string,
  subject: 'book' | 'plan',
): void {
  const changes = {
    changeCount: FieldValue.increment(1),
    ...(subject === 'plan' && { planVersion: FieldValue.increment(1) }),
  };
  tx.set(getHeadRef(uid), changes, { merge: true });
}

/** Whether the cloud may hold only part of a job's records. */
export async function hasOpenJob(
  tx: Transaction,
  uid: string,
): Promise<boolean> {
  const head = await tx.get(getHeadRef(uid));
  return Object.keys(headSchema.parse(head.data() ?? {}).jobs).length > 0;
}
