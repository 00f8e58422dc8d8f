export type PlansRoutes = Record<never, never>;

export const plansScreens = {};
