import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { customAlphabet } from 'nanoid';
import { newId } from '../records/ids';
import { asciiDigits } from '../../utils/text';

export const RECOVERY_CODE_LENGTH = 12;

/** No number of rounds would protect four digits: the keychain and the wait do. More would only slow unlocking. */
const ROUNDS = 1000;

export interface SaltedHash {
  salt: string;
  hash: string;
}

/** A PIN or a recovery code as typed: in any script's digits, with or without spaces and dashes. */
export function codeDigits(typed: string): string {
  return asciiDigits(typed).replace(/\D/g, '');
}

export function hashCode(code: string, salt = newId()): SaltedHash {
  const hash = pbkdf2(sha256, codeDigits(code), salt, { c: ROUNDS });
  return { salt, hash: bytesToHex(hash) };
}

export function isCodeRight(code: string, kept: SaltedHash): boolean {
  return hashCode(code, kept.salt).hash === kept.hash;
}

/** Such as `4821 0937 5566`. */
export function newRecoveryCode(): string {
  const digits = customAlphabet('0123456789', RECOVERY_CODE_LENGTH)();
  return digits.replace(/\d{4}(?!$)/g, '$& ');
}
