import { z } from 'zod';
import { entitlementSchema, PLAN_IDS } from '../../domain/plans/entitlement';

export const cloudUserSchema = z.object({ uid: z.string(), email: z.string() });

/** Stored before the store is opened, and until the server has answered, so that a crash at any step loses no payment. */
const openPurchaseSchema = z.union([
  z.object({ step: z.enum(['started', 'pending']), planId: z.enum(PLAN_IDS) }),
  z.object({
    step: z.literal('paid'),
    planId: z.enum(PLAN_IDS),
    receipt: z.string(),
  }),
]);

export type OpenPurchase = z.output<typeof openPurchaseSchema>;

/** Why a purchase that was left to finish in the background failed. */
const lateFailureSchema = z.object({
  problem: z.enum(['paymentFailed', 'receiptInvalid', 'receiptTaken']),
  atMs: z.number(),
});

export type LateFailure = z.output<typeof lateFailureSchema>;

const planSchema = z.object({
  entitlement: entitlementSchema,
  /** The server's time when it gave `entitlement`. */
  checkedAtMs: z.number().default(0),
  clock: z.object({
    nowMs: z.number(),
    phoneMs: z.number(),
    offsetMs: z.number(),
  }),
});

/** One value, so that the user and the user's plan change together. */
export const storedAccountSchema = z.object({
  user: cloudUserSchema.optional(),
  /** The account that the server signed out, as after a change of password on another phone. */
  lost: z
    .object({
      email: z.string(),
      atMs: z.number(),
      uid: z.string().optional(),
      /** Undefined until the server has been asked. */
      isDeleted: z.boolean().optional(),
    })
    .optional(),
  plan: planSchema.optional(),
  /** By uid: a payment waits for the account that made it. */
  purchases: z.record(z.string(), openPurchaseSchema.optional()).optional(),
  lateFailure: lateFailureSchema.optional(),
});

export type StoredAccount = z.output<typeof storedAccountSchema>;
