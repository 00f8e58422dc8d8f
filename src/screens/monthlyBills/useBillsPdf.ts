import { useEffect, useRef, useState } from 'react';
import { refuse } from '../../domain/records/refusal';
import { useBook } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import {
  type BillsPdf,
  type BillsRequest,
  makeBillsPdf,
} from '../../reports/monthlyBills';
import { ReportStopped } from '../../reports/request';

interface BillsPdfJob {
  /** From 0 to 1, while a file is being made. */
  progress?: number;
  /** Resolves to undefined if the component unmounts first. */
  makePdf(request: BillsRequest): Promise<BillsPdf | undefined>;
}

export function useBillsPdf(): BillsPdfJob {
  const { t } = useTranslation();
  const { pdf } = useServices();
  const book = useBook();
  const controller = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<number>();
  useEffect(() => () => controller.current?.abort(), []);

  return {
    progress,
    async makePdf(request) {
      controller.current = new AbortController();
      const { signal } = controller.current;
      setProgress(0);
      try {
        const reading = { book, t, signal, onProgress: setProgress };
        const result = await makeBillsPdf(request, reading, pdf);
        return signal.aborted ? undefined : result;
      } catch (error) {
        if (signal.aborted) return undefined;
        if (error instanceof ReportStopped) refuse('record', 'billTooLong');
        throw error;
      } finally {
        setProgress(undefined);
      }
    },
  };
}
