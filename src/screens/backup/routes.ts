export type BackupRoutes = Record<never, never>;

export const backupScreens = {};
