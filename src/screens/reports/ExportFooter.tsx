import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useTranslation } from '../../hooks/useTranslation';
import type { ReportFormat } from '../../reports';
import { useReportExportStore } from '../../store/reportExport';
import { ExportStatus } from './ExportStatus';
import { type ExportTask, useReportExport } from './useReportExport';

interface Props {
  task: ExportTask;
  format: ReportFormat;
  /** The paid feature that the file needs, if any. */
  feature?: 'xlsx' | 'workbook';
}

export function ExportFooter({ task, format, feature }: Props): ReactNode {
  const { t } = useTranslation();
  const runWithPremium = usePremiumGate();
  const runExport = useReportExport(task);
  const isRunning = useReportExportStore(
    ({ progress }) => progress !== undefined,
  );
  return (
    <>
      {/* Cancel does not take Share's place, where a double tap would land on it. */}
      <ExportStatus />
      <Button
        icon="share-variant"
        label={t('reports.share', { format: t(`reports.formats.${format}`) })}
        busy={isRunning}
        onPress={() =>
          feature ? runWithPremium({ feature }, runExport) : runExport()
        }
      />
    </>
  );
}
