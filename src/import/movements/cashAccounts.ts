import { groupBy } from '../../utils/groupBy';
import { findAccountKind } from '../cells/actions';
import type { Reading } from '../reading';
import type { Table } from '../tables/findTables';
import { listTitles } from '../tables/titles';
import { type Movement, splitAccounts } from './movement';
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

/** Returns the account that a table's opening row and every entry name, or '' if there is none. */
function findOwnAccount(lines: readonly LedgerLine[]): string {
  const named = lines.find(({ row }) => row.label === 'opening')?.row.account;
  const isOwnBook = lines.every(
    ({ row }) =>
      row.label === 'closing' ||
      Object.values(splitAccounts(row)).includes(named ?? ''),
  );
  return named && isOwnBook ? named : '';
}

/** A transfer is in the books of both its accounts. It is taken from the first. */
function dropMirroredTransfers(movements: Movement[]): Movement[] {
  const firstTables = new Map<string, Table>();
  return movements.filter(({ row, date, account, toAccount, signedMinor }) => {
    if (!toAccount) return true;
    const key = [date, account, toAccount, signedMinor].join('/');
    if (!firstTables.has(key)) firstTables.set(key, row.table);
    return firstTables.get(key) === row.table;
  });
}

function reconcileCashbook(
  reading: Reading,
  tableAccount: string,
  lines: LedgerLine[],
): Movement[] {
  const { openings, movements } = reconcileLedger(reading, lines, 1);
  return openings
    .filter(({ signedMinor }) => signedMinor !== 0)
    .flatMap(({ row, date, signedMinor }): Movement[] => {
      const opening = { date, action: 'opening', states: 'opening' } as const;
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
}

export function reconcileCashbooks(
  reading: Reading,
  lines: LedgerLine[],
): Movement[] {
  const tables = groupBy(lines, ({ row }) => row.table);
  const areOwnBooks = [...tables.values()].every(findOwnAccount);
  const books = groupBy(tables, ([table, own]) =>
    areOwnBooks ? findOwnAccount(own) : findTableAccount(table),
  );
  return dropMirroredTransfers(
    [...books].flatMap(([account, members]) =>
      reconcileCashbook(
        reading,
        account,
        members.flatMap(([, own]) => own),
      ),
    ),
  );
}
