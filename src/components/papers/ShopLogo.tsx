import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';
import { useBusiness } from '../../hooks/useBook';
import { useLogoUri } from '../../hooks/useLogoUri';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../Avatar';

/** The shop's logo on a white tile, or its initials if it has none. */
export function ShopLogo({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  const { name } = useBusiness();
  const uri = useLogoUri();
  if (!uri) return <Avatar name={name} size={size} />;
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Image
        accessible
        accessibilityLabel={t('settings.logo.title')}
        source={{ uri }}
        resizeMode="contain"
        // Android's fade-in would show in a picture that is shared at once.
        fadeDuration={0}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  image: { flex: 1 },
});
