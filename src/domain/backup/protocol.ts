import { z } from 'zod';
import { PARTY_TYPES } from '../records';

/** `safety` is the one that the server takes before a restore. */
export const BACKUP_KINDS = ['daily', 'manual', 'safety'] as const;
export const RESTORE_MODES = ['merge', 'replace'] as const;

/** Why a function said no. Each has a sentence under `backup.failures` in the strings. */
export const BACKUP_REFUSALS = [
  'premiumNeeded',
  'noBook',
  'backupGone',
  'bookChanged',
  'restoreUnfinished',
  'jobUnfinished',
  'signInAgain',
  'accountClosed',
] as const;

export const SUMMARY_TOTALS = [
  'toReceiveMinor',
  'toPayMinor',
  'cashInHandMinor',
] as const;

const summarySchema = z.object({
  currency: z.string(),
  parties: z.int(),
  entries: z.int(),
  photos: z.int(),
  toReceiveMinor: z.int(),
  toPayMinor: z.int(),
  cashInHandMinor: z.int(),
});

export const backupSchema = z.object({
  id: z.string(),
  kind: z.enum(BACKUP_KINDS),
  /** By the server's clock. */
  takenAtMs: z.int(),
  summary: summarySchema,
});

/** It is finished when `done` reaches `total`. Both count records. */
export const restoreSchema = z.object({
  restoreId: z.string(),
  backupId: z.string(),
  mode: z.enum(RESTORE_MODES),
  done: z.int(),
  total: z.int(),
});

export const backupListSchema = z.object({
  /** Newest first. */
  backups: z.array(backupSchema),
  unfinished: restoreSchema.nullable(),
});

const movesSchema = z.object({
  back: z.int(),
  changed: z.int(),
  /** Goes to the bin, by itself or with its owner. */
  removed: z.int(),
  archived: z.int(),
  /** Deleted by itself from a collection that the bin does not list. */
  erased: z.int(),
});

const standingSchema = z.object({
  type: z.enum(PARTY_TYPES),
  balanceMinor: z.int(),
});

const previewSchema = z.object({
  /** Stands for exactly these changes. A restore that would make others is refused. */
  restoreId: z.string(),
  /** How many records it writes. */
  edits: z.int(),
  before: summarySchema,
  after: summarySchema,
  moves: z.object({
    parties: movesSchema,
    entries: movesSchema,
    attachments: movesSchema,
    repeats: movesSchema,
    accounts: movesSchema,
    categories: movesSchema,
  }),
  profileChanges: z.boolean(),
  /** The largest changes only. `balancesChanged` counts them all. */
  balances: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      before: standingSchema,
      after: standingSchema,
    }),
  ),
  balancesChanged: z.int(),
});

export const previewsSchema = z.record(z.enum(RESTORE_MODES), previewSchema);

const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/);

export const backupRequestSchema = z.discriminatedUnion('kind', [
  /** A request that arrives twice has one `requestId`, and makes one backup. */
  z.strictObject({ kind: z.literal('manual'), requestId: id.max(64) }),
  /** The day is the server's, in the phone's time zone. */
  z.strictObject({
    kind: z.literal('daily'),
    utcOffsetMinutes: z.int().min(-720).max(840),
  }),
]);

export const previewRequestSchema = z.strictObject({ backupId: id });

export const restoreRequestSchema = z.strictObject({
  restoreId: id,
  backupId: id,
  mode: z.enum(RESTORE_MODES),
});

export const removablePhotosSchema = z.array(
  z.object({ id: z.string(), remoteKey: z.string().optional() }),
);

export type BackupKind = (typeof BACKUP_KINDS)[number];
export type RestoreMode = (typeof RESTORE_MODES)[number];
export type BackupRefusal = (typeof BACKUP_REFUSALS)[number];
export type BookSummary = z.output<typeof summarySchema>;
export type Backup = z.output<typeof backupSchema>;
export type BackupList = z.output<typeof backupListSchema>;
export type BackupRequest = z.output<typeof backupRequestSchema>;
export type Moves = z.output<typeof movesSchema>;
export type RestorePreview = z.output<typeof previewSchema>;
export type RestorePreviews = z.output<typeof previewsSchema>;
export type RestoreRequest = z.output<typeof restoreRequestSchema>;
export type Restore = z.output<typeof restoreSchema>;
export type RemovablePhoto = z.output<typeof removablePhotosSchema>[number];

export function isFinished({ done, total }: Restore): boolean {
  return done >= total;
}
