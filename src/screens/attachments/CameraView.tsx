import { type ReactNode, Suspense, useCallback, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { Shutter } from '../../services/photos';
import { isAppVisible } from '../../store/lock';
import { useLock } from '../../hooks/useLock';
import { PhotoStage } from './PhotoStage';

interface Props {
  onTaken(uri: string): void;
  onClose(): void;
}

export function CameraView({ onTaken, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { crashes, photos } = useServices();
  const lock = useLock();
  const shutter = useRef<Shutter>(null);
  const shot = useAction();
  const [camera, setCamera] = useState<'ready' | 'failed'>();

  const onReady = useCallback(() => setCamera('ready'), []);
  const onError = useCallback(
    (error: unknown) => {
      crashes.report(error);
      setCamera('failed');
    },
    [crashes],
  );
  const take = async (): Promise<void> => {
    const uri = await shutter.current?.takePhoto();
    if (uri) onTaken(uri);
  };

  return (
    <PhotoStage
      title={t('attachments.camera')}
      onClose={onClose}
      footer={
        <>
          <Notice
            kind="error"
            message={
              (camera === 'failed' || shot.error) &&
              t('attachments.cameraFailed')
            }
          />
          <Button
            icon="camera"
            label={t('attachments.shutter')}
            disabled={camera !== 'ready'}
            busy={shot.busy}
            onPress={() => shot.run(take)}
          />
        </>
      }
    >
      <Suspense>
        <photos.Viewfinder
          ref={shutter}
          active={isAppVisible(lock)}
          onReady={onReady}
          onError={onError}
        />
      </Suspense>
    </PhotoStage>
  );
}
