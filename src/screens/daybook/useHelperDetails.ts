import type { Detail } from '../../components/DetailRow';
import {
  type EntryTotals,
  getCashTakenMinor,
} from '../../domain/search/entryFilters';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';

/** Returns a formatter for the totals of the helper's entries: the cash taken, each other account, and the credit sales. */
export function useHelperDetails(): (
  totals: EntryTotals,
) => [Detail, ...Detail[]] {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { accounts } = useCatalog();
  return totals => [
    {
      label: t('daybook.cashTaken'),
      value: money(getCashTakenMinor(totals, accounts)),
    },
    ...accounts.flatMap(account => {
      const takenMinor = totals.takenMinorByAccount?.[account.id];
      return takenMinor && account.kind !== 'cash'
        ? { label: nameOf(t, account), value: money(takenMinor) }
        : [];
    }),
    {
      label: t('daybook.filters.creditSales'),
      value: money(totals.amountsMinor.creditSales ?? 0),
    },
  ];
}
