import { z } from 'zod';
import { MAX_PHOTO_BYTES, PDF_MIME } from './constants';
import { because, id, kept } from './fields';

/** A photo's file is named after its id, so no local path is stored. It is uploaded once it has a `remoteKey`. */
export const attachmentSchema = z.strictObject({
  ...kept,
  entryId: id,
  mime: z.enum(['image/jpeg', PDF_MIME]),
  sizeBytes: z.int().positive().max(MAX_PHOTO_BYTES, because('photoTooLarge')),
  remoteKey: z.string().min(1).max(500).optional(),
});

export type Attachment = z.output<typeof attachmentSchema>;

/** A photo whose file is already in the app's storage. */
export type PhotoInput = Pick<Attachment, 'id' | 'mime' | 'sizeBytes'>;
