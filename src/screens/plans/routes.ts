import type { PaidFeature } from '../../domain/limits';
import { PlansScreen } from './PlansScreen';

export type PlansRoutes = {
  /** Given a reason, it goes back by itself once the user has Premium. */
  Plans: { reason?: PaidFeature } | undefined;
};

export const plansScreens = { Plans: PlansScreen };
