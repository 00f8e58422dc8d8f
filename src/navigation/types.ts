import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryDraft, NewEntry } from '../domain/entryDraft';
import type { PartyType } from '../domain/records';
import type { AccountsRoutes } from '../screens/accounts/routes';
import type { AttachmentsRoutes } from '../screens/attachments/routes';
import type { BackupRoutes } from '../screens/backup/routes';
import type { CashbookRoutes } from '../screens/cashbook/routes';
import type { CloudRoutes } from '../screens/cloud/routes';
import type { LockRoutes } from '../screens/lock/routes';
import type { PlansRoutes } from '../screens/plans/routes';
import type { ReceiptRoutes } from '../screens/receipt/routes';
import type { ReportsRoutes } from '../screens/reports/routes';
import type { SyncRoutes } from '../screens/sync/routes';

export type TabRoutes = {
  Home: undefined;
  Cashbook: undefined;
  Expenses: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PartyForm: { partyId: string } | { type: PartyType; nameOrPhone?: string };
  PartyLedger: { partyId: string };
  OpenBills: { partyId: string };
  UpiQr: { partyId: string };
  FollowUps: { type: PartyType };
  Ageing: { type: PartyType };
  EntryForm: NewEntry | { entryId: string } | { draft: EntryDraft };
  /** `saved` is set right after a save. `pairId` is the entry that was saved together with this one. */
  EntryDetail: { entryId: string; saved?: boolean; pairId?: string };
  BusinessProfile: undefined;
  Bin: undefined;
} & AccountsRoutes &
  AttachmentsRoutes &
  BackupRoutes &
  CashbookRoutes &
  CloudRoutes &
  LockRoutes &
  PlansRoutes &
  ReceiptRoutes &
  ReportsRoutes &
  SyncRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
