import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useBusiness, useCatalog } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';
import { type CashDay, daySummaryText } from '../../i18n/cashWords';
import { showToast } from '../../store/toast';

export function useShareDay(): (day: CashDay) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const business = useBusiness();
  const catalog = useCatalog();
  const action = useAction();
  return day =>
    action.run(() =>
      sharing
        .shareText(daySummaryText(t, business, catalog, day))
        .catch(() => showToast({ message: t('common.shareFailed') })),
    );
}
