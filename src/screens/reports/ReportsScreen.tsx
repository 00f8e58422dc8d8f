import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { ReportForm } from './ReportForm';

export function ReportsScreen(): ReactNode {
  return <ReportForm />;
}

export function StatementScreen({
  route,
}: ScreenProps<'Statement'>): ReactNode {
  return <ReportForm statementOf={route.params.partyId} />;
}
