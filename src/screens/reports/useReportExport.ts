import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useBook } from '../../hooks/useBook';
import { useLockStore } from '../../hooks/useLock';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { ReportStopped } from '../../reports';
import type { Reading } from '../../reports/job';
import type { ShareableFile } from '../../services/files';
import { isAppVisible } from '../../store/lock';
import {
  clearReportExport,
  useReportExportStore,
} from '../../store/reportExport';

export interface ExportTask {
  makeFile(reading: Reading): Promise<ShareableFile>;
  /** Returns the message for a file that is over a limit. */
  describeLimit(why: 'tooLong' | 'tooManyPages'): string;
}

/** Returns a function that runs `task` and opens the share sheet. `task` must be memoised: a new one cancels the last. */
export function useReportExport(task: ExportTask): () => Promise<void> {
  const { t } = useTranslation();
  const { sharing, crashes } = useServices();
  const book = useBook();
  const lock = useLockStore();
  const hasStarted = useRef(false);
  const isFocused = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
      };
    }, []),
  );
  useEffect(() => {
    if (hasStarted.current) clearReportExport();
    return () => useReportExportStore.setState({ error: undefined });
  }, [task]);

  const describeError = (error: unknown): string => {
    if (!(error instanceof ReportStopped)) return t('reports.failed');
    return error.why === 'tooLong' || error.why === 'tooManyPages'
      ? task.describeLimit(error.why)
      : t('reports.bookKeepsChanging');
  };

  return async () => {
    const { setState } = useReportExportStore;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => {
      if (!signal.aborted) setState({ controller, progress }, true);
    };
    hasStarted.current = true;
    clearReportExport();
    onProgress(0);
    try {
      const file = await task.makeFile({ book, t, signal, onProgress });
      const isInView = isFocused.current && isAppVisible(lock.getState());
      setState(isInView ? {} : { readyFile: file }, true);
      if (isInView) await sharing.shareFile(file);
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof ReportStopped)) crashes.report(error);
      setState({ error: describeError(error) }, true);
    }
  };
}
