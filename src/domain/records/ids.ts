import { customAlphabet } from 'nanoid';

const randomId = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  16,
);

/** 95 random bits, safe in a storage key, a file name and a Firestore path. */
export function newId(): string {
  return randomId();
}
