import { useCallback, useState } from 'react';
import { roundAdjustments, saveAdjustments } from '../../database';
import type { Adjustment, Adjustments } from '../../domain/repeats/round';
import { useBook } from '../../hooks/useBook';
import { useBookSnapshot } from '../../hooks/useBookQuery';
import { useServices } from '../../hooks/useServices';

interface LiveAdjustments {
  adjustments: Adjustments;
  /** Keeps its identity between renders. */
  adjust(occurrenceId: string, adjustment: Adjustment): void;
}

/** The round's ticks and quantities. A change shows at once, and is stored in the background. */
export function useAdjustments(): LiveAdjustments {
  const book = useBook();
  const { crashes } = useServices();
  const stored = useBookSnapshot(roundAdjustments.get).data;
  const [changes, setChanges] = useState<Adjustments>({});
  const adjust = useCallback(
    (occurrenceId: string, adjustment: Adjustment) => {
      const change = { [occurrenceId]: adjustment };
      setChanges(earlier => ({ ...earlier, ...change }));
      book.write(tx => saveAdjustments(tx, change)).catch(crashes.report);
    },
    [book, crashes],
  );
  return { adjustments: { ...stored, ...changes }, adjust };
}
