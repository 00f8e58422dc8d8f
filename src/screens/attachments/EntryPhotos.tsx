import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Band } from '../../components/Band';
import { Chips } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { listAttachments } from '../../database';
import { useBookSession } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useCloudUser } from '../../hooks/useCloudUser';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { uploadStateOf, useFailedUploads } from '../../store/photos';
import { Thumbnails } from './Thumbnails';

interface Props {
  entryId: string;
}

export function EntryPhotos({ entryId }: Props): ReactNode {
  const { t } = useTranslation();
  const { trySync } = useBookSession().sync;
  const { firebase, media } = useServices();
  const user = useCloudUser();
  const failedIds = useFailedUploads();
  const query = useBookQuery(tx => listAttachments(tx, entryId), [entryId]);
  if (query.status === 'failed') return <QueryState query={query} />;
  if (!query.data?.length) return null;

  const canUpload = firebase && media;
  const uploads = canUpload && user;
  const photos = query.data.map(photo => {
    const state = uploadStateOf(photo, failedIds);
    return {
      id: photo.id,
      mime: photo.mime,
      state,
      caption: uploads && t(`attachments.upload.${state}`),
    };
  });

  return (
    <>
      <Band title={t('attachments.title')} />
      <View style={styles.photos}>
        <Chips>
          <Thumbnails large photos={photos} />
        </Chips>
        {uploads ? (
          <Notice
            kind="warning"
            message={
              photos.some(({ state }) => state === 'failed') &&
              t('attachments.uploadFailed')
            }
            action={{ label: t('common.retry'), onPress: trySync }}
          />
        ) : (
          <Text variant="detail" tone="secondary">
            {t(`attachments.${canUpload ? 'untilSignIn' : 'stayOnPhone'}`)}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photos: { gap: spacing.small, padding: spacing.gutter },
});
