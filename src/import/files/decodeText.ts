import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import { ImportFileError } from '../limits';

const SAMPLE_BYTES = 32_768;

/** Invalid bytes, UTF-16 without a byte-order mark, or a non-Latin script decoded as windows-1252. */
const GARBLED = /\ufffd|(?:\0[^\0]){4}|[\u00a1-\u00ff]{4}|à[¤¥]/;

/** Decodes the encodings that spreadsheets save: UTF-8, UTF-16 with a byte-order mark, and windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes.subarray(0, SAMPLE_BYTES));
  const isUtf8 = matches.some(({ name }) => name === 'UTF-8');
  const text = legacyHookDecode(bytes, isUtf8 ? 'utf-8' : 'windows-1252');
  if (GARBLED.test(text)) throw new ImportFileError('encoding');
  return text;
}
