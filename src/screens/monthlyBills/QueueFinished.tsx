import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { saveBillRun } from '../../database';
import {
  type BillProgress,
  type BillRun,
  omitSkipped,
} from '../../domain/messages/billQueue';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { monthName } from '../../i18n/dayWords';
import { showToast } from '../../store/toast';

interface Props {
  run: BillRun;
  progress: BillProgress;
}

export function QueueFinished({ run, progress }: Props): ReactNode {
  const { openedCount, skippedCount } = progress;
  const { t } = useTranslation();
  const write = useQuickWrite();
  const saveOutcomes = (outcomes: BillRun['outcomes']): Promise<boolean> =>
    write(tx => saveBillRun(tx, run.month, { outcomes }));
  const restartRun = async (): Promise<void> => {
    if (await saveOutcomes({}))
      showToast({
        message: t('monthlyBills.restarted'),
        action: {
          label: t('common.undo'),
          onPress: () => saveOutcomes(run.outcomes),
        },
      });
  };
  return (
    <EmptyState
      icon="check-all"
      title={t('monthlyBills.finished', { month: monthName(t, run.month) })}
      help={t('monthlyBills.finishedHelp', { openedCount, skippedCount })}
      action={
        skippedCount > 0
          ? {
              label: t('monthlyBills.resumeSkipped'),
              onPress: () => saveOutcomes(omitSkipped(run)),
            }
          : { label: t('monthlyBills.restart'), onPress: restartRun }
      }
    />
  );
}
