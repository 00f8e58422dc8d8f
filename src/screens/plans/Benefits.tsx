import type { ReactNode } from 'react';
import { BenefitRow } from '../../components/BenefitRow';
import { FREE_ACCOUNTS, type PaidFeature } from '../../domain/plans/limits';
import { useTranslation } from '../../hooks/useTranslation';

const BENEFITS = [
  { name: 'accounts', icon: 'bank-outline' },
  { name: 'helper', icon: 'account-key-outline' },
  { name: 'backup', icon: 'history' },
  { name: 'xlsx', icon: 'microsoft-excel' },
  { name: 'logo', icon: 'storefront-outline' },
] as const;

/** What Premium is for, starting with the benefit that includes `reason`. */
export function Benefits({ reason }: { reason?: PaidFeature }): ReactNode {
  const { t } = useTranslation();
  const firstName = reason === 'workbook' ? 'xlsx' : reason;
  return [
    ...BENEFITS.filter(({ name }) => name === firstName),
    ...BENEFITS.filter(({ name }) => name !== firstName),
  ].map(({ name, icon }) => (
    <BenefitRow
      key={name}
      icon={icon}
      title={t(`plans.benefits.${name}.title`)}
      detail={t(`plans.benefits.${name}.detail`, { limit: FREE_ACCOUNTS })}
    />
  ));
}
