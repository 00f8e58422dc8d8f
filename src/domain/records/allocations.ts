import { z } from 'zod';
import { MAX_ALLOCATIONS } from './constants';
import { amountMinor, because, id } from './fields';

const allocationSchema = z.strictObject({ billId: id, amountMinor });

/** The part of a payment that is for one chosen bill. */
export type Allocation = z.output<typeof allocationSchema>;

/** An empty list is stored as no list. */
export const allocationsSchema = z
  .array(allocationSchema)
  .max(MAX_ALLOCATIONS, because('tooManyBills'))
  .refine(
    list => new Set(list.map(({ billId }) => billId)).size === list.length,
  )
  .transform(list => (list.length > 0 ? list : undefined))
  .optional();

/** Returns `allocations` cut down to add up to at most `totalMinor`. Earlier ones are filled first. */
export function fitAllocations(
  allocations: readonly Allocation[],
  totalMinor: number,
): Allocation[] {
  const fitted: Allocation[] = [];
  let remainingMinor = totalMinor;
  for (const allocation of allocations) {
    const partMinor = Math.min(allocation.amountMinor, remainingMinor);
    if (partMinor > 0)
      fitted.push({ billId: allocation.billId, amountMinor: partMinor });
    remainingMinor -= partMinor;
  }
  return fitted;
}

/**
 * Returns the valid part of a list that the cloud's rules could check only at its ends. Allocations
 * never change a balance, so the payment counts in full whatever is dropped.
 */
export function salvageAllocations(
  items: readonly unknown[],
  totalMinor: number,
): Allocation[] {
  const allocationsByBill = new Map<string, Allocation>();
  for (const item of items) {
    const allocation = allocationSchema.safeParse(item).data;
    if (allocation && !allocationsByBill.has(allocation.billId))
      allocationsByBill.set(allocation.billId, allocation);
  }
  return fitAllocations([...allocationsByBill.values()], totalMinor);
}
