import { type Backup, BACKUP_KINDS, type BackupKind } from './protocol';

/** How many of each kind are kept, and for how many months the month's first. */
export const BACKUPS_KEPT: Record<BackupKind | 'months', number> = {
  daily: 30,
  manual: 10,
  safety: 10,
  months: 12,
};

/** It goes by count, not by age, so a shop that was shut for a year still has its backups. */
export function keptBackupIds(
  backups: readonly Pick<Backup, 'id' | 'kind' | 'takenAtMs'>[],
): Set<string> {
  const newestFirst = [...backups].sort((a, b) => b.takenAtMs - a.takenAtMs);
  const firstOfMonth = new Map(
    newestFirst.map(backup => [
      new Date(backup.takenAtMs).toISOString().slice(0, 7),
      backup,
    ]),
  );
  return new Set(
    [
      ...[...firstOfMonth.values()].slice(0, BACKUPS_KEPT.months),
      ...BACKUP_KINDS.flatMap(kind =>
        newestFirst
          .filter(backup => backup.kind === kind)
          .slice(0, BACKUPS_KEPT[kind]),
      ),
    ].map(({ id }) => id),
  );
}
