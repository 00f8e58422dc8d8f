import { groupBy } from '../../utils/groupBy';
import type { Reading } from '../reading';
import { describeColumns, listSampleRows } from './columns';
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
