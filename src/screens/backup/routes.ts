import type { Backup } from '../../domain/backup';
import { BackupsScreen } from './BackupsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { RestoreScreen } from './RestoreScreen';

export type BackupRoutes = {
  Backups: undefined;
  Restore: Pick<Backup, 'id' | 'takenAtMs'>;
  DeleteAccount: undefined;
};

export const backupScreens = {
  Backups: BackupsScreen,
  Restore: RestoreScreen,
  DeleteAccount: DeleteAccountScreen,
};
