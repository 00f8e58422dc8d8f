import type { ComponentType } from 'react';
import { accountsScreens } from '../screens/accounts/routes';
import { attachmentsScreens } from '../screens/attachments/routes';
import { backupScreens } from '../screens/backup/routes';
import { cashbookScreens } from '../screens/cashbook/routes';
import { cloudScreens } from '../screens/cloud/routes';
import { lockScreens } from '../screens/lock/routes';
import { plansScreens } from '../screens/plans/routes';
import { receiptScreens } from '../screens/receipt/routes';
import { reportsScreens } from '../screens/reports/routes';
import { syncScreens } from '../screens/sync/routes';
import { BusinessProfileScreen } from '../screens/settings/BusinessProfileScreen';
import { Tabs } from './Tabs';
import type { RootRoutes, ScreenProps } from './types';

export const screens: {
  [Name in keyof RootRoutes]?: ComponentType<ScreenProps<Name>>;
} = {
  Tabs,
  BusinessProfile: BusinessProfileScreen,
  ...accountsScreens,
  ...attachmentsScreens,
  ...backupScreens,
  ...cashbookScreens,
  ...cloudScreens,
  ...lockScreens,
  ...plansScreens,
  ...receiptScreens,
  ...reportsScreens,
  ...syncScreens,
};
