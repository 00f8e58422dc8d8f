import { StatementScreen } from './ReportsScreen';

export type ReportsRoutes = {
  Statement: { partyId: string };
};

export const reportsScreens = { Statement: StatementScreen };
