export type CloudRoutes = Record<never, never>;

export const cloudScreens = {};
