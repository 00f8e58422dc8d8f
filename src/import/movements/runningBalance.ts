import type { Day } from '../../domain/calendar/days';
import { groupBy } from '../../utils/groupBy';
import { findRowLabel } from '../cells/actions';
import { parseAmountCell } from '../cells/amounts';
import { type Reading, recordCheck } from '../reading';
import type { Row } from '../rows/row';
import { listTitleFigures } from '../tables/titles';
import type { Movement } from './movement';

/** A row of one party's or one cashbook's ledger. */
export interface LedgerLine {
  row: Row;
  movements: Movement[];
  /** What the row adds to the balance. On an opening or closing row, the figure in its amount columns. */
  netMinor: number;
}

interface Fit {
  /** Oldest first. */
  lines: LedgerLine[];
  /** −1 where the file's balance falls as `netMinor` rises, as in a supplier's ledger. */
  sign: number;
  matchCount: number;
  pairCount: number;
}

export function getStatedBalance({ amounts }: Row): number | undefined {
  const { balance, receivable, payable } = amounts;
  return (
    balance ??
    ((receivable ?? payable) === undefined
      ? undefined
      : (receivable ?? 0) - (payable ?? 0))
  );
}

function scoreFit(lines: LedgerLine[], sign: number): Fit {
  const fit = { lines, sign, matchCount: 0, pairCount: 0 };
  let expectedMinor: number | undefined;
  for (const { row, netMinor } of lines) {
    if (row.label === 'closing') continue;
    const statedMinor = getStatedBalance(row);
    expectedMinor = row.label
      ? undefined
      : (row.amounts.opening ?? expectedMinor);
    if (expectedMinor !== undefined) expectedMinor += sign * netMinor;
    if (
      expectedMinor !== undefined &&
      statedMinor !== undefined &&
      netMinor !== 0
    ) {
      fit.pairCount++;
      if (expectedMinor === statedMinor) fit.matchCount++;
    }
    expectedMinor = statedMinor ?? expectedMinor;
  }
  return fit;
}

const findFirstDate = (lines: readonly LedgerLine[]): Day | undefined =>
  lines.find(({ row }) => row.date)?.row.date;

/** Finds the order and sign under which the balance column follows the rows. Dates and `usualSign` break ties. */
export function fitBalances(lines: LedgerLine[], usualSign: number): Fit {
  const reversed = [...lines].reverse();
  // A ledger that starts from nothing shows its sign in its first row.
  const startsOpposite =
    lines[0]?.netMinor &&
    getStatedBalance(lines[0].row) === -usualSign * lines[0].netMinor;
  const defaultSign = startsOpposite ? -usualSign : usualSign;
  const isNewestFirst =
    (findFirstDate(lines) ?? '') > (findFirstDate(reversed) ?? '');
  return (isNewestFirst ? [reversed, lines] : [lines, reversed])
    .flatMap(ordered => [
      scoreFit(ordered, defaultSign),
      scoreFit(ordered, -defaultSign),
    ])
    .reduce((best, fit) => (fit.matchCount > best.matchCount ? fit : best));
}

function getOpeningFigure({ row, netMinor }: LedgerLine, sign: number): number {
  return netMinor || sign * (getStatedBalance(row) ?? row.amounts.opening ?? 0);
}

/** The balance before a table that has no opening row: from its first running balance, or its title. */
function inferOpening(
  { context }: Reading,
  { lines, sign, matchCount, pairCount }: Fit,
): number | undefined {
  let movedMinor = 0;
  for (const { row, netMinor } of matchCount * 2 < pairCount ? [] : lines) {
    if (row.amounts.opening !== undefined)
      return sign * row.amounts.opening - (row.label ? 0 : movedMinor);
    if (row.label) continue;
    movedMinor += netMinor;
    const statedMinor = getStatedBalance(row);
    if (statedMinor === undefined) continue;
    return pairCount === 0 && Math.abs(statedMinor) === Math.abs(movedMinor)
      ? 0
      : sign * statedMinor - movedMinor;
  }
  const table = lines[0]?.row.table;
  const cell =
    table &&
    listTitleFigures(table).find(({ term }) => term === 'opening')?.cell;
  const amount = cell ? parseAmountCell(cell, context.format) : undefined;
  return amount && amount.valueMinor * (amount.side ?? 1) * sign;
}

/** Whether a labelled row has details of its own and moves the running balance by its amount, so that the label is only its note. */
function isProvenEntry(
  { row, netMinor }: LedgerLine,
  balanceMinor: number,
  sign: number,
): boolean {
  return (
    row.label !== undefined &&
    row.details !== '' &&
    !findRowLabel(row.details) &&
    !findRowLabel(row.typeText) &&
    netMinor !== 0 &&
    getStatedBalance(row) === sign * (balanceMinor + netMinor)
  );
}

/** A note such as `Old balance` may describe a payment. It is asked about where its figure is not the balance. */
function isEntryWithLabel(
  { questions }: Reading,
  { row, netMinor }: LedgerLine,
  balanceMinor: number,
): boolean {
  if (
    !row.label ||
    !row.date ||
    netMinor === 0 ||
    Math.abs(netMinor) === Math.abs(balanceMinor)
  )
    return false;
  if (/opening|closing|शुरुआती/i.test(`${row.typeText} ${row.note}`))
    return false;
  const answer = questions.ask({
    kind: 'balanceRow',
    key: row.note.toLowerCase(),
    subject: row.note,
    count: row.number,
    options: ['anEntry', 'aBalance'],
    suggested: /\b[bc]\W?[fd]\b|forward/i.test(row.note)
      ? 'aBalance'
      : 'anEntry',
  });
  return answer === 'anEntry';
}

export interface Opening {
  row: Row;
  date: Day;
  signedMinor: number;
}

/** Clears a Balance column that only gives each row's own difference. */
function dropRowNets(lines: readonly LedgerLine[]): void {
  const entries = lines.filter(({ row }) => !row.label);
  const isOwnNet = ({ row, netMinor }: LedgerLine): boolean =>
    Math.abs(row.amounts.balance ?? 0) === Math.abs(netMinor);
  if (entries.length > 1 && entries.every(isOwnNet))
    for (const { row } of entries) row.amounts.balance = undefined;
}

/** Splits a ledger into its tables, oldest first. Tables that stand side by side are one. */
function fitTables(lines: LedgerLine[], defaultSign: number): Fit[] {
  const parts = groupBy(lines, ({ row: { table } }) =>
    table.sideIndex === undefined
      ? table
      : `${table.sheet.name}/${table.firstRowNumber}`,
  );
  return [...parts.values()]
    .map(part =>
      fitBalances(
        part.sort((a, b) => a.row.number - b.row.number),
        defaultSign,
      ),
    )
    .sort((a, b) =>
      (findFirstDate(a.lines) ?? '').localeCompare(
        findFirstDate(b.lines) ?? '',
      ),
    );
}

/**
 * Orders one ledger's rows, finds its opening balances, and compares every balance that the file states.
 * Only the first opening of each account counts; a later one is a balance brought forward.
 */
export function reconcileLedger(
  reading: Reading,
  lines: LedgerLine[],
  defaultSign: number,
): { openings: Opening[]; movements: Movement[] } {
  dropRowNets(lines);
  const fits = fitTables(lines, defaultSign);
  const ordered = fits.flatMap(fit => fit.lines);
  const firstDate = ordered.reduce(
    (first, { row }) => (row.date && row.date < first ? row.date : first),
    reading.context.today,
  );
  const openings: Opening[] = [];
  let balanceMinor = 0;
  let hasEntries = false;

  const compare = (
    row: Row,
    statedMinor: number,
    computedMinor: number,
  ): void =>
    recordCheck(reading, {
      sheetName: row.table.sheet.name,
      rowNumber: row.number,
      statedMinor,
      computedMinor,
    });
  // Continuing from the stated figure reports one slip once, instead of on every later row.
  const restate = (row: Row, statedMinor: number): void => {
    compare(row, statedMinor, balanceMinor);
    balanceMinor = statedMinor;
  };
  const open = (row: Row, signedMinor: number, date: Day): void => {
    openings.push({ row, signedMinor, date });
    balanceMinor += signedMinor;
  };

  for (const fit of fits) {
    const openingLines = fit.lines.filter(({ row }) => row.label === 'opening');
    const firstLine =
      fit.lines.find(({ row }) => row.label !== 'closing') ?? fit.lines[0];
    if (!firstLine) continue;
    const startDate = findFirstDate(fit.lines) ?? firstDate;
    const leadingLine = openingLines.find(
      line =>
        line === firstLine ||
        (!line.row.account &&
          (line.row.date ?? (openingLines.length === 1 ? '' : '~')) <=
            startDate),
    );
    const openingMinor = leadingLine
      ? getOpeningFigure(leadingLine, fit.sign)
      : inferOpening(reading, fit);
    const { row: openingRow } = leadingLine ?? firstLine;
    if (fit === fits[0]) open(openingRow, openingMinor ?? 0, firstDate);
    else if (openingMinor !== undefined) restate(openingRow, openingMinor);

    const closings: { line: LedgerLine; balanceMinor: number }[] = [];
    for (const line of fit.lines) {
      const { row, netMinor } = line;
      const statedMinor = getStatedBalance(row);
      if (line === leadingLine) continue;
      if (
        (hasEntries && isProvenEntry(line, balanceMinor, fit.sign)) ||
        isEntryWithLabel(reading, line, balanceMinor)
      )
        row.label = undefined;
      if (row.label === 'closing') closings.push({ line, balanceMinor });
      else if (!row.label) {
        hasEntries = true;
        balanceMinor += netMinor;
        if (statedMinor !== undefined) restate(row, fit.sign * statedMinor);
      } else if (
        row.account
          ? !openings.some(
              opening =>
                opening.row.label && opening.row.account === row.account,
            )
          : !hasEntries && statedMinor !== undefined
      )
        open(
          row,
          netMinor || fit.sign * (statedMinor ?? 0) - balanceMinor,
          row.date ?? firstDate,
        );
      else restate(row, getOpeningFigure(line, fit.sign));
    }
    for (const closing of closings) {
      const statedMinor = Math.abs(
        getStatedBalance(closing.line.row) ?? closing.line.netMinor,
      );
      if (Object.keys(closing.line.row.amounts).length > 0)
        compare(
          closing.line.row,
          statedMinor,
          statedMinor === Math.abs(closing.balanceMinor)
            ? statedMinor
            : Math.abs(balanceMinor),
        );
    }
  }
  return {
    openings,
    movements: ordered.flatMap(line => (line.row.label ? [] : line.movements)),
  };
}
