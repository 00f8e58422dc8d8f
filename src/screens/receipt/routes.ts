export type ReceiptRoutes = Record<never, never>;

export const receiptScreens = {};
