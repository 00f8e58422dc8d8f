import { useCallback, useEffect, useState } from 'react';
import { useCloud } from '../../hooks/useCloud';
import type { Plan } from '../../services/billing';
import { getBillingPlans } from '../../store/cloud/billing';

interface Prices {
  status: 'unavailable' | 'loading' | 'failed' | 'ready';
  plans: Plan[];
  reload(): void;
}

export function usePrices(): Prices {
  const billing = useCloud()?.billing;
  const [plans, setPlans] = useState<Plan[]>();
  const reload = useCallback(() => {
    setPlans(undefined);
    if (billing) getBillingPlans(billing).then(setPlans);
  }, [billing]);
  useEffect(reload, [reload]);

  if (plans)
    return { status: plans.length > 0 ? 'ready' : 'failed', plans, reload };
  return { status: billing ? 'loading' : 'unavailable', plans: [], reload };
}
