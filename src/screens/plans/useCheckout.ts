import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { PlanId } from '../../domain/plans/entitlement';
import { useCloud } from '../../hooks/useCloud';
import { usePlan } from '../../hooks/usePlan';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisit } from '../../hooks/useVisit';
import { isSuccess, type PlanOutcome } from '../../store/cloud/outcomes';
import {
  buyPlan,
  dismissLateFailure,
  type PurchaseStep,
  restorePurchase,
} from '../../store/cloud/premium';
import { currentUser, useCloudStore } from '../../store/cloud/state';
import type { CloudContext } from '../../store/context';
import { showToast } from '../../store/toast';

export interface Checkout {
  /** Set while a purchase or a restore is under way. */
  step?: PurchaseStep | 'restoring';
  /** Why the last one gave no plan. */
  setback?: Exclude<PlanOutcome, 'open'>;
  buy(planId: PlanId): void;
  restore(): void;
  dismiss(): void;
}

type Job = (cloud: CloudContext, signal: AbortSignal) => Promise<PlanOutcome>;

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const visit = useVisit();
  const cloud = useCloud();
  const changing = usePlan() !== 'free';
  const lateFailure = useCloudStore(
    state => state.account?.lateFailure?.problem,
  );
  const [step, setStep] = useState<Checkout['step']>();
  const [setback, setSetback] = useState<Checkout['setback']>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function dismiss() {
    setSetback(undefined);
    if (cloud && lateFailure) dismissLateFailure(cloud);
  }

  async function run(job: Job) {
    if (!cloud || running.current) return;
    const { signal } = (running.current = new AbortController());
    dismiss();
    if (!currentUser())
      await visit(() => navigate('SignIn', { forPremium: true }));
    const outcome = currentUser() && (await job(cloud, signal));
    running.current = undefined;
    setStep(undefined);
    if (!outcome || outcome === 'open') return;
    if (isSuccess(outcome))
      showToast({ message: t(`plans.outcomes.${outcome}`) });
    else setSetback(outcome);
  }

  return {
    step,
    setback: setback ?? lateFailure,
    dismiss,
    buy: planId =>
      run((context, signal) =>
        buyPlan(context, { planId, changing, signal, onStep: setStep }),
      ),
    restore: () =>
      run(context => {
        setStep('restoring');
        return restorePurchase(context);
      }),
  };
}
