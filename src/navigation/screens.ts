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
import { BinScreen } from '../screens/bin/BinScreen';
import { AgeingScreen } from '../screens/dues/AgeingScreen';
import { FollowUpsScreen } from '../screens/dues/FollowUpsScreen';
import { OpenBillsScreen } from '../screens/dues/OpenBillsScreen';
import { EntryDetailScreen } from '../screens/entry/EntryDetailScreen';
import { EntryFormScreen } from '../screens/entry/EntryFormScreen';
import { PartyFormScreen } from '../screens/party/PartyFormScreen';
import { PartyLedgerScreen } from '../screens/party/PartyLedgerScreen';
import { UpiQrScreen } from '../screens/party/UpiQrScreen';
import { BusinessProfileScreen } from '../screens/settings/BusinessProfileScreen';
import { Tabs } from './Tabs';
import type { RootRoutes, ScreenProps } from './types';

export const screens: {
  [Name in keyof RootRoutes]?: ComponentType<ScreenProps<Name>>;
} = {
  Tabs,
  Bin: BinScreen,
  Ageing: AgeingScreen,
  FollowUps: FollowUpsScreen,
  OpenBills: OpenBillsScreen,
  EntryDetail: EntryDetailScreen,
  EntryForm: EntryFormScreen,
  PartyForm: PartyFormScreen,
  PartyLedger: PartyLedgerScreen,
  UpiQr: UpiQrScreen,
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
