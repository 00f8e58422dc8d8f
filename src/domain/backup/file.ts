import { z } from 'zod';

// The backup file is a stored format, described in docs/backup-file.md.

export const MANIFEST_PATH = 'gallabahi.json';

/** The part of the manifest that every format has. */
export const manifestHeaderSchema = z.object({ format: z.int() });

export const manifestSchema = manifestHeaderSchema.extend({
  createdAtMs: z.int(),
  /** The bin's clock, by which each `deletedAt` is dated. */
  binTimeMs: z.int().optional(),
  /** Each part is a JSON array of records. */
  parts: z.array(
    z.object({
      path: z.string(),
      collection: z.string(),
      recordCount: z.int(),
    }),
  ),
  attachments: z.array(z.object({ path: z.string(), id: z.string() })),
});

export type Manifest = z.output<typeof manifestSchema>;
