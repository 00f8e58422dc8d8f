import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import type { PlanId } from '../../domain/plans/entitlement';
import { FREE_ACCOUNTS } from '../../domain/plans/limits';
import { useCloud } from '../../hooks/useCloud';
import { usePlan } from '../../hooks/usePlan';
import type { ScreenProps } from '../../navigation/types';
import { refreshPlan } from '../../store/cloud/premium';
import { Intro } from '../../components/Intro';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { CheckoutFooter } from './CheckoutFooter';
import { Comparison } from './Comparison';
import { LegalLinks } from './LegalLinks';
import { PlanChoice } from './PlanChoice';
import { useCheckout } from './useCheckout';
import { usePrices } from './usePrices';
import { useStanding } from './useStanding';

const QUESTIONS = ['howToCancel', 'whenItEnds'] as const;

export function PlansScreen({ route }: ScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  const tier = usePlan();
  const standing = useStanding();
  const { status, plans, reload } = usePrices();
  const checkout = useCheckout();
  const [pickedId, setPickedId] = useState<PlanId>();
  const reason = route.params?.reason;
  const subscribed = tier !== 'free';
  const busy = Boolean(checkout.step);

  useLeaveWhen(subscribed && reason !== undefined);
  useEffect(() => {
    Keyboard.dismiss();
    if (cloud) refreshPlan(cloud);
  }, [cloud]);

  const wantedId = pickedId ?? (subscribed ? tier : 'yearly');
  const chosen = plans.find(({ id }) => id === wantedId) ?? plans[0];

  return (
    <Screen
      title={t('plans.title')}
      body="rows"
      footer={<CheckoutFooter checkout={checkout} chosen={chosen} />}
    >
      <Intro
        headline={
          subscribed
            ? t(`plans.tiers.${tier}`)
            : t(`plans.why.${reason ?? 'none'}`, { count: FREE_ACCOUNTS })
        }
        detail={standing?.sentence ?? t('plans.alwaysFree')}
      />
      <View style={styles.body}>
        <Comparison />
        {status === 'unavailable' && (
          <Notice message={t('plans.outcomes.noBilling')} />
        )}
        {status === 'loading' && <Progress label={t('plans.steps.prices')} />}
        {status === 'failed' && (
          <Notice
            kind="error"
            message={t('plans.outcomes.storeUnreachable')}
            action={{ label: t('common.retry'), onPress: reload }}
          />
        )}
        {chosen && (
          <View style={styles.offer}>
            <PlanChoice
              plans={plans}
              chosenId={chosen.id}
              onChoose={setPickedId}
              disabled={busy}
            />
            <Text variant="detail" tone="secondary" centered>
              {t(`plans.${chosen.id}.terms`)}
              {subscribed && chosen.id !== tier && ` ${t('plans.changeTerms')}`}
            </Text>
            <Button
              look="link"
              label={t('plans.restore')}
              disabled={busy}
              onPress={checkout.restore}
            />
          </View>
        )}
        <LegalLinks />
        {QUESTIONS.map(question => (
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.gutter, paddingTop: 0, gap: spacing.medium },
  offer: { gap: spacing.small },
  question: { gap: spacing.tiny },
});
