import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoInput } from '../../database';
import { MAX_PHOTOS } from '../../domain/records';
import { Refusal } from '../../domain/records/refusal';
import { useAction } from '../../hooks/useAction';
import { useDeviceStore } from '../../hooks/useDeviceSetting';
import { useServices } from '../../hooks/useServices';
import { keepNewPhoto } from '../../sync/photoFiles';

export interface PhotoList {
  photos: readonly PhotoInput[];
  onChange(photos: readonly PhotoInput[]): void;
}

interface Adding {
  /** Compresses and keeps what `pick` gives. A picture that cannot be added holds up no other. */
  add(pick: (room: number) => Promise<string[]>): void;
  busy: boolean;
  error?: string;
}

export function useAddPhotos(list: PhotoList): Adding {
  const { t } = useTranslation();
  const { files, photos } = useServices();
  const deviceStore = useDeviceStore();
  const action = useAction(t('attachments.addFailed'));
  const [leftOut, setLeftOut] = useState<string>();

  // The form stays in use while pictures are compressed.
  const latest = useRef(list);
  useEffect(() => {
    latest.current = list;
  });

  const explain = (error: unknown): undefined => {
    setLeftOut(
      t(
        error instanceof Refusal
          ? 'problems.photoTooLarge'
          : 'attachments.unreadable',
      ),
    );
  };

  return {
    busy: action.busy,
    error: action.error ?? leftOut,
    add: pick =>
      action.run(async () => {
        setLeftOut(undefined);
        const room = MAX_PHOTOS - list.photos.length;
        // An older Android's picker ignores the limit.
        const uris = await pick(room);
        if (uris.length > room) setLeftOut(t('problems.tooManyPhotos'));
        for (const uri of uris.slice(0, room)) {
          const compressed = await photos.compress(uri).catch(explain);
          if (!compressed) continue;
          const photo = await keepNewPhoto({ deviceStore, files }, compressed);
          const all = [...latest.current.photos, photo];
          latest.current = { ...latest.current, photos: all };
          latest.current.onChange(all);
        }
      }),
  };
}
