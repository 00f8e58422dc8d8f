import { useNavigation } from '@react-navigation/native';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BenefitRow } from '../../components/BenefitRow';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { ToastBar } from '../../components/ToastBar';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { LanguageSwitch } from '../settings/LanguageSwitch';
import { ExistingBookSheet } from './ExistingBookSheet';

const Logo = lazy(() => import('./Logo'));

const LOGO_SIZE = 64;
const BENEFITS = [
  { name: 'credit', icon: 'account-cash-outline' },
  { name: 'cash', icon: 'cash-multiple' },
  { name: 'offline', icon: 'wifi-off' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView bounces={false}>
        <View style={styles.hero}>
          <View style={styles.language}>
            <LanguageSwitch />
          </View>
          <View aria-hidden style={styles.logo}>
            <Suspense>
              <Logo />
            </Suspense>
          </View>
          <Text role="heading" variant="headline" tone="inverse" centered>
            {t('common.appName')}
          </Text>
          <Text tone="inverse" centered>
            {t('onboarding.tagline')}
          </Text>
        </View>
        <View style={styles.benefits}>
          {BENEFITS.map(({ name, icon }) => (
            <BenefitRow
              key={name}
              icon={icon}
              title={t(`onboarding.benefits.${name}.title`)}
              detail={t(`onboarding.benefits.${name}.detail`)}
            />
          ))}
        </View>
      </ScrollView>
      <ToastBar />
      <View style={styles.footer}>
        <Button
          label={t('onboarding.start')}
          onPress={() => navigate('Onboarding')}
        />
        <Button
          look="outline"
          label={t('sync.link.open')}
          onPress={() => setSheetOpen(true)}
        />
      </View>
      {isSheetOpen && <ExistingBookSheet onClose={() => setSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBar: { backgroundColor: colors.primary },
  hero: {
    gap: spacing.tiny,
    padding: spacing.gutter,
    paddingBottom: spacing.large,
    backgroundColor: colors.primary,
  },
  language: { alignSelf: 'flex-end', minWidth: 156 },
  logo: {
    alignSelf: 'center',
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    marginTop: spacing.large,
    marginBottom: spacing.medium,
  },
  benefits: {
    gap: spacing.large,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.large,
  },
  footer: {
    gap: spacing.small,
    padding: spacing.gutter,
    paddingTop: spacing.small,
  },
});
