import { type ReactNode, useMemo } from 'react';
import { Band } from '../../components/Band';
import { Intro } from '../../components/Intro';
import { ListRow } from '../../components/ListRow';
import { businessOf, summarise } from '../../domain/backup/copy';
import { SUMMARY_TOTALS } from '../../domain/backup/protocol';
import { useTranslation } from '../../hooks/useTranslation';
import { timeName } from '../../i18n/dayWords';
import { formatMoney } from '../../i18n/money';
import type { OpenedBackupFile } from '../../sync/backupFile/open';

/** The totals of a file, for a phone that has no book to compare it with. */
export function FileContents({ file }: { file: OpenedBackupFile }): ReactNode {
  const { t } = useTranslation();
  const summary = useMemo(() => summarise(file.copy), [file]);
  return (
    <>
      <Intro
        headline={businessOf(file.copy).name}
        detail={t('backup.restore.of', { when: timeName(t, file.createdAtMs) })}
      />
      <Band title={t('backupFile.contents')} />
      {SUMMARY_TOTALS.map(total => (
        <ListRow
          key={total}
          title={t(`backup.totals.${total}`)}
          figure={formatMoney(summary[total], summary.currency)}
        />
      ))}
      <ListRow
        title={t('backup.counts.entries', { count: summary.entries })}
        details={[
          t('backup.counts.parties', { count: summary.parties }),
          t('backup.counts.attachments', { count: summary.photos }),
        ]}
      />
    </>
  );
}
