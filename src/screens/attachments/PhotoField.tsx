import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../constants/layout';
import { MAX_PHOTOS } from '../../domain/records';
import { useServices } from '../../hooks/useServices';
import { CameraView } from './CameraView';
import { Thumbnails } from './Thumbnails';
import { type PhotoList, useAddPhotos } from './useAddPhotos';

/** Its parts take their places in the Entry Form's wrapping row of chips. */
export function PhotoField({ photos, onChange }: PhotoList): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { add, busy, error } = useAddPhotos({ photos, onChange });
  const [step, setStep] = useState<'source' | 'camera' | 'denied' | 'adding'>();
  const close = (): void => setStep(undefined);

  const openCamera = async (): Promise<void> =>
    setStep((await services.photos.requestCamera()) ? 'camera' : 'denied');
  const addFrom: typeof add = pick => {
    setStep('adding');
    add(pick);
  };

  return (
    <>
      {photos.length < MAX_PHOTOS && (
        <Chip
          look="accent"
          icon={busy ? 'timer-sand' : 'paperclip'}
          label={t(busy ? 'attachments.adding' : 'attachments.add')}
          onPress={() => busy || setStep('source')}
        />
      )}
      <Thumbnails
        photos={photos}
        onRemove={id => onChange(photos.filter(photo => photo.id !== id))}
      />
      {step === 'denied' && (
        <View style={styles.line}>
          <Notice
            kind="warning"
            message={t('attachments.cameraDenied')}
            action={{
              label: t('common.openSettings'),
              onPress: services.links.openAppSettings,
            }}
          />
        </View>
      )}
      {error && step !== 'denied' ? (
        <View style={styles.line}>
          <Notice kind="error" message={error} />
        </View>
      ) : null}

      {step === 'source' && (
        <Sheet title={t('attachments.add')} onClose={close}>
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
        </Sheet>
      )}
      {step === 'camera' && (
        <CameraView
          onTaken={uri => addFrom(async () => [uri])}
          onClose={close}
        />
      )}
      {/* It covers Save, which would leave out a photo that is still being compressed. */}
      {step === 'adding' && busy && (
        <Sheet title={t('attachments.add')} onClose={close}>
          <View style={styles.progress}>
            <Progress label={t('attachments.adding')} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%' },
  progress: { padding: spacing.gutter },
});
