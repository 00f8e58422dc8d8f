import { type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Text } from '../../components/Text';
import { ToastBar } from '../../components/ToastBar';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { fontScales } from '../../constants/typography';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCloud } from '../../hooks/useCloud';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { usePlan } from '../../hooks/usePlan';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { refreshPlan } from '../../store/cloud/premium';
import { Benefits } from './Benefits';
import { Offer } from './Offer';
import { PlansHeader, PlansHero } from './PlansHero';
import { useStanding } from './useStanding';

const SUBSCRIBER_QUESTIONS = ['howToCancel', 'whenItEnds'] as const;

export function PlansScreen({ route }: ScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  const tier = usePlan();
  const standing = useStanding();
  const bottomInset = useBottomInset();
  const { reason, accountName } = route.params ?? {};
  const isSubscribed = tier !== 'free';
  const isOfferPinned = useWindowDimensions().fontScale <= fontScales.large;

  useLeaveWhen(isSubscribed && reason !== undefined);
  useEffect(() => {
    Keyboard.dismiss();
    if (cloud) refreshPlan(cloud);
  }, [cloud]);

  const getHeadline = (): string => {
    if (isSubscribed) return t(`plans.tiers.${tier}`);
    if (accountName) return t('plans.why.account', { name: accountName });
    return reason ? t(`plans.why.${reason}`) : t('plans.title');
  };

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <PlansHeader />
      <ScrollView bounces={false} tabIndex={0} style={styles.screen}>
        <PlansHero
          headline={getHeadline()}
          detail={standing?.sentence ?? t('plans.alwaysFree')}
        />
        <View style={styles.body}>
          <Benefits reason={reason} />
          {isSubscribed &&
            SUBSCRIBER_QUESTIONS.map(question => (
              <View key={question} style={styles.question}>
                <Text role="heading" variant="row">
                  {t(`plans.${question}`)}
                </Text>
                <Text variant="detail" tone="secondary">
                  {t(`plans.${question}Text`)}
                </Text>
              </View>
            ))}
        </View>
        {!isOfferPinned && <Offer />}
      </ScrollView>
      <ToastBar />
      {isOfferPinned && (
        <ScrollView bounces={false} style={styles.pinnedOffer}>
          <Offer />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { padding: spacing.gutter, gap: spacing.gutter },
  question: { gap: spacing.tiny },
  pinnedOffer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '65%',
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
});
