import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../constants/layout';
import { MAX_PHOTOS } from '../../domain/records';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { CameraView } from './CameraView';
import { type PhotoList, useAddPhotos } from './useAddPhotos';

/** The paperclip in the Entry Form's note, with the sheet and the camera that it opens. */
export function PhotoField({ photos, onChange }: PhotoList): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { add, addPdf, busy, error } = useAddPhotos({ photos, onChange });
  const [step, setStep] = useState<'source' | 'camera' | 'denied' | 'adding'>();
  const close = (): void => setStep(undefined);
  const hasRoom = photos.length < MAX_PHOTOS;
  const sheetOpen =
    step === 'source' ||
    step === 'denied' ||
    (step === 'adding' && (busy || error !== undefined));

  const openCamera = async (): Promise<void> =>
    setStep((await services.photos.requestCamera()) ? 'camera' : 'denied');
  const addFrom: typeof add = pick => {
    setStep('adding');
    add(pick);
  };

  return (
    <>
      {hasRoom && (
        <IconButton
          tone="primary"
          icon="paperclip"
          label={t(busy ? 'attachments.adding' : 'attachments.add')}
          onPress={() => busy || setStep('source')}
        />
      )}
      {/* The sheet holds the messages, which the keypad would hide, and covers Save until the photos are in. */}
      {sheetOpen && (
        <Sheet title={t('attachments.add')} onClose={close}>
          <Notice inset kind="error" message={step === 'adding' && error} />
          <Notice
            inset
            kind="warning"
            message={step === 'denied' && t('attachments.cameraDenied')}
            action={{
              label: t('common.openSettings'),
              onPress: services.links.openAppSettings,
            }}
          />
          {busy && (
            <View style={styles.progress}>
              <Progress label={t('attachments.adding')} />
            </View>
          )}
          {hasRoom && !busy && (
            <>
              <ListRow
                icon="camera-outline"
                title={t('attachments.camera')}
                onPress={openCamera}
              />
              <ListRow
                icon="image-multiple-outline"
                title={t('attachments.gallery')}
                onPress={() => addFrom(services.photos.pickFromGallery)}
              />
              <ListRow
                icon="file-pdf-box"
                title={t('attachments.pdf')}
                onPress={() => {
                  setStep('adding');
                  addPdf();
                }}
              />
            </>
          )}
        </Sheet>
      )}
      {step === 'camera' && (
        <CameraView
          onTaken={uri => addFrom(async () => [uri])}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { padding: spacing.gutter },
});
