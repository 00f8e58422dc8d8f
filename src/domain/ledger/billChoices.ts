import { sumOf } from '../money/amounts';
import {
  type AmountFormat,
  parseAmount,
  requireAmount,
} from '../money/typedAmount';
import { type Allocation, MAX_ALLOCATIONS } from '../records';
import { refuse } from '../records/refusal';

/** A ticked bill, with the amount that was typed for it. */
export interface BillChoice {
  billId: string;
  amount: string;
}

/** An amount that cannot be read counts as 0. */
export function getChoicesTotalMinor(
  choices: readonly BillChoice[],
  format: AmountFormat,
): number {
  return sumOf(
    choices,
    ({ amount }) => parseAmount(amount, format).amountMinor ?? 0,
  );
}

/** Returns undefined for no choices. Refuses an unreadable amount under its bill's id. */
export function parseBillChoices(
  choices: readonly BillChoice[],
  format: AmountFormat,
): Allocation[] | undefined {
  if (choices.length === 0) return undefined;
  if (choices.length > MAX_ALLOCATIONS) refuse('allocations', 'tooManyBills');
  return choices.map(({ billId, amount }) => ({
    billId,
    amountMinor: requireAmount(billId, amount, format),
  }));
}

export function getAllocatedMinor(
  allocations: readonly Allocation[] = [],
): number {
  return sumOf(allocations, ({ amountMinor }) => amountMinor);
}
