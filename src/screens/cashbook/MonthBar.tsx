import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalBar } from '../../components/TotalBar';
import { type CashSummary, netMinor } from '../../domain/cash/cashflow';
import type { Month } from '../../domain/calendar/days';
import { useMoney } from '../../hooks/useMoney';
import { monthName } from '../../i18n/dayWords';
import { useMovementDetails } from './useMovementDetails';

interface Props {
  month: Month;
  summary: CashSummary;
}

export function MonthBar({ month, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const { money, signedMoney } = useMoney();
  const movements = useMovementDetails(summary);
  const closing = {
    label: t('cashbook.figures.closing'),
    value: money(summary.closingMinor),
  };
  return (
    <TotalBar
      label={t('cashbook.net', { month: monthName(t, month) })}
      figure={signedMoney(netMinor(summary))}
      details={[...movements, closing]}
    />
  );
}
