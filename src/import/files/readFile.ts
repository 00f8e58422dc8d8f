import type { Documents } from '../../services/documents';
import { checkByteLimit, ImportFileError, MAX_TEXT_BYTES } from '../limits';
import type { Pause } from '../steps';
import { decodeText } from './decodeText';
import { readText } from './readText';
import type { ImportSource } from './source';

const SIGNATURES = {
  pdf: [0x25, 0x50, 0x44, 0x46],
  zip: [0x50, 0x4b, 0x03, 0x04],
  compoundFile: [0xd0, 0xcf, 0x11, 0xe0],
  jpeg: [0xff, 0xd8, 0xff],
  png: [0x89, 0x50, 0x4e, 0x47],
};

/** Chooses the reader by content, since exporters often give a file the wrong extension. */
export async function readFile(
  bytes: Uint8Array,
  fileName: string,
  pause: Pause,
): Promise<ImportSource> {
  const hasSignature = (type: keyof typeof SIGNATURES): boolean =>
    SIGNATURES[type].every((byte, index) => bytes[index] === byte);
  if (hasSignature('pdf')) throw new ImportFileError('pdf');
  if (hasSignature('jpeg') || hasSignature('png'))
    throw new ImportFileError('unsupported');
  checkByteLimit('textTooLarge', bytes.length, MAX_TEXT_BYTES);

  const text =
    hasSignature('zip') || hasSignature('compoundFile')
      ? undefined
      : decodeText(bytes);
  if (text !== undefined) {
    if (!/^\s*(?:<[a-z?!]|\[?\s*\{)/i.test(text))
      return readText(text, fileName, pause);
    if (!/<(?:ss:)?table/i.test(text)) throw new ImportFileError('unsupported');
  }
  const { checkZipDirectory, readWorkbook } = await import('./readWorkbook');
  if (hasSignature('zip')) checkZipDirectory(bytes);
  return {
    fileName,
    format: 'workbook',
    sheets: readWorkbook(text?.trim() ?? bytes),
  };
}

/** Opens the file picker and reads the chosen file. Returns undefined if the owner chooses none. */
export async function pickSource(
  documents: Documents,
  pause: Pause,
): Promise<ImportSource | undefined> {
  const result = await documents.pick({ maxBytes: MAX_TEXT_BYTES });
  if (result.status === 'tooLarge')
    checkByteLimit('textTooLarge', Infinity, MAX_TEXT_BYTES);
  if (result.status !== 'picked') return undefined;
  const { document } = result;
  const bytes = await documents
    .readBytes(document)
    .finally(() => documents.discard(document));
  await pause();
  return readFile(bytes, document.name, pause);
}
