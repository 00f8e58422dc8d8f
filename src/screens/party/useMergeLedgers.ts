import { useEffect, useRef, useState } from 'react';
import {
  JobCancelledError,
  type MergePair,
  mergeParties,
  type PartyMerge,
  undoPartyMerge,
} from '../../database';
import { type Action, useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useQuickChange } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../store/toast';

interface LedgerMerger extends Pick<Action, 'busy' | 'error'> {
  /** From 0 to 1. */
  progress: number;
  startMerge(pair: MergePair): void;
}

/** Runs a merge and offers to undo it. Leaving the screen before the commit cancels it. */
export function useMergeLedgers(
  onMerged: (targetId: string) => void,
): LedgerMerger {
  const { t } = useTranslation();
  const book = useBook();
  const action = useAction();
  const runChange = useQuickChange();
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  const undoMerge = async (merge: PartyMerge): Promise<void> => {
    if (await runChange(() => undoPartyMerge(book, merge)))
      showToast({ message: t('merge.undone') });
  };

  const runMerge = async (pair: MergePair): Promise<void> => {
    controller.current = new AbortController();
    const { signal } = controller.current;
    try {
      const merge = await mergeParties(book, pair, {
        signal,
        onProgress: setProgress,
      });
      if (!signal.aborted) onMerged(pair.targetId);
      showToast({
        message: t('merge.done'),
        action: { label: t('common.undo'), onPress: () => undoMerge(merge) },
      });
    } catch (error) {
      if (!(error instanceof JobCancelledError)) throw error;
    }
  };

  return {
    busy: action.busy,
    error: action.error,
    progress,
    startMerge: pair => action.run(() => runMerge(pair)),
  };
}
