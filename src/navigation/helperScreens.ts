import type { ComponentType } from 'react';
import { HelperCustomerScreen } from '../screens/helper/HelperCustomerScreen';
import { HelperEntriesScreen } from '../screens/helper/HelperEntries';
import { HelperHomeScreen } from '../screens/helper/HelperHomeScreen';
import { screens } from './screens';
import type { HelperRoutes } from './types';

/** The helper's whole stack. Any other route does not exist for the helper. The first key is the initial route. */
export const helperScreens: Record<keyof HelperRoutes, () => ComponentType> &
  Partial<typeof screens> = {
  HelperHome: () => HelperHomeScreen,
  HelperEntries: () => HelperEntriesScreen,
  PartyLedger: () => HelperCustomerScreen,
  PartyForm: screens.PartyForm,
  EntryForm: screens.EntryForm,
  EntryDetail: screens.EntryDetail,
  Receipt: screens.Receipt,
  Round: screens.Round,
};
