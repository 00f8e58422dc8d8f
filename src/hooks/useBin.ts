import {
  type Binnable,
  moveToBin,
  restoreFromBin,
  undoMoveToBin,
  type Work,
} from '../database';
import { showToast } from '../store/toast';
import { useBook } from './useBook';
import { useAccountGate } from './usePremiumGate';
import { useQuickChange } from './useQuickWrite';
import { useTranslation } from './useTranslation';

export interface Bin {
  /** Moves a record to the bin, and offers to undo that. Says whether it worked. */
  remove(collection: Binnable, id: string): Promise<boolean>;
  restore(collection: Binnable, id: string): Promise<void>;
}

export function useBin(): Bin {
  const { t } = useTranslation();
  const book = useBook();
  const runChange = useQuickChange();
  const runWithinLimit = useAccountGate();

  const writeRestore = async (work: Work<void>): Promise<void> => {
    await book.write(work);
    showToast({ message: t('bin.restored') });
  };

  return {
    async restore(collection, id) {
      await runChange(() =>
        runWithinLimit(tier =>
          writeRestore(tx => restoreFromBin(tx, collection, id, tier)),
        ),
      );
    },
    async remove(collection, id) {
      const moved = await runChange(() =>
        book.write(tx => moveToBin(tx, collection, id)),
      );
      if (moved)
        showToast({
          message: t('bin.moved'),
          action: {
            label: t('common.undo'),
            onPress: () =>
              runChange(() =>
                writeRestore(tx => undoMoveToBin(tx, collection, id)),
              ),
          },
        });
      return moved;
    },
  };
}
