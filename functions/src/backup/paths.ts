import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
} from 'firebase-admin/firestore';
import type { Collection } from '../../../src/domain/records';

/** The Business record. The book's other records are in collections below it. */
export const bookAt = (uid: string): DocumentReference =>
  getFirestore().collection('businesses').doc(uid);

export const recordAt = (
  uid: string,
  collection: Collection,
  id: string,
): DocumentReference =>
  collection === 'business'
    ? bookAt(uid)
    : bookAt(uid).collection(collection).doc(id);

/** Holds the account's latest restore. */
export const backupsAt = (uid: string): DocumentReference =>
  getFirestore().collection('backups').doc(uid);

export const snapshotsAt = (uid: string): CollectionReference =>
  backupsAt(uid).collection('snapshots');

export const chunksAt = (uid: string): CollectionReference =>
  backupsAt(uid).collection('chunks');

/** Marks an account whose deletion has begun. Its other phones hold tokens that stay valid for up to an hour. */
export const closedAccountAt = (uid: string): DocumentReference =>
  getFirestore().collection('closedAccounts').doc(uid);
