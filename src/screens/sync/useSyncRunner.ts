export function useSyncRunner(): void {}
