import type { IconName } from './Icon';

const BUILT_IN_ICONS = new Map<string | undefined, IconName>([
  ['rent', 'storefront-outline'],
  ['utilities', 'lightning-bolt-outline'],
  ['salaries', 'account-cash-outline'],
  ['inventory', 'package-variant-closed'],
  ['transport', 'truck-outline'],
  ['repairs', 'wrench-outline'],
  ['refreshments', 'coffee-outline'],
]);

export function getCategoryIcon(categoryId: string | undefined): IconName {
  return BUILT_IN_ICONS.get(categoryId) ?? 'tag-outline';
}
