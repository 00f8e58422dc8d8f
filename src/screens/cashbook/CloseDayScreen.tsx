import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { type Drawer, getDrawerDay } from '../../database';
import type { CashSummary } from '../../domain/cash/cashflow';
import { useBookQuery } from '../../hooks/useBookQuery';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { CountForm } from './CountForm';
import { DayClosed } from './DayClosed';
import { DrawerRows } from './DrawerRows';

/** Counts one cash account at a time. The day stays as chosen, even if midnight passes during the count. */
export function CloseDayScreen({
  route: { params },
}: ScreenProps<'CloseDay'>): ReactNode {
  const { t } = useTranslation();
  const [drawer, setDrawer] = useState<Drawer>({ ...params, date: useToday() });
  const [closed, setClosed] = useState<CashSummary>();
  const { accountId, date } = drawer;
  const query = useBookQuery(
    tx => getDrawerDay(tx, { accountId, date }),
    [accountId, date],
  );
  const count = (next: Drawer): void => {
    setDrawer(next);
    setClosed(undefined);
  };
  const rows = <DrawerRows drawer={drawer} onChange={count} />;

  if (closed)
    return (
      <DayClosed
        drawer={drawer}
        summary={closed}
        onCountAgain={() => count(drawer)}
      >
        {rows}
      </DayClosed>
    );
  if (query.data)
    return (
      <CountForm drawer={drawer} day={query.data} onClosed={setClosed}>
        {rows}
      </CountForm>
    );
  return (
    <Screen title={t('cashbook.close.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
