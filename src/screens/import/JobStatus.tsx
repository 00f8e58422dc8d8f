import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { useTranslation } from '../../hooks/useTranslation';
import type { CancellableJob } from './useCancellableJob';

interface Props {
  job: CancellableJob;
  label: string;
  /** The buttons to show while the job is not running. */
  children: ReactNode;
}

export function JobStatus({ job, label, children }: Props): ReactNode {
  const { t } = useTranslation();
  return job.busy ? (
    <>
      <Progress label={label} fraction={job.fraction} />
      <Button look="outline" label={t('common.cancel')} onPress={job.cancel} />
    </>
  ) : (
    <>
      <Notice kind="error" message={job.error} />
      <Notice message={job.wasCancelled && t('importBook.cancelled')} />
      {children}
    </>
  );
}
