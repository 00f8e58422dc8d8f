export type Tier = 'free' | 'monthly' | 'yearly';

export const FREE_ACCOUNTS = 2;

/** Something that the owner is about to do. `activeAccounts` counts those there are before one is added or un-archived. */
export type LimitedUse =
  | { feature: 'accounts'; activeAccounts: number }
  | { feature: 'xlsx' | 'workbook' | 'backup' | 'helper' | 'logo' };

export type PaidFeature = LimitedUse['feature'];

/** The one place that decides what a plan allows, on the phone and on the server. */
export function planAllows(tier: Tier, use: LimitedUse): boolean {
  return (
    tier !== 'free' ||
    (use.feature === 'accounts' && use.activeAccounts < FREE_ACCOUNTS)
  );
}
