import { sha256 } from '@noble/hashes/sha2.js';
import { toBase64url } from '@exodus/bytes/base64.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

const ID_BYTES = 12;

/** An id that depends only on `parts`, so that every phone gives a row the same id. Changing its inputs makes old files import twice. */
export function deriveId(...parts: (string | number | undefined)[]): string {
  return `i${toBase64url(sha256(utf8ToBytes(parts.join('\n'))).subarray(0, ID_BYTES))}`;
}
