export type LockRoutes = Record<never, never>;

export const lockScreens = {};
