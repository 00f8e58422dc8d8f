import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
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
    <Dialog
      title={t('backup.deleteAccount.photosMissing', {
        count: blocked.missingCount,
      })}
      message={t('sync.link.photosMissingHelp')}
      onClose={closeDialog}
    >
      <Button
        label={t('common.retry')}
        onPress={() => runAfterFetch(blocked.relink)}
      />
      <Button
        look="out"
        label={t('sync.link.withoutPhotos')}
        onPress={() => {
          closeDialog();
          action.run(blocked.relink);
        }}
      />
      <Button look="link" label={t('common.cancel')} onPress={closeDialog} />
    </Dialog>
  );
  return { runAfterFetch, dialog };
}
