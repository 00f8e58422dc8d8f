import type { AccountKind } from '../domain/records';
import type { IconName } from './Icon';

export const ACCOUNT_ICONS: Record<AccountKind, IconName> = {
  cash: 'cash',
  bank: 'bank-outline',
  upi: 'qrcode',
  card: 'credit-card-outline',
  other: 'wallet-outline',
};
