import { useEffect } from 'react';
import { useBook } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';
import { keptDraft } from '../../store/entryDraft';
import { syncPhotos } from '../../store/photos';
import { removeAbandonedPhotos } from '../../sync/photoFiles';

export function usePhotoSync(): void {
  const book = useBook();
  const { crashes, files, media } = useServices();
  useEffect(() => {
    removeAbandonedPhotos(
      { book, files },
      async tx => (await keptDraft.get(tx))?.photos ?? [],
    ).catch(crashes.report);
    return syncPhotos({ files, media });
  }, [book, crashes, files, media]);
}
