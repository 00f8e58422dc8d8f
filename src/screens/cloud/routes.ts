import { CloudAccountScreen } from './CloudAccountScreen';
import { SignInScreen } from './SignInScreen';

export type CloudRoutes = {
  /** Goes back by itself once the user is signed in. */
  SignIn: { forPremium?: boolean } | undefined;
  CloudAccount: undefined;
};

export const cloudScreens = {
  SignIn: SignInScreen,
  CloudAccount: CloudAccountScreen,
};
