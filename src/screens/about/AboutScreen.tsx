import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Band } from '../../components/Band';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { ReleaseLinkName } from '../../services/release';
import { useReleaseLinks } from './useReleaseLinks';

const LINK_ICONS: Record<ReleaseLinkName, IconName> = {
  support: 'help-circle-outline',
  privacyPolicy: 'shield-lock-outline',
  terms: 'file-document-outline',
  accountDeletion: 'account-remove-outline',
};

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { release, firebase } = useServices();
  const links = useReleaseLinks([
    'support',
    'privacyPolicy',
    'terms',
    'accountDeletion',
  ]);
  return (
    <Screen title={t('about.title')} body="rows">
      <Strip>
        <View style={styles.summary}>
          <Text variant="headline" tone="primary">
            {t('common.appName')}
          </Text>
          <Text>{t('about.tagline')}</Text>
          <Text variant="detail" tone="secondary">
            {t('about.version', { version: release.version })}
          </Text>
        </View>
      </Strip>
      {links.map(({ name, label, open }) => (
        <ListRow
          key={name}
          icon={LINK_ICONS[name]}
          title={label}
          trailingIcon="open-in-new"
          onPress={open}
        />
      ))}
      <Band title={t('about.data')} />
      <Text style={styles.paragraph}>
        {t(firebase ? 'about.dataWithCloud' : 'about.dataWithoutCloud')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.tiny, paddingVertical: spacing.gutter },
  paragraph: { padding: spacing.gutter },
});
