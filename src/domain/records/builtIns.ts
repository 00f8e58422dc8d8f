import type { Account, Category } from '.';

export const MAIN_CASH_ID = 'cash';

const CATEGORY_NAMES = {
  rent: 'Rent',
  utilities: 'Utilities',
  salaries: 'Salaries',
  inventory: 'Inventory',
  transport: 'Transport',
  repairs: 'Repairs',
  refreshments: 'Tea and snacks',
  other: 'Other',
};

export const BUILT_IN_NAMES = { [MAIN_CASH_ID]: 'Cash', ...CATEGORY_NAMES };

export type BuiltInId = keyof typeof BUILT_IN_NAMES;

/** Time zero: an untouched built-in is the same record on every phone, and loses to any edit. */
export const UNTOUCHED_STAMP = { updatedAt: 0, editId: 'built-in' };

const untouched = { ...UNTOUCHED_STAMP, archived: false, deleted: false };

export const MAIN_CASH: Account = {
  ...untouched,
  id: MAIN_CASH_ID,
  createdAt: 0,
  name: BUILT_IN_NAMES.cash,
  kind: 'cash',
  isDefaultCash: true,
};

export const BUILT_IN_CATEGORIES: readonly Category[] = Object.entries(
  CATEGORY_NAMES,
).map(([id, name], position) => ({
  ...untouched,
  id,
  createdAt: position,
  name,
  builtIn: true,
}));

export function isUntouchedBuiltIn(record: { editId: string }): boolean {
  return record.editId === untouched.editId;
}

/** Whether an account or category still has the name it came with, and so is shown in the app's language. */
export function hasBuiltInName(record: {
  id: string;
  name: string;
}): record is { id: BuiltInId; name: string } {
  return BUILT_IN_NAMES[record.id as BuiltInId] === record.name;
}
