export function usePhotoSync(): void {}
