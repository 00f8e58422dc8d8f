import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '../../components/Band';
import { Screen } from '../../components/Screen';
import { periodName } from '../../i18n/dayWords';
import type { ScreenProps } from '../../navigation/types';
import type { ReportFormat, ReportRequest } from '../../reports';
import { FormatChoice } from '../reports/FormatChoice';
import { ReportFigures } from '../reports/ReportFigures';
import { ShareReport } from '../reports/ShareReport';

/** Shares the period and the filter that All entries shows as a file. */
export function EntriesReportScreen({
  route: { params },
}: ScreenProps<'EntriesReport'>): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const request = useMemo(
    (): ReportRequest => ({ kind: 'entries', ...params }),
    [params],
  );
  return (
    <Screen
      title={t('daybook.share')}
      body="rows"
      footer={<ShareReport request={request} format={format} />}
    >
      <FormatChoice format={format} onChange={setFormat} />
      <Band
        title={periodName(t, params.period)}
        aside={t(`daybook.filters.${params.filter ?? 'all'}`)}
      />
      <ReportFigures request={request} />
    </Screen>
  );
}
