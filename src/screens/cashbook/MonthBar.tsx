import type { ReactNode } from 'react';
import { TotalBar } from '../../components/TotalBar';
import { type CashSummary, netMinor } from '../../domain/cash/cashflow';
import type { Month } from '../../domain/calendar/days';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { listCashFigures } from '../../i18n/cashWords';
import { monthName } from '../../i18n/dayWords';

interface Props {
  month: Month;
  summary: CashSummary;
}

export function MonthBar({ month, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const { money, signedMoney } = useMoney();
  const details = listCashFigures(t, useCatalog().categories, summary)
    .filter(figure => !figure.isPart)
    .map(({ label, amountMinor, direction }) => ({
      label,
      value: money(amountMinor),
      tone: direction,
    }));
  return (
    <TotalBar
      label={t('cashbook.net', { month: monthName(t, month) })}
      figure={signedMoney(netMinor(summary))}
      details={details}
    />
  );
}
