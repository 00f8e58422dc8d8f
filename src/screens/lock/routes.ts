import { SetPinScreen } from './SetPinScreen';

export type LockRoutes = {
  /** Ask `useConfirmPin` before opening it. */
  SetPin: undefined;
};

export const lockScreens = { SetPin: SetPinScreen };
