import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBook } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';
import {
  makeReport,
  MAX_ROWS,
  type ReportFormat,
  type ReportRequest,
  ReportStopped,
} from '../../reports';
import type { ShareableFile } from '../../services/files';
import { isAppVisible } from '../../store/lock';
import { useLockStore } from '../../hooks/useLock';

interface ExportState {
  /** From 0 to 1, while the file is being made. */
  progress?: number;
  /** Finished while the user was elsewhere or the app was locked, and so not yet shared. */
  waiting?: ShareableFile;
  error?: string;
}

export interface ReportExport extends ExportState {
  /** Makes the file afresh, unless it is given one. */
  share(made?: ShareableFile): Promise<void>;
  cancel(): void;
}

function failureWords(
  t: TFunction,
  error: unknown,
  { kind }: ReportRequest,
  format: ReportFormat,
): string {
  if (!(error instanceof ReportStopped)) return t('reports.failed');
  if (error.why !== 'tooLong') return t('reports.bookKeepsChanging');
  const listsParties = kind === 'customers' || kind === 'suppliers';
  const instead =
    format === 'csv' ? 'shorter' : listsParties ? 'csvOnly' : 'csv';
  const limit = {
    rows: MAX_ROWS[format].toLocaleString('en'),
    format: t(`reports.formats.${format}`),
  };
  return `${t('reports.tooLong', limit)} ${t(`reports.instead.${instead}`)}`;
}

/** Makes a report and opens the share sheet. A change of request or format cancels one that is under way. */
export function useReportExport(
  request: ReportRequest,
  format: ReportFormat,
): ReportExport {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const book = useBook();
  const lock = useLockStore();
  const running = useRef<AbortController>(undefined);
  const [state, setState] = useState<ExportState>({});

  const cancel = (): void => {
    running.current?.abort();
    setState({});
  };
  useEffect(() => cancel, [request, format]);

  const share = async (made?: ShareableFile): Promise<void> => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const onProgress = (progress: number): void => {
      if (!signal.aborted) setState({ progress });
    };
    onProgress(0);
    try {
      const file =
        made ??
        (await makeReport(
          request,
          format,
          { book, t, signal, onProgress },
          services,
        ));
      if (!navigation.isFocused() || !isAppVisible(lock.getState()))
        return setState({ waiting: file });
      setState({});
      await services.sharing.shareFile(file);
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof ReportStopped)) services.crashes.report(error);
      setState({ error: failureWords(t, error, request, format) });
    }
  };
  return { ...state, share, cancel };
}
