import type { Reading } from '../reading';
import { readRows } from '../rows/readRows';
import type { Layout } from '../tables/layouts';
import { readBalances } from './balances';
import { readCashLines } from './cash';
import { reconcileCashbooks } from './cashAccounts';
import { readDaybookLines } from './daybook';
import { readEntryLines, reconcilePartyLedgers } from './entries';
import type { Movement } from './movement';
import type { LedgerLine } from './runningBalance';

export async function readMovements(
  reading: Reading,
  layouts: readonly Layout[],
): Promise<Movement[]> {
  let balances: Movement[] = [];
  let entryLines: LedgerLine[] = [];
  let cashLines: LedgerLine[] = [];
  for (const layout of layouts) {
    const { shape, roles, key } = layout;
    const rows = await readRows(reading, layout);
    if (shape === 'balances' || shape === 'bills') {
      balances = balances.concat(readBalances(reading, layout, rows));
      continue;
    }
    if (
      !roles.includes('date') &&
      reading.questions.ask({
        kind: 'noDates',
        key,
        options: ['dateToday', 'skip'],
        suggested: 'dateToday',
      }) === 'skip'
    )
      continue;
    if (shape === 'daybook')
      cashLines = cashLines.concat(
        await readDaybookLines(reading, layout, rows),
      );
    else if (shape === 'cash')
      cashLines = cashLines.concat(await readCashLines(reading, layout, rows));
    else
      entryLines = entryLines.concat(
        await readEntryLines(reading, layout, rows),
      );
  }
  await reading.pause();
  return balances.concat(
    reconcilePartyLedgers(reading, entryLines),
    reconcileCashbooks(reading, cashLines),
  );
}
