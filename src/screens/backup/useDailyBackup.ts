export function useDailyBackup(): void {}
