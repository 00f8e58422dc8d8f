import { type AccountScope, getDaySummary } from '../../database';
import type { Day } from '../../domain/calendar/days';
import { useAction } from '../../hooks/useAction';
import { useBook, useBusiness, useCatalog } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { daySummaryText } from '../../i18n/cashWords';
import { showToast } from '../../store/toast';

/** Returns a function that shares a day's summary as a message. */
export function useShareDay(): (scope: AccountScope, date: Day) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const book = useBook();
  const business = useBusiness();
  const catalog = useCatalog();
  const action = useAction();
  const shareDay = async (scope: AccountScope, date: Day): Promise<void> => {
    const day = await book.read(tx => getDaySummary(tx, scope, date));
    await sharing.shareText(daySummaryText(t, business, catalog, day));
  };
  return (scope, date) =>
    action.run(() =>
      shareDay(scope, date).catch(() =>
        showToast({ message: t('common.shareFailed') }),
      ),
    );
}
