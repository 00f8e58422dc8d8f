import { useTranslation } from 'react-i18next';
import { type Binnable, moveToBin, restoreFromBin } from '../database';
import { showToast } from '../store/toast';
import { usePlan } from './usePlan';
import { useQuickWrite } from './useQuickWrite';

export interface Bin {
  /** Moves a record to the bin, and offers to undo that. Says whether it worked. */
  remove(collection: Binnable, id: string): Promise<boolean>;
  restore(collection: Binnable, id: string): Promise<void>;
}

export function useBin(): Bin {
  const { t } = useTranslation();
  const write = useQuickWrite();
  const tier = usePlan();

  const restore: Bin['restore'] = async (collection, id) => {
    if (await write(tx => restoreFromBin(tx, collection, id, tier)))
      showToast({ message: t('bin.restored') });
  };

  return {
    restore,
    async remove(collection, id) {
      const moved = await write(tx => moveToBin(tx, collection, id));
      if (moved)
        showToast({
          message: t('bin.moved'),
          action: {
            label: t('common.undo'),
            onPress: () => restore(collection, id),
          },
        });
      return moved;
    },
  };
}
