import { type PlanStatus, planStatusSchema } from '../domain/plans/entitlement';
import { type Call, callable } from './callable';

export const redeemReceipt: Call<{ receipt: string }, PlanStatus> = callable(
  'redeemReceipt',
  planStatusSchema,
);

export const planStatus: Call<void, PlanStatus> = callable(
  'planStatus',
  planStatusSchema,
);
