import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { ShareableFile } from '../../services/files';
import {
  clearReportExport,
  useReportExportStore,
} from '../../store/reportExport';

/** The progress, the error or the finished file of the latest export. */
export function ExportStatus(): ReactNode {
  const { t } = useTranslation();
  const { sharing, crashes } = useServices();
  const { progress, readyFile, error } = useReportExportStore();

  const shareReadyFile = (file: ShareableFile): void => {
    clearReportExport();
    sharing.shareFile(file).catch(shareError => {
      crashes.report(shareError);
      useReportExportStore.setState({ error: t('reports.failed') });
    });
  };
  if (error)
    return (
      <Notice kind="error" message={error} onDismiss={clearReportExport} />
    );
  if (readyFile)
    return (
      <Notice
        message={t('reports.ready')}
        action={{
          label: t('reports.shareReady'),
          onPress: () => shareReadyFile(readyFile),
        }}
        onDismiss={clearReportExport}
      />
    );
  if (progress === undefined) return null;
  return (
    <>
      <Progress label={t('reports.making')} fraction={progress} />
      <Button
        look="link"
        label={t('common.cancel')}
        onPress={clearReportExport}
      />
    </>
  );
}
