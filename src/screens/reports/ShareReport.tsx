import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import type { ReportFormat, ReportRequest } from '../../reports';
import { useReportExport } from './useReportExport';

interface Props {
  request: ReportRequest;
  format: ReportFormat;
}

export function ShareReport({ request, format }: Props): ReactNode {
  const { t } = useTranslation();
  const runWithPremium = usePremiumGate();
  const { progress, waiting, error, share, cancel } = useReportExport(
    request,
    format,
  );
  const busy = progress !== undefined;

  const start = (): Promise<void> =>
    format === 'xlsx' ? runWithPremium({ feature: format }, share) : share();
  return (
    <>
      <Notice kind="error" message={error} />
      <Notice
        message={waiting && t('reports.ready')}
        action={{
          label: t('reports.shareReady'),
          onPress: () => share(waiting),
        }}
      />
      {/* Cancel does not take Share's place, where a double tap would land on it. */}
      {busy && <Progress label={t('reports.making')} fraction={progress} />}
      {busy && (
        <Button look="link" label={t('common.cancel')} onPress={cancel} />
      )}
      <Button
        icon="share-variant"
        label={t('reports.share', { format: t(`reports.formats.${format}`) })}
        busy={busy}
        onPress={start}
      />
    </>
  );
}
