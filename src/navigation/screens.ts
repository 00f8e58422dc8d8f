import type { ComponentType } from 'react';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AccountFormScreen } from '../screens/accounts/AccountFormScreen';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { CategoriesScreen } from '../screens/accounts/CategoriesScreen';
import { CategoryFormScreen } from '../screens/accounts/CategoryFormScreen';
import { BackupsScreen } from '../screens/backup/BackupsScreen';
import { DeleteAccountScreen } from '../screens/backup/DeleteAccountScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { BackupFileScreen } from '../screens/backupFile/BackupFileScreen';
import { OpenBackupFileScreen } from '../screens/backupFile/OpenBackupFileScreen';
import { BinScreen } from '../screens/bin/BinScreen';
import { BusinessCardScreen } from '../screens/businessCard/BusinessCardScreen';
import { CloseDayScreen } from '../screens/cashbook/CloseDayScreen';
import { DaySummaryScreen } from '../screens/cashbook/DaySummaryScreen';
import { FlowEntriesScreen } from '../screens/cashbook/FlowEntriesScreen';
import { MonthChartScreen } from '../screens/cashbook/MonthChartScreen';
import { CheckBookScreen } from '../screens/check/CheckBookScreen';
import { CloudAccountScreen } from '../screens/cloud/CloudAccountScreen';
import { SignInScreen } from '../screens/cloud/SignInScreen';
import { ComingUpScreen } from '../screens/comingUp/ComingUpScreen';
import { AllEntriesScreen } from '../screens/daybook/AllEntriesScreen';
import { CashSearchScreen } from '../screens/daybook/CashSearchScreen';
import { LedgerSearchScreen } from '../screens/daybook/LedgerSearchScreen';
import { AgeingScreen } from '../screens/dues/AgeingScreen';
import { FollowUpsScreen } from '../screens/dues/FollowUpsScreen';
import { OpenBillsScreen } from '../screens/dues/OpenBillsScreen';
import { EntryDetailScreen } from '../screens/entry/EntryDetailScreen';
import { EntryFormScreen } from '../screens/entry/EntryFormScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { FutureEntriesScreen } from '../screens/futureEntries/FutureEntriesScreen';
import { HelperPinScreen } from '../screens/lock/HelperPinScreen';
import { SetHelperPinScreen } from '../screens/lock/SetHelperPinScreen';
import { SetPinScreen } from '../screens/lock/SetPinScreen';
import { MonthlyBillsScreen } from '../screens/monthlyBills/MonthlyBillsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { MergeLedgersScreen } from '../screens/party/MergeLedgersScreen';
import { PartyFormScreen } from '../screens/party/PartyFormScreen';
import { PartyLedgerScreen } from '../screens/party/PartyLedgerScreen';
import { MissedDaysScreen } from '../screens/repeats/MissedDaysScreen';
import { RepeatDetailScreen } from '../screens/repeats/RepeatDetailScreen';
import { RepeatFormScreen } from '../screens/repeats/RepeatFormScreen';
import { RepeatsScreen } from '../screens/repeats/RepeatsScreen';
import { RoundScreen } from '../screens/repeats/RoundScreen';
import { UpiQrScreen } from '../screens/upi/UpiQrScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { ReceiptScreen } from '../screens/receipt/ReceiptScreen';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { YearFileScreen } from '../screens/reports/YearFileScreen';
import { BusinessProfileScreen } from '../screens/settings/BusinessProfileScreen';
import { LinkBookScreen } from '../screens/sync/LinkBookScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { WordingScreen } from '../screens/wording/WordingScreen';
import { Tabs } from './Tabs';
import type { RootRoutes, ScreenProps } from './types';

/** The root stack's screens. Metro evaluates a screen's module when its getter is first called. The first key is the initial route. */
export const screens: {
  [Name in keyof RootRoutes]: () => ComponentType<ScreenProps<Name>>;
} = {
  Tabs: () => Tabs,
  Onboarding: () => OnboardingScreen,
  PartyForm: () => PartyFormScreen,
  PartyLedger: () => PartyLedgerScreen,
  MergeLedgers: () => MergeLedgersScreen,
  OpenBills: () => OpenBillsScreen,
  UpiQr: () => UpiQrScreen,
  FollowUps: () => FollowUpsScreen,
  Ageing: () => AgeingScreen,
  EntryForm: () => EntryFormScreen,
  EntryDetail: () => EntryDetailScreen,
  Receipt: () => ReceiptScreen,
  Report: () => ReportScreen,
  YearFile: () => YearFileScreen,
  MonthlyBills: () => MonthlyBillsScreen,
  Wording: () => WordingScreen,
  AllEntries: () => AllEntriesScreen,
  LedgerSearch: () => LedgerSearchScreen,
  CashSearch: () => CashSearchScreen,
  MonthChart: () => MonthChartScreen,
  FlowEntries: () => FlowEntriesScreen,
  CloseDay: () => CloseDayScreen,
  DaySummary: () => DaySummaryScreen,
  FutureEntries: () => FutureEntriesScreen,
  Round: () => RoundScreen,
  MissedDays: () => MissedDaysScreen,
  Repeats: () => RepeatsScreen,
  RepeatDetail: () => RepeatDetailScreen,
  RepeatForm: () => RepeatFormScreen,
  ComingUp: () => ComingUpScreen,
  BusinessProfile: () => BusinessProfileScreen,
  BusinessCard: () => BusinessCardScreen,
  Accounts: () => AccountsScreen,
  AccountForm: () => AccountFormScreen,
  Categories: () => CategoriesScreen,
  CategoryForm: () => CategoryFormScreen,
  Bin: () => BinScreen,
  Import: () => ImportScreen,
  About: () => AboutScreen,
  CheckBook: () => CheckBookScreen,
  BackupFile: () => BackupFileScreen,
  OpenBackupFile: () => OpenBackupFileScreen,
  SetPin: () => SetPinScreen,
  HelperPin: () => HelperPinScreen,
  SetHelperPin: () => SetHelperPinScreen,
  SignIn: () => SignInScreen,
  CloudAccount: () => CloudAccountScreen,
  DeleteAccount: () => DeleteAccountScreen,
  Plans: () => PlansScreen,
  Sync: () => SyncScreen,
  LinkBook: () => LinkBookScreen,
  Backups: () => BackupsScreen,
  Restore: () => RestoreScreen,
};
