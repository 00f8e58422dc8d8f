import { groupBy } from '../../utils/groupBy';
import { findAccountKind } from '../cells/actions';
import type { Reading } from '../reading';
import type { Table } from '../tables/findTables';
import { listTitles } from '../tables/titles';
import type { Movement } from './movement';
import { type LedgerLine, reconcileLedger } from './runningBalance';

const MAX_ACCOUNT_TITLE_WORDS = 5;

/** Returns the account that a title such as `HDFC Bank` names, or '' for cash. */
export function findTableAccount(table: Table): string {
  const title = listTitles(table, '')
    .map(text => text.replace(/^[^:]*: ?/, ''))
    .find(
      text =>
        text.split(' ').length <= MAX_ACCOUNT_TITLE_WORDS &&
        findAccountKind(text) === 'bank',
    );
  if (title) return title.replace(/ (?:book|statement)$/i, '');
  if (findAccountKind(table.sheet.name)) return table.sheet.name;
  return table.headings.some(heading =>
    /withdrawal|value d(?:ate|t)/i.test(heading),
  )
    ? 'Bank'
    : '';
}

/** Returns the account of an opening balance whose row names none. */
function chooseOpeningAccount(
  { questions }: Reading,
  tableAccount: string,
  movements: readonly Movement[],
): string {
  const accounts = [
    ...new Set(
      movements.flatMap(({ account, toAccount }) => (toAccount ? [] : account)),
    ),
  ].filter(Boolean);
  const [firstAccount = ''] = accounts;
  if (accounts.length < 2)
    return (
      tableAccount ||
      (movements.every(({ account }) => account) ? firstAccount : '')
    );
  return questions.ask({
    kind: 'openingAccount',
    key: tableAccount,
    options: accounts,
    optionNames: Object.fromEntries(accounts.map(name => [name, name])),
    suggested:
      accounts.find(name => findAccountKind(name) === 'cash') ?? firstAccount,
  });
}

export function reconcileCashbooks(
  reading: Reading,
  lines: LedgerLine[],
): Movement[] {
  const tables = groupBy(lines, ({ row }) => row.table);
  return [...groupBy(tables, ([table]) => findTableAccount(table))].flatMap(
    ([tableAccount, members]) => {
      const { openings, movements } = reconcileLedger(
        reading,
        members.flatMap(([, tableLines]) => tableLines),
        1,
      );
      return openings
        .filter(({ signedMinor }) => signedMinor !== 0)
        .flatMap(({ row, date, signedMinor }): Movement[] => {
          const opening = {
            date,
            action: 'opening',
            states: 'opening',
          } as const;
          const byColumn =
            row.label &&
            row.accountAmounts &&
            lines.find(line => line.row === row)?.movements;
          if (byColumn?.length)
            return byColumn.map(part => ({ ...part, ...opening }));
          const account =
            (row.label && row.account) ||
            chooseOpeningAccount(reading, tableAccount, movements);
          return [{ row, signedMinor, account, ...opening }];
        })
        .concat(movements);
    },
  );
}
