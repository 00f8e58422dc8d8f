import { z } from 'zod';

const saltedHashSchema = z.object({ salt: z.string(), hash: z.string() });

/**
 * The lock is a device setting that names its secrets in the keychain. So a keychain that
 * outlives the app locks nothing, one that fails opens nothing, and the recovery code works without it.
 */
export const storedLockSchema = z.object({
  secretName: z.string(),
  recovery: saltedHashSchema,
  /** Replaces `recovery` once the owner has confirmed it. Until then both work, and the keychain holds its code. */
  newRecovery: saltedHashSchema.optional(),
  helperSecretName: z.string().optional(),
  /** The latest day that is known to have begun. The helper cannot unlock on an earlier one. */
  latestDay: z.string().optional(),
  biometric: z.boolean(),
  wrongTries: z.object({ count: z.number(), lastAtMs: z.number() }).optional(),
});

export type StoredLock = z.output<typeof storedLockSchema>;
