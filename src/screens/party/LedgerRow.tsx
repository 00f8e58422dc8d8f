import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '../../components/Band';
import { EntryRow } from '../../components/EntryRow';
import type { LedgerLine } from '../../database';
import { daysLate } from '../../domain/ledger/bills';
import { moneyDirection } from '../../domain/ledger/postings';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import {
  balanceFigure,
  kindName,
  nameIn,
  reasonName,
} from '../../i18n/bookWords';
import { dayHeading, dueWords } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import { kindTone } from '../entry/kindTone';

interface Props {
  line: LedgerLine;
  startsDay: boolean;
}

export function LedgerRow({ line, startsDay }: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const { accounts } = useCatalog();
  const today = useToday();
  const { entry, leftMinor, balanceMinor } = line;
  const dueDate = leftMinor > 0 ? entry.dueDate : undefined;
  const late = daysLate(dueDate, today);
  const due =
    late > 0
      ? t('dues.leftAndLate', {
          amount: money(leftMinor),
          late: t('dues.daysLate', { count: late }),
        })
      : dueDate && dueWords(t, dueDate, today);
  const account =
    moneyDirection(entry) === 0
      ? entry.kind === 'payment' && t('entry.noMoneyMoved')
      : nameIn(t, accounts, entry.accountId);
  return (
    <>
      {startsDay && <Band title={dayHeading(t, entry.date, today)} />}
      <EntryRow
        line={line}
        title={entry.note || reasonName(t, entry)}
        details={[
          kindName(t, entry),
          entry.note && entry.reason && reasonName(t, entry),
          account,
          due,
        ]}
        detailTone={late > 0 ? 'out' : 'secondary'}
        figure={money(entry.amountMinor)}
        figureTone={kindTone(entry.kind)}
        caption={t('common.runningBalance', {
          amount: balanceFigure(t, balanceMinor, currency),
        })}
      />
    </>
  );
}
