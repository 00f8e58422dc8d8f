import { useEffect, useRef, useState } from 'react';
import type { PhotoInput } from '../../database';
import { MAX_PHOTO_BYTES, MAX_PHOTOS, PDF_MIME } from '../../domain/records';
import { Refusal } from '../../domain/records/refusal';
import { useAction } from '../../hooks/useAction';
import { useDeviceStore } from '../../hooks/useDeviceSetting';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { keepNewPhoto } from '../../sync/photoFiles';

export interface PhotoList {
  photos: readonly PhotoInput[];
  onChange(photos: readonly PhotoInput[]): void;
}

interface Adding {
  /** Compresses and keeps what `pick` gives. A picture that cannot be added holds up no other. */
  add(pick: (room: number) => Promise<string[]>): void;
  addPdf(): void;
  busy: boolean;
  error?: string;
}

/** PDF readers accept the header anywhere in the first 1,024 bytes. */
function hasPdfHeader(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');
}

export function useAddPhotos(list: PhotoList): Adding {
  const { t } = useTranslation();
  const { documents, files, photos } = useServices();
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

  const append = (photo: PhotoInput): void => {
    const all = [...latest.current.photos, photo];
    latest.current = { ...latest.current, photos: all };
    latest.current.onChange(all);
  };

  const addPdf = async (): Promise<void> => {
    setLeftOut(undefined);
    const result = await documents.pick({ maxBytes: MAX_PHOTO_BYTES });
    if (result.status === 'tooLarge') setLeftOut(t('attachments.pdfTooLarge'));
    if (result.status !== 'picked') return;
    const picked = result.document;
    if (hasPdfHeader(await documents.readBytes(picked)))
      append(await keepNewPhoto({ deviceStore, files }, picked, PDF_MIME));
    else setLeftOut(t('attachments.notPdf'));
    await documents.discard(picked);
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
          append(await keepNewPhoto({ deviceStore, files }, compressed));
        }
      }),
    addPdf: () => action.run(addPdf),
  };
}
