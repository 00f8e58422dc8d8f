import { useTranslation } from 'react-i18next';
import type { Detail } from '../../components/DetailRow';
import type { CashSummary } from '../../domain/cash/cashflow';
import { useMoney } from '../../hooks/useMoney';

/** The rows Opening, In and Out, with the opening balances added if there are any. */
export function useMovementDetails({
  openingMinor,
  addedMinor,
  inMinor,
  outMinor,
}: Pick<
  CashSummary,
  'openingMinor' | 'addedMinor' | 'inMinor' | 'outMinor'
>): Detail[] {
  const { t } = useTranslation();
  const { money } = useMoney();
  return [
    { label: t('cashbook.figures.opening'), value: money(openingMinor) },
    ...(addedMinor === 0
      ? []
      : [{ label: t('cashbook.figures.added'), value: money(addedMinor) }]),
    { label: t('cashbook.figures.in'), value: money(inMinor), tone: 'in' },
    { label: t('cashbook.figures.out'), value: money(outMinor), tone: 'out' },
  ];
}
