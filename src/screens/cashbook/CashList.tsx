import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '../../components/Band';
import { PagedList } from '../../components/List';
import type { AccountScope, CashLine } from '../../database';
import type { PagesResult } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { dayHeading } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import { CashRow } from './CashRow';

type Line = CashLine & { openedMinor?: number };

interface Props {
  pages: PagesResult<Line>;
  scope: AccountScope;
  header?: ReactElement;
  empty: ReactNode;
}

const keyOf = ({ entry }: Line): string => entry.id;

function DayBand({ newest }: { newest: Line }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const { date, openedMinor, balanceMinor } = newest;
  const carried: string[] = [];
  if (openedMinor !== undefined) {
    carried.push(t('cashbook.opened', { amount: money(openedMinor) }));
    if (date !== today)
      carried.push(t('cashbook.closed', { amount: money(balanceMinor) }));
  }
  return (
    <Band title={dayHeading(t, date, today)} aside={carried.join(' · ')} />
  );
}

/** Entries that moved money, by day. The cashbook's own lines also show their balances. */
export function CashList({ scope, ...list }: Props): ReactNode {
  return (
    <PagedList
      {...list}
      keyOf={keyOf}
      renderLine={(line, previous) => (
        <>
          {line.date !== previous?.date && <DayBand newest={line} />}
          <CashRow
            line={line}
            scope={scope}
            withBalance={line.openedMinor !== undefined}
          />
        </>
      )}
    />
  );
}
