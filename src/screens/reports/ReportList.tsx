import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Band } from '../../components/Band';
import type { IconName } from '../../components/Icon';
import { ListRow, MenuRow } from '../../components/ListRow';
import { planAllows } from '../../domain/plans/limits';
import { usePlan } from '../../hooks/usePlan';
import { usePremiumAvailable } from '../../hooks/usePremiumAvailable';
import { useTranslation } from '../../hooks/useTranslation';
import { REPORT_KINDS, type ReportKind } from '../../reports';
import { MonthlyBillsRow } from '../monthlyBills/MonthlyBillsRow';

const ICONS: Record<ReportKind, IconName> = {
  statement: 'account-details-outline',
  customers: 'account-multiple-outline',
  suppliers: 'truck-outline',
  cashbook: 'cash-multiple',
  expenses: 'chart-donut',
  entries: 'format-list-text',
  openBills: 'format-list-checks',
};

export const ReportList = memo(function ReportList(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPremiumAvailable = usePremiumAvailable();
  const hasWorkbook = planAllows(usePlan(), { feature: 'workbook' });
  return (
    <>
      <Band title={t('reports.makeFile')} />
      <MonthlyBillsRow />
      {REPORT_KINDS.map(kind => (
        <MenuRow
          key={kind}
          icon={ICONS[kind]}
          title={t(`reports.titles.${kind}`)}
          onPress={() => navigate('Report', { kind })}
        />
      ))}
      {isPremiumAvailable && (
        <ListRow
          icon="microsoft-excel"
          title={t('reports.year.title')}
          badge={
            hasWorkbook
              ? undefined
              : { icon: 'crown-outline', label: t('reports.year.premium') }
          }
          trailingIcon="chevron-right"
          onPress={() => navigate('YearFile')}
        />
      )}
    </>
  );
});
