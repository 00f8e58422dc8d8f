import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { addDays } from '../../domain/calendar/days';
import type { PlanId } from '../../domain/plans/entitlement';
import { usePlan } from '../../hooks/usePlan';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { formatMoney } from '../../i18n/money';
import type { Plan } from '../../services/billing';
import { useToday } from '../../store/today';
import { CheckoutFooter } from './CheckoutFooter';
import { PlanChoice } from './PlanChoice';
import { StoreLinks } from './StoreLinks';
import { useCheckout } from './useCheckout';
import { usePrices } from './usePrices';

/** What is charged for `plan`, and when. */
function Terms({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const tier = usePlan();
  const today = useToday();
  const { id, priceMinor, currency, trialDays } = plan;
  return (
    <Text variant="detail" tone="secondary" centered>
      {tier === 'free' && trialDays
        ? t(`plans.${id}.trialTerms`, {
            price: formatMoney(priceMinor, currency),
            date: dayName(t, addDays(today, trialDays)),
          })
        : t(`plans.${id}.terms`)}
      {tier !== 'free' && tier !== id && ` ${t('plans.changeTerms')}`}
    </Text>
  );
}

/** The prices, their terms and the button. */
export function Offer(): ReactNode {
  const { t } = useTranslation();
  const tier = usePlan();
  const { status, plans, reload } = usePrices();
  const checkout = useCheckout();
  const [pickedId, setPickedId] = useState<PlanId>();
  const selectedId = pickedId ?? (tier === 'free' ? 'yearly' : tier);
  const chosen = plans.find(({ id }) => id === selectedId) ?? plans[0];

  return (
    <>
      <View style={styles.offer}>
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
          <>
            <PlanChoice
              plans={plans}
              chosenId={chosen.id}
              onChoose={setPickedId}
              disabled={Boolean(checkout.step)}
            />
            <Terms plan={chosen} />
          </>
        )}
        <CheckoutFooter checkout={checkout} chosen={chosen} />
      </View>
      <StoreLinks onRestore={chosen && checkout.restore} />
    </>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: spacing.small,
    paddingTop: spacing.medium,
    paddingHorizontal: spacing.gutter,
  },
});
