import { groupBy } from '../../utils/groupBy';
import { normalizeWords } from '../cells/words';
import { ImportFileError } from '../limits';
import { joinExamples } from '../questions';
import type { Reading } from '../reading';
import { describeColumns, getShare, hasTerm, listSampleRows } from './columns';
import { findTables, getLayoutKey, type Table } from './findTables';
import {
  type Evidence,
  findHeadingPartyType,
  guessShape,
  type ShapeGuess,
} from './shapes';
import {
  findHeadingTopic,
  findLedgerName,
  findTitlePartyType,
  findTopic,
  listTitles,
} from './titles';

/** Tables with the same headings, such as a sheet for each month. They are read alike. */
export interface TableGroup extends Evidence {
  key: string;
  /** Equal for groups whose known columns differ only in order or wording. */
  termsKey: string;
  tables: Table[];
  sheetNames: string[];
  rowCount: number;
  guess: ShapeGuess;
}

const LINE_TERMS = ['name', 'amount', 'note', 'phone', 'date'] as const;

function describeGroup(
  { source }: Reading,
  key: string,
  tables: [Table, ...Table[]],
): TableGroup {
  const [first] = tables;
  const isLines = source.format === 'lines';
  const sampleRows = listSampleRows(tables);
  const columns = describeColumns(
    first.headings,
    tables,
    isLines ? LINE_TERMS : undefined,
  );
  const ledgerName = findLedgerName(first, tables, source.fileName);
  const titles = [
    ...(ledgerName.isGuess ? [] : [ledgerName.name]),
    ...listTitles(first, source.fileName),
  ];
  const evidence: Evidence = {
    columns,
    sampleRows,
    topic:
      titles.map(findTopic).find(Boolean) ?? findHeadingTopic(first.headings),
    partyType:
      findHeadingPartyType(columns) ??
      findTitlePartyType(first, source.fileName),
    hasLedgerName: !ledgerName.isGuess,
  };
  return {
    ...evidence,
    key,
    termsKey: columns
      .flatMap(({ term }) => term ?? [])
      .sort()
      .join(),
    tables,
    sheetNames: [...new Set(tables.map(({ sheet }) => sheet.name))],
    rowCount: tables.reduce((count, { rows }) => count + rows.length, 0),
    guess: isLines ? { shape: 'balances' } : guessShape(evidence),
  };
}

export async function findGroups(reading: Reading): Promise<TableGroup[]> {
  const { source, pause } = reading;
  const tables: Table[] = [];
  for (const sheet of source.sheets) {
    if (source.format === 'lines')
      tables.push({
        sheet,
        titleRows: [],
        headings: LINE_TERMS.map(() => ''),
        rows: sheet.rows,
        firstRowNumber: 1,
      });
    else tables.push(...(await findTables(sheet, pause)));
  }
  // Paid and Balance point the other way on a sheet of suppliers, so such a sheet gets its own roles.
  const sheetTypes = new Map(
    [...tables]
      .reverse()
      .map(table => [table.sheet, findTitlePartyType(table, source.fileName)]),
  );
  const groups = groupBy(tables, table =>
    [
      getLayoutKey(table.headings) || table.headings.length,
      findTitlePartyType(table, source.fileName) ?? sheetTypes.get(table.sheet),
      table.sheet.isHidden,
    ].join('/'),
  );
  return [...groups]
    .map(([key, members]) => describeGroup(reading, key, members))
    .filter(({ sampleRows }) => sampleRows.length > 0);
}

function listsItems({ columns }: TableGroup): boolean {
  return (
    hasTerm(columns, 'item') &&
    columns.some(({ heading }) =>
      /qty|quantity|मात्रा/.test(normalizeWords(heading)),
    )
  );
}

function repeatsBillsOf(group: TableGroup, main: TableGroup): boolean {
  const listBillNumbers = ({ columns }: TableGroup): string[] =>
    columns.flatMap(({ term, samples }) =>
      term === 'billNumber' ? samples : [],
    );
  const mainBillNumbers = new Set(listBillNumbers(main));
  return (
    getShare(listBillNumbers(group), billNumber =>
      mainBillNumbers.has(billNumber),
    ) > 0.8
  );
}

/** Selects the largest table of entries, and asks about each other kind of table. */
export function selectGroups(
  { questions }: Reading,
  groups: TableGroup[],
): TableGroup[] {
  const isSecondary = (group: TableGroup): boolean =>
    listsItems(group) ||
    group.columns.some(({ isGuess }) => isGuess) ||
    group.tables.some(({ sheet }) => sheet.isHidden);
  const getPriority = (group: TableGroup): number =>
    isSecondary(group) ? 0 : group.guess.shape === 'balances' ? 1 : 2;
  const [main] = [...groups].sort(
    (a, b) => getPriority(b) - getPriority(a) || b.rowCount - a.rowCount,
  );
  if (!main) throw new ImportFileError('noTable');
  return groups.filter(group => {
    if (
      group === main ||
      (group.termsKey === main.termsKey && !isSecondary(group))
    )
      return true;
    if (listsItems(group) && repeatsBillsOf(group, main)) return false;
    const { shape } = group.guess;
    const complementsMain =
      shape === main.guess.shape ||
      (shape === 'balances' && hasTerm(group.columns, 'name')) ||
      group.topic === 'expenses' ||
      main.topic === 'expenses';
    const answer = questions.ask({
      kind: 'sheet',
      key: group.key,
      subject: main.sheetNames.includes(group.sheetNames[0] ?? '')
        ? group.columns
            .map(({ heading }) => heading)
            .filter(Boolean)
            .join(', ')
        : joinExamples(group.sheetNames),
      options: ['include', 'skip'],
      suggested:
        complementsMain && (!isSecondary(group) || isSecondary(main))
          ? 'include'
          : 'skip',
    });
    return answer === 'include';
  });
}
