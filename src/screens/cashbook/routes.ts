import type { AccountScope } from '../../database';
import type { Flow } from '../../domain/cashflow';
import type { Month, Period } from '../../domain/days';
import { CashSearchScreen } from './CashSearchScreen';
import { CloseDayScreen } from './CloseDayScreen';
import { FlowEntriesScreen } from './FlowEntriesScreen';
import { MonthChartScreen } from './MonthChartScreen';

export type CashbookRoutes = {
  CashSearch: { scope: AccountScope; period: Period };
  MonthChart: { scope: AccountScope; month: Month };
  FlowEntries: { scope: AccountScope; period: Period; flow: Flow };
  CloseDay: { accountId: string };
};

export const cashbookScreens = {
  CashSearch: CashSearchScreen,
  MonthChart: MonthChartScreen,
  FlowEntries: FlowEntriesScreen,
  CloseDay: CloseDayScreen,
};
