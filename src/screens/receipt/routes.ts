import { ReceiptScreen } from './ReceiptScreen';

export type ReceiptRoutes = {
  Receipt: { entryId: string };
};

export const receiptScreens = { Receipt: ReceiptScreen };
