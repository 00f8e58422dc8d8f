import type { Shape } from './shapes';

export const MONEY_ROLES = [
  'amount',
  'paid',
  'unpaid',
  'debit',
  'credit',
  'moneyIn',
  'moneyOut',
  'expense',
  'discount',
  'receivable',
  'payable',
  'opening',
  'balance',
] as const;

export type MoneyRole = (typeof MONEY_ROLES)[number];
export type TextRole =
  | 'date'
  | 'dueDate'
  | 'name'
  | 'phone'
  | 'partyType'
  | 'note'
  | 'billNumber'
  | 'type'
  | 'status'
  | 'category'
  | 'account'
  | 'currency';

/** What the reader takes a column for. */
export type Role = MoneyRole | TextRole | 'unused';

export function isMoneyRole(role: Role): role is MoneyRole {
  return MONEY_ROLES.some(moneyRole => moneyRole === role);
}

export const ROLES_BY_SHAPE: Record<Shape, readonly Role[]> = {
  balances: [
    'unused',
    'name',
    'phone',
    'receivable',
    'payable',
    'balance',
    'opening',
    'debit',
    'credit',
    'type',
    'partyType',
    'status',
    'date',
    'dueDate',
    'note',
    'currency',
  ],
  bills: [
    'unused',
    'name',
    'phone',
    'receivable',
    'payable',
    'balance',
    'billNumber',
    'date',
    'dueDate',
    'debit',
    'credit',
    'type',
    'partyType',
    'status',
    'note',
    'currency',
  ],
  entries: [
    'unused',
    'date',
    'name',
    'debit',
    'credit',
    'amount',
    'paid',
    'unpaid',
    'discount',
    'type',
    'note',
    'balance',
    'receivable',
    'payable',
    'opening',
    'billNumber',
    'dueDate',
    'phone',
    'partyType',
    'account',
    'category',
    'status',
    'currency',
  ],
  cash: [
    'unused',
    'date',
    'moneyIn',
    'moneyOut',
    'expense',
    'amount',
    'type',
    'note',
    'category',
    'account',
    'balance',
    'opening',
    'debit',
    'credit',
    'status',
    'currency',
  ],
  daybook: [
    'unused',
    'date',
    'name',
    'partyType',
    'type',
    'debit',
    'credit',
    'moneyIn',
    'moneyOut',
    'expense',
    'discount',
    'amount',
    'balance',
    'note',
    'category',
    'account',
    'billNumber',
    'dueDate',
    'phone',
    'status',
    'currency',
  ],
};
