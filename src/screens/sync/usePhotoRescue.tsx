import { type ReactNode, useState } from 'react';
import { MissingPhotosDialog } from '../../components/MissingPhotosDialog';
import type { Action } from '../../hooks/useAction';
import { useBookSession } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';

type Relink = () => Promise<unknown>;

interface PhotoRescue {
  /** Fetches the photos that only the book's former account has, then runs `relink`. If some cannot be fetched, the owner decides. */
  runAfterFetch(relink: Relink): void;
  dialog: ReactNode;
}

export function usePhotoRescue(action: Action): PhotoRescue {
  const { t } = useTranslation();
  const { linker } = useBookSession();
  const [blocked, setBlocked] = useState<{
    missingCount: number;
    relink: Relink;
  }>();
  const closeDialog = (): void => setBlocked(undefined);

  const runAfterFetch = (relink: Relink): void => {
    closeDialog();
    action.run(async () => {
      const missingCount = await linker.fetchPhotos();
      if (missingCount > 0) setBlocked({ missingCount, relink });
      else await relink();
    });
  };

  const dialog = blocked && (
    <MissingPhotosDialog
      missingCount={blocked.missingCount}
      message={t('sync.link.photosMissingHelp')}
      continueLabel={t('sync.link.withoutPhotos')}
      onRetry={() => runAfterFetch(blocked.relink)}
      onContinue={() => {
        closeDialog();
        action.run(blocked.relink);
      }}
      onClose={closeDialog}
    />
  );
  return { runAfterFetch, dialog };
}
