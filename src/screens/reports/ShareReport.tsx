import type { TFunction } from 'i18next';
import { type ReactNode, useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import {
  makeReport,
  MAX_PDF_PAGES,
  MAX_ROWS,
  type ReportFormat,
  type ReportKind,
  type ReportRequest,
} from '../../reports';
import { ExportFooter } from './ExportFooter';
import type { ExportTask } from './useReportExport';

interface Props {
  /** It must be memoised. */
  request: ReportRequest;
  format: ReportFormat;
}

/** A shorter period does not make these shorter. */
const BALANCE_REPORTS: readonly ReportKind[] = [
  'customers',
  'suppliers',
  'openBills',
];

function getAdvice(
  t: TFunction,
  kind: ReportKind,
  format: ReportFormat,
): string {
  if (format !== 'pdf') return t('reports.instead.shorter');
  return t(
    BALANCE_REPORTS.includes(kind)
      ? 'reports.instead.csvOnly'
      : 'reports.instead.csv',
  );
}

export function ShareReport({ request, format }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const task = useMemo(
    (): ExportTask => ({
      makeFile: reading => makeReport(request, format, reading, services),
      describeLimit(why) {
        const cause =
          why === 'tooManyPages'
            ? t('reports.tooManyPages', { pages: MAX_PDF_PAGES })
            : t('reports.tooLong', {
                rows: MAX_ROWS[format].toLocaleString('en'),
                format: t(`reports.formats.${format}`),
              });
        return `${cause} ${getAdvice(t, request.kind, format)}`;
      },
    }),
    [request, format, services, t],
  );
  return (
    <ExportFooter
      task={task}
      format={format}
      feature={format === 'xlsx' ? format : undefined}
    />
  );
}
