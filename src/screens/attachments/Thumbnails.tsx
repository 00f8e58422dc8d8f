import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { PDF_MIME } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import {
  getAttachmentName,
  PhotoViewer,
  type ViewedAttachment,
} from './PhotoViewer';
import { usePhotoFile } from './usePhotoFile';

interface Shown extends ViewedAttachment {
  caption?: string;
}

interface Props {
  photos: readonly Shown[];
  /** Large ones show their captions. Small ones are as high as a chip. */
  large?: boolean;
  onRemove?: (id: string) => void;
}

interface ThumbnailProps extends Shown, Pick<Props, 'large'> {
  name: string;
  onPress(): void;
}

function Thumbnail({
  id,
  mime,
  caption,
  name,
  large,
  onPress,
}: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { uri, absent } = usePhotoFile(id);
  const words = absent ? t(`attachments.absent.${absent}`) : caption;
  const side = large ? 2 * sizes.touch : sizes.touch;
  return (
    <Touchable
      aria-label={words ? `${name}, ${words}` : name}
      onPress={() => onPress()}
      style={styles.thumbnail}
    >
      <View style={[styles.frame, { width: side, height: side }]}>
        {uri && mime === PDF_MIME ? (
          <Icon name="file-pdf-box" size={side / 2} tone="out" />
        ) : uri ? (
          <Image
            source={{ uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        ) : absent ? (
          <Icon name="image-off-outline" tone="secondary" />
        ) : (
          <View aria-hidden>
            <ActivityIndicator color={colors.primary} />
          </View>
        )}
      </View>
      {large && words ? (
        <Text variant="detail" tone="secondary">
          {words}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** Goes in a wrapping row. A tap opens the viewer. */
export function Thumbnails({ photos, large, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  return (
    <>
      {photos.map(({ id, mime, caption }, index) => (
        <Thumbnail
          key={id}
          id={id}
          mime={mime}
          caption={caption}
          large={large}
          name={getAttachmentName(t, photos, index)}
          onPress={() => setOpenId(id)}
        />
      ))}
      {openId && photos.some(({ id }) => id === openId) ? (
        <PhotoViewer
          attachments={photos}
          openId={openId}
          onOpen={setOpenId}
          onRemove={onRemove}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { gap: spacing.tiny },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.control,
    backgroundColor: colors.band,
  },
});
