import type { Work } from '../database';
import { Refusal } from '../domain/records/refusal';
import { showToast } from '../store/toast';
import { useBook } from './useBook';
import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

/** For a change with no form around it: runs `change`, says whether that worked, and shows a failure as a toast. */
export function useQuickChange(): (
  change: () => Promise<unknown>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { crashes } = useServices();
  return async change => {
    try {
      await change();
      return true;
    } catch (error) {
      const [code] =
        error instanceof Refusal ? Object.values(error.problems) : [];
      if (!code) crashes.report(error);
      showToast({
        message: code ? t(`problems.${code}`) : t('common.saveFailed'),
      });
      return false;
    }
  };
}

/** `useQuickChange` for one transaction. */
export function useQuickWrite(): (work: Work<unknown>) => Promise<boolean> {
  const book = useBook();
  const runChange = useQuickChange();
  return work => runChange(() => book.write(work));
}
