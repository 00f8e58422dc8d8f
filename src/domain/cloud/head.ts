import { z } from 'zod';

/** Below the account's Business document. It holds the head, and the shards of its `changeCount`. */
export const SYNC_COLLECTION = 'sync';
export const HEAD_ID = 'head';

/** Tells a phone whether there is anything to fetch. */
export const headSchema = z.object({
  /** Rises in the same commit as every write to the book or to the other two fields. */
  changeCount: z.int().catch(0),
  /** The chunk count of each journal whose records may not all be published yet, by its id. */
  jobs: z.record(z.string(), z.int()).catch({}),
  /** Rises when the server changes the account's entitlement. */
  planVersion: z.int().catch(0),
});

export type Head = z.output<typeof headSchema>;
