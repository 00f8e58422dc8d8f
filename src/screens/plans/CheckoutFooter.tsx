import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { sizes } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { formatMoney } from '../../i18n/money';
import { useAction } from '../../hooks/useAction';
import { useCloud } from '../../hooks/useCloud';
import { usePlan } from '../../hooks/usePlan';
import { retryPurchase } from '../../store/cloud/premium';
import { openPurchaseIn, useCloudStore } from '../../store/cloud/state';
import type { Plan } from '../../services/billing';
import type { Checkout } from './useCheckout';
import { useStanding } from './useStanding';

interface Props {
  checkout: Checkout;
  chosen?: Plan;
}

/** The one thing to do next: wait, check on a payment, or buy. */
export function CheckoutFooter({ checkout, chosen }: Props): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  const tier = usePlan();
  const standing = useStanding();
  const openStep = useCloudStore(state => openPurchaseIn(state)?.step);
  const check = useAction();
  const { step, setback } = checkout;

  if (step)
    return (
      <View style={styles.working}>
        <Progress label={t(`plans.steps.${step}`)} />
      </View>
    );

  function buyButton({ id, priceMinor, currency, trialDays }: Plan) {
    if (id === tier && standing?.kind === 'renewing') return null;
    const verb = tier === 'free' ? 'buy' : id === tier ? 'keep' : 'change';
    const price = formatMoney(priceMinor, currency);
    return (
      <Button
        label={
          tier === 'free' && trialDays
            ? t('plans.startTrial', { count: trialDays })
            : t(`plans.${id}.${verb}`, { price })
        }
        onPress={() => checkout.buy(id)}
      />
    );
  }

  return (
    <>
      <Notice
        kind={
          setback === 'cancelled' ||
          setback === 'nothingToRestore' ||
          setback === 'alreadyPaid'
            ? 'info'
            : 'error'
        }
        message={
          setback && t(`plans.outcomes.${setback}`, { date: standing?.date })
        }
        onDismiss={checkout.dismiss}
      />
      {cloud && (openStep === 'pending' || openStep === 'paid') ? (
        <>
          <Notice
            kind="warning"
            message={
              !setback &&
              t(
                `plans.open.${openStep === 'paid' && tier !== 'free' ? 'changed' : openStep}`,
              )
            }
          />
          <Button
            look="outline"
            label={t('plans.checkAgain')}
            busy={check.busy}
            onPress={() => check.run(() => retryPurchase(cloud))}
          />
        </>
      ) : (
        chosen && buyButton(chosen)
      )}
    </>
  );
}

const styles = StyleSheet.create({
  working: { minHeight: sizes.button, justifyContent: 'center' },
});
