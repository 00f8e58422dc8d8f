import { findAccountKind } from '../cells/actions';
import { normalizeWords } from '../cells/words';
import { type Reading, recordCheck } from '../reading';
import type { Row } from '../rows/row';
import { reportProblem } from '../rows/problems';
import type { Layout } from '../tables/layouts';

/** Statuses that differ only in a date or a number share one question. */
const getStatusKey = ({ unknownStatus = '' }: Row): string =>
  normalizeWords(unknownStatus).replace(/[\d ]/g, '');

/** Returns a function that gives the part of a row's bill that was paid with it, or undefined if the row cannot tell. */
export function createPaidReader(
  reading: Reading,
  layout: Layout,
  rows: readonly Row[],
): (row: Row) => number | undefined {
  const { questions } = reading;
  const { roles, key } = layout;
  // Where payments have rows of their own, a bill's unpaid part or status already reflects them.
  const hasPaymentRows = rows.some(
    ({ action }) =>
      action === 'payment' || action === 'paymentIn' || action === 'paymentOut',
  );

  return row => {
    const billMinor = Math.abs(row.amounts.amount ?? 0);
    const paidMinor = Math.abs(row.amounts.paid ?? 0);
    const unpaidMinor = Math.abs(row.amounts.unpaid ?? 0);
    if (
      row.amounts.amount === undefined &&
      unpaidMinor > 0 &&
      (row.action === 'sale' || row.action === 'purchase')
    ) {
      reportProblem(reading, layout, row, 'amountMissing');
      return undefined;
    }
    if (billMinor === 0 || hasPaymentRows) return paidMinor;

    if (roles.includes('paid')) {
      if (row.amounts.unpaid === undefined) return paidMinor;
      const computedMinor = Math.abs(billMinor - paidMinor);
      const trustsUnpaid =
        unpaidMinor < billMinor - paidMinor &&
        questions.ask({
          kind: 'paidOrUnpaid',
          key,
          count: row.number,
          options: ['restWasPaid', 'restIsOwed'],
          suggested: 'restWasPaid',
        }) === 'restWasPaid';
      if (trustsUnpaid) return billMinor - unpaidMinor;
      recordCheck(reading, {
        sheetName: row.table.sheet.name,
        rowNumber: row.number,
        statedMinor: unpaidMinor,
        computedMinor,
      });
      return paidMinor;
    }
    if (roles.includes('unpaid'))
      return Math.max(
        0,
        billMinor -
          Math.sign(row.amounts.amount ?? 0) * (row.amounts.unpaid ?? 0),
      );
    if (row.status === 'partial') {
      reportProblem(reading, layout, row, 'paidUnknown');
      return undefined;
    }
    if (row.status === 'paid') return billMinor;
    const [subject, suggested] = roles.includes('status')
      ? ([row.unknownStatus, 'stillOwed'] as const)
      : ([findAccountKind(row.account) && row.account, 'paidInFull'] as const);
    const isPaid =
      subject &&
      questions.ask({
        kind: 'modeMeansPaid',
        key: `${key}/${getStatusKey(row)}`,
        subject,
        options: ['paidInFull', 'stillOwed'],
        suggested,
      }) === 'paidInFull';
    return isPaid ? billMinor : 0;
  };
}
