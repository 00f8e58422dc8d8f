import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Chips } from '../../components/Chip';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { ShopLogo } from '../../components/papers/ShopLogo';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { removeLogo, saveLogo } from '../../database';
import { MAX_LOGO_LENGTH } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useLogoUri } from '../../hooks/useLogoUri';
import { usePlan } from '../../hooks/usePlan';
import { usePremiumAvailable } from '../../hooks/usePremiumAvailable';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { Photos } from '../../services/photos';
import { currentTier } from '../../store/cloud/state';

const PREVIEW_SIZE = 64;
/** A drawn logo fits in MAX_LOGO_LENGTH at the first, and any photograph at the last. */
const LOGO_SIDES_PX = [320, 224, 160, 128];

async function encodeLogo(photos: Photos, uri: string): Promise<string> {
  for (const sidePx of LOGO_SIDES_PX) {
    const dataUri = await photos
      .encodePng(uri, sidePx)
      .catch(() => refuse('logo', 'logoUnreadable'));
    if (dataUri.length <= MAX_LOGO_LENGTH) return dataUri;
  }
  return refuse('logo', 'logoUnreadable');
}

/** Adds, changes or removes the logo. Each is saved at once. */
export function LogoEditor(): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  const book = useBook();
  const action = useAction();
  const hasLogo = Boolean(useLogoUri());
  const isFree = usePlan() === 'free';
  const isPremiumAvailable = usePremiumAvailable();
  const runWithPremium = usePremiumGate();
  const [isRemoving, setIsRemoving] = useState(false);
  if (!isPremiumAvailable && !hasLogo) return null;

  const chooseLogo = async (): Promise<void> => {
    const [uri] = await photos.pickFromGallery(1);
    if (!uri) return;
    const dataUri = await encodeLogo(photos, uri);
    await runWithPremium({ feature: 'logo' }, () =>
      book.write(tx => saveLogo(tx, dataUri, currentTier())),
    );
  };
  const closeDialog = (): void => setIsRemoving(false);
  const confirmRemoval = (): void => {
    closeDialog();
    void action.run(() => book.write(removeLogo));
  };

  return (
    <>
      <View style={styles.strip}>
        <View style={styles.tile}>
          <ShopLogo size={PREVIEW_SIZE} />
        </View>
        <View style={styles.controls}>
          <Text variant="detail" tone="secondary">
            {t('settings.logo.about')}
          </Text>
          <Chips>
            {isPremiumAvailable && (
              <Chip
                look="outline"
                icon={isFree ? 'crown' : 'image-outline'}
                name={isFree ? t('settings.logo.premium') : undefined}
                label={t(
                  hasLogo ? 'settings.logo.change' : 'settings.logo.add',
                )}
                onPress={() => action.run(chooseLogo)}
              />
            )}
            {hasLogo && (
              <Chip
                look="outline"
                label={t('settings.logo.remove')}
                onPress={() => setIsRemoving(true)}
              />
            )}
          </Chips>
        </View>
      </View>
      <Notice inset kind="error" message={action.error} />
      {isRemoving && (
        <ConfirmDialog
          title={t('settings.logo.removeTitle')}
          message={
            isPremiumAvailable ? t('settings.logo.removeHelp') : undefined
          }
          isDestructive
          confirmLabel={t('settings.logo.removeConfirm')}
          onConfirm={confirmRemoval}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    backgroundColor: colors.strip,
  },
  tile: {
    padding: spacing.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  controls: { flex: 1, gap: spacing.small },
});
