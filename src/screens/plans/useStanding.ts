import { dayAt } from '../../domain/calendar/days';
import { type Standing, standingAt } from '../../domain/plans/entitlement';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { useCloudStore } from '../../store/cloud/state';

export interface PlanStanding {
  kind: Standing;
  expiresAtMs: number;
  date: string;
  sentence: string;
}

/** How the account's subscription stands, in words. Undefined if it never had one. */
export function useStanding(): PlanStanding | undefined {
  const { t } = useTranslation();
  const entitlement = useCloudStore(state => state.account?.plan?.entitlement);
  const kind = useCloudStore(
    state => entitlement && standingAt(entitlement, state.planTimeMs),
  );
  if (!entitlement || !kind) return undefined;
  const { expiresAtMs } = entitlement;
  const date = dayName(t, dayAt(expiresAtMs));
  return {
    kind,
    expiresAtMs,
    date,
    sentence: t(`plans.standing.${kind}`, { date }),
  };
}
