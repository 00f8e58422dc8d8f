export type CashbookRoutes = Record<never, never>;

export const cashbookScreens = {};
