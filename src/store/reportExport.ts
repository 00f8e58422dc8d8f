import { create } from 'zustand';
import type { ShareableFile } from '../services/files';

interface ReportExportState {
  controller?: AbortController;
  /** From 0 to 1, while the file is being made. */
  progress?: number;
  /** Finished while the user was elsewhere or the app was locked, and so not yet shared. */
  readyFile?: ShareableFile;
  error?: string;
}

/** The latest export. It outlives its form, so that the user can go back and save entries meanwhile. */
export const useReportExportStore = create<ReportExportState>(() => ({}));

/** Cancels the export if it is running, and forgets its result. */
export function clearReportExport(): void {
  useReportExportStore.getState().controller?.abort();
  useReportExportStore.setState({}, true);
}
