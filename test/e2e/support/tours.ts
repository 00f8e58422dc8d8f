import { tourCloudScreens } from './cloudTour';
import {
  tourCashScreens,
  tourEmptyScreens,
  tourEntryScreens,
  tourLedgerScreens,
  tourLockScreens,
  tourSearchScreens,
  tourSettingsScreens,
} from './localTours';

/** Together these visit every route in src/navigation/types.ts. Add each new screen to one. */
export const TOURS = Object.entries({
  empty: tourEmptyScreens,
  ledger: tourLedgerScreens,
  search: tourSearchScreens,
  entry: tourEntryScreens,
  cash: tourCashScreens,
  settings: tourSettingsScreens,
  lock: tourLockScreens,
  cloud: tourCloudScreens,
});
