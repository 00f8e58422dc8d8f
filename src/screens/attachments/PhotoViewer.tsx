import type { TFunction } from 'i18next';
import { type ReactNode, useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { colors } from '../../constants/colors';
import { type Attachment, PDF_MIME } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { PdfOpener } from './PdfOpener';
import { PhotoStage } from './PhotoStage';
import { usePhotoFile } from './usePhotoFile';

export type ViewedAttachment = Pick<Attachment, 'id' | 'mime'>;

interface Props {
  attachments: readonly ViewedAttachment[];
  openId: string;
  /** With no id, the viewer closes. */
  onOpen(id?: string): void;
  onRemove?: (id: string) => void;
}

interface PictureProps {
  id: string;
  name: string;
  zoom: number;
  isPdf: boolean;
}

/** Enough to read a bill's small print. */
const CLOSE_UP = 2.5;

export function getAttachmentName(
  t: TFunction,
  attachments: readonly ViewedAttachment[],
  index: number,
): string {
  const key =
    attachments[index]?.mime === PDF_MIME ? 'numberedPdf' : 'numbered';
  return t(`attachments.${key}`, {
    number: index + 1,
    total: attachments.length,
  });
}

function Picture({ id, name, zoom, isPdf }: PictureProps): ReactNode {
  const { t } = useTranslation();
  const { uri, absent, retry } = usePhotoFile(id);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);

  if (!uri)
    return (
      <View style={styles.blank}>
        {absent ? (
          <EmptyState
            icon="image-off-outline"
            title={t(`attachments.absent.${absent}`)}
            help={t(`attachments.absent.${absent}Help`)}
            action={
              absent === 'unfetched'
                ? { label: t('common.retry'), onPress: retry }
                : undefined
            }
          />
        ) : (
          <Spinner />
        )}
      </View>
    );
  if (isPdf)
    return (
      <View style={styles.blank}>
        <PdfOpener uri={uri} />
      </View>
    );
  return (
    <ScrollView
      ref={down}
      onContentSizeChange={(_, height) =>
        down.current?.scrollTo({
          y: (height - frame.height) / 2,
          animated: false,
        })
      }
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <ScrollView
        ref={across}
        onContentSizeChange={width =>
          across.current?.scrollTo({
            x: (width - frame.width) / 2,
            animated: false,
          })
        }
        horizontal
        tabIndex={0}
      >
        <Image
          accessible
          aria-label={name}
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="scale"
          style={{ width: frame.width * zoom, height: frame.height * zoom }}
        />
      </ScrollView>
    </ScrollView>
  );
}

export function PhotoViewer({
  attachments,
  openId,
  onOpen,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [zoomed, setZoomed] = useState(false);
  const ids = attachments.map(({ id }) => id);
  const index = ids.indexOf(openId);
  const isPdf = attachments[index]?.mime === PDF_MIME;
  const name = getAttachmentName(t, attachments, index);

  const arrow = (step: 1 | -1): ReactNode =>
    ids.length > 1 && (
      <IconButton
        tone="primary"
        icon={step > 0 ? 'arrow-right' : 'arrow-left'}
        label={t(step > 0 ? 'attachments.next' : 'attachments.previous')}
        onPress={() => {
          setZoomed(false);
          onOpen(ids.at((index + step) % ids.length));
        }}
      />
    );

  return (
    <PhotoStage
      title={name}
      onClose={() => onOpen()}
      actions={
        onRemove && (
          <IconButton
            icon="delete-outline"
            label={t(isPdf ? 'attachments.removePdf' : 'attachments.remove')}
            onPress={() => onRemove(openId)}
          />
        )
      }
      footer={
        <View style={styles.controls}>
          {arrow(-1)}
          {isPdf ? (
            <View style={styles.zoom} />
          ) : (
            <Button
              look="link"
              icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={t(zoomed ? 'attachments.zoomOut' : 'attachments.zoomIn')}
              onPress={() => setZoomed(!zoomed)}
              style={styles.zoom}
            />
          )}
          {arrow(1)}
        </View>
      }
    >
      <Picture
        key={openId}
        id={openId}
        name={name}
        isPdf={isPdf}
        zoom={zoomed ? CLOSE_UP : 1}
      />
    </PhotoStage>
  );
}

const styles = StyleSheet.create({
  blank: { flex: 1, justifyContent: 'center', backgroundColor: colors.band },
  controls: { flexDirection: 'row' },
  zoom: { flex: 1 },
});
