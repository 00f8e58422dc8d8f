export type SyncRoutes = Record<never, never>;

export const syncScreens = {};
