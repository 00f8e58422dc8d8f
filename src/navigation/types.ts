import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  AccountScope,
  Drawer,
  EntryDetail,
  RepeatSource,
} from '../database';
import type { Backup } from '../domain/backup/protocol';
import type { Flow } from '../domain/cash/cashflow';
import type { Day, Month, Period } from '../domain/calendar/days';
import type { PeriodChoice } from '../domain/calendar/periods';
import type { EntryDraft, NewEntry } from '../domain/ledger/entryDraft';
import type { PaidFeature } from '../domain/plans/limits';
import type { MessageLanguage, PartyType } from '../domain/records';
import type { EntryFilterName } from '../domain/search/entryFilters';
import type { ReportKind } from '../reports';

export type TabRoutes = {
  Home: undefined;
  Cashbook: undefined;
  Expenses: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `next` opens once the book exists. */
  Onboarding: { next: 'Import' } | undefined;
  PartyForm: { partyId: string } | { type: PartyType; nameOrPhone?: string };
  PartyLedger: { partyId: string };
  MergeLedgers: { partyId: string; otherPartyId: string };
  OpenBills: { partyId: string };
  UpiQr: { partyId: string };
  FollowUps: { type: PartyType };
  Ageing: { type: PartyType };
  EntryForm:
    | (NewEntry & { amountMinor?: number })
    | { entryId: string }
    | { draft: EntryDraft };
  /** `savedDetail` is set after a save, so that the first render does not wait for a query. */
  EntryDetail: { entryId: string; savedDetail?: EntryDetail };
  Receipt: { entryId: string };
  /** The optional fields are the form's initial filters. */
  Report: {
    kind: ReportKind;
    period?: PeriodChoice;
    partyId?: string;
    scope?: AccountScope;
    categoryId?: string;
    filter?: EntryFilterName;
    search?: string;
  };
  YearFile: undefined;
  MonthlyBills: undefined;
  Wording: { language?: MessageLanguage } | undefined;

  /** `period` defaults to this month. */
  AllEntries:
    | { period?: PeriodChoice; filter?: EntryFilterName; search?: string }
    | undefined;
  LedgerSearch: { partyId: string };
  CashSearch: { scope: AccountScope; period: Period };
  MonthChart: { scope: AccountScope; month: Month };
  FlowEntries: { scope: AccountScope; period: Period; flow: Flow };
  CloseDay: Drawer | { accountId: string };
  DaySummary: Drawer;
  FutureEntries: undefined;

  Round: { day?: Day } | undefined;
  MissedDays: undefined;
  Repeats: { partyId: string } | undefined;
  RepeatDetail: { repeatId: string };
  RepeatForm: RepeatSource & { focusPrice?: boolean };
  ComingUp: undefined;

  BusinessProfile: undefined;
  BusinessCard: undefined;
  Accounts: undefined;
  AccountForm: { accountId: string } | undefined;
  Categories: undefined;
  CategoryForm: { categoryId: string } | undefined;
  Bin: undefined;
  Import: undefined;
  About: undefined;
  CheckBook: undefined;
  BackupFile: undefined;
  OpenBackupFile: undefined;
  /** The caller must verify the current PIN with `useConfirmPin` first. */
  SetPin: undefined;
  HelperPin: undefined;
  /** The caller must verify the owner's PIN first. */
  SetHelperPin: undefined;

  /** Pops itself once the user is signed in. */
  SignIn: { forPremium?: boolean; forBook?: boolean } | undefined;
  CloudAccount: undefined;
  DeleteAccount: undefined;
  /** With `reason`, pops itself once the user has Premium. */
  Plans: { reason?: PaidFeature; accountName?: string } | undefined;
  Sync: undefined;
  /** Prompts for upload, merge or replace, and pops itself once the book is linked. */
  LinkBook: undefined;
  Backups: undefined;
  Restore: Pick<Backup, 'id' | 'takenAtMs'>;
};

/** The routes that only the helper's stack has. */
export type HelperRoutes = {
  HelperHome: undefined;
  HelperEntries: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how React Navigation learns the routes
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes, HelperRoutes {}
  }
}
