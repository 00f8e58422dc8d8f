import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { upiIdOf } from '../../domain/money/upi';
import { useBusiness } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';

/** The shop's name and contacts at the top of Settings. It opens the business profile. */
export function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const business = useBusiness();
  const contacts = [business.phone, upiIdOf(business)].filter(Boolean);
  return (
    <Touchable
      aria-label={[t('settings.profile'), business.name, ...contacts].join(
        ', ',
      )}
      onPress={() => navigate('BusinessProfile')}
      style={styles.header}
    >
      <View style={styles.ring}>
        <Avatar name={business.name} size={sizes.button} />
      </View>
      <View style={styles.texts}>
        <Text variant="title">{business.name}</Text>
        {contacts.length > 0 && (
          <Text variant="detail" tone="secondary">
            {contacts.join(' · ')}
          </Text>
        )}
        <Text variant="label" tone="primary">
          {t('settings.profile')}
        </Text>
      </View>
      <Icon name="chevron-right" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    backgroundColor: colors.strip,
  },
  ring: {
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
});
