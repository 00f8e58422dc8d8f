import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoFile } from './usePhotoFile';

interface Shown {
  id: string;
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
        {uri ? (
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
      {photos.map(({ id, caption }, index) => (
        <Thumbnail
          key={id}
          id={id}
          caption={caption}
          large={large}
          name={t('attachments.numbered', {
            number: index + 1,
            total: photos.length,
          })}
          onPress={() => setOpenId(id)}
        />
      ))}
      {openId && photos.some(({ id }) => id === openId) ? (
        <PhotoViewer
          ids={photos.map(({ id }) => id)}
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
