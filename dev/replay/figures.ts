import {
  accountsBalanceMinor,
  cashSummary,
  entriesByMonth,
  getCatalog,
  listParties,
  type Transaction,
} from '../../src/database';
import { nextDue, overdueMinor } from '../../src/domain/ledger/bills';
import { expensesOf } from '../../src/domain/cash/cashflow';
import {
  type Day,
  type Month,
  monthPeriod,
} from '../../src/domain/calendar/days';
import { outstanding } from '../../src/domain/ledger/postings';

export interface Figures {
  toReceive: number;
  customerAdvances: number;
  toPay: number;
  supplierAdvances: number;
  cashInHand: number;
  accounts: Record<string, number>;
  parties: Record<
    string,
    { balance: number; overdue: number; nextDue: Day | null }
  >;
  months: Record<
    Month,
    { closingCash: number; expenses: Record<string, number> }
  >;
}

/** A book's figures in minor units, read through the queries that the screens use. */
export async function readFigures(
  tx: Transaction,
  today: Day,
): Promise<Figures> {
  const parties = await listParties(tx);
  const customers = outstanding(parties, 'customer');
  const suppliers = outstanding(parties, 'supplier');
  const figures: Figures = {
    toReceive: customers.owedMinor,
    customerAdvances: customers.advancesMinor,
    toPay: suppliers.owedMinor,
    supplierAdvances: suppliers.advancesMinor,
    cashInHand: await accountsBalanceMinor(tx, 'cash'),
    accounts: {},
    parties: {},
    months: {},
  };
  for (const { id } of (await getCatalog(tx)).accounts)
    figures.accounts[id] = await accountsBalanceMinor(tx, { accountId: id });
  for (const party of parties) {
    figures.parties[party.id] = {
      balance: party.balanceMinor,
      overdue: overdueMinor(party, today),
      nextDue: nextDue(party) ?? null,
    };
  }
  for (const { month } of await entriesByMonth(tx)) {
    const expenses = expensesOf(
      await cashSummary(tx, 'all', monthPeriod(month)),
    );
    figures.months[month] = {
      closingCash: (await cashSummary(tx, 'cash', monthPeriod(month)))
        .closingMinor,
      expenses: Object.fromEntries(
        expenses.map(({ categoryId, amountMinor }) => [
          categoryId,
          amountMinor,
        ]),
      ),
    };
  }
  return figures;
}
