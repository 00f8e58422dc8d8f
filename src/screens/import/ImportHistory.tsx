import { type ReactNode, useState } from 'react';
import { Band } from '../../components/Band';
import { ConfirmButtons } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { undoImport } from '../../database/commands/undoImport';
import {
  type ImportSummary,
  listImports,
} from '../../database/queries/imports';
import { dayAt } from '../../domain/calendar/days';
import { useBook } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { describeCounts } from '../../import/texts';
import { JobStatus } from './JobStatus';
import { useCancellableJob } from './useCancellableJob';

function UndoDialog({
  summary,
  onClose,
}: {
  summary: ImportSummary;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const book = useBook();
  const job = useCancellableJob(t('common.saveFailed'));
  const startUndo = (): unknown =>
    job.start(options => undoImport(book, summary, options).then(onClose));
  return (
    <Dialog
      title={t('importBook.undoTitle', {
        name: summary.fileName || t('importBook.pasted'),
      })}
      message={t('importBook.undoMessage')}
      onClose={onClose}
    >
      <JobStatus job={job} label={t('importBook.undoing')}>
        <ConfirmButtons
          isDestructive
          confirmLabel={t('importBook.undoConfirm')}
          onConfirm={startUndo}
          onClose={onClose}
        />
      </JobStatus>
    </Dialog>
  );
}

export function ImportHistory(): ReactNode {
  const { t } = useTranslation();
  const query = useBookQuery(listImports, []);
  const [selected, setSelected] = useState<ImportSummary>();
  if (!query.data) return <QueryState query={query} />;
  return (
    <>
      {query.data.length > 0 && <Band title={t('importBook.history')} />}
      {query.data.map(summary => (
        <ListRow
          key={summary.id}
          title={summary.fileName || t('importBook.pasted')}
          details={[
            dayName(t, dayAt(summary.importedAt)),
            describeCounts(t, summary.partyCount, summary.entryCount),
          ]}
          figure={t(summary.undoneAt ? 'importBook.undone' : 'importBook.undo')}
          figureTone={summary.undoneAt ? 'secondary' : 'primary'}
          onPress={summary.undoneAt ? undefined : () => setSelected(summary)}
        />
      ))}
      {selected && (
        <UndoDialog summary={selected} onClose={() => setSelected(undefined)} />
      )}
    </>
  );
}
