export function useCloudSession(): void {}
