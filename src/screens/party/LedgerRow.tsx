import type { ReactNode } from 'react';
import { ColumnBand } from '../../components/Columns';
import { EntryColumnRow } from '../../components/EntryRow';
import type { LedgerLine } from '../../database';
import { type Day, monthOf } from '../../domain/calendar/days';
import { monthName } from '../../i18n/dayWords';
import { describeLedgerLine, type LedgerRowContext } from './ledgerRowWords';

interface Props {
  line: LedgerLine;
  /** The date of the row above. Undefined for the first row, whose band has the column titles. */
  previousDate: Day | undefined;
  context: LedgerRowContext;
}

export function LedgerRow({ line, previousDate, context }: Props): ReactNode {
  const words = describeLedgerLine(line, context);
  const month = monthOf(line.date);
  const startsMonth = !previousDate || monthOf(previousDate) !== month;
  return (
    <>
      {startsMonth && (
        <ColumnBand
          title={monthName(context.t, month)}
          values={previousDate ? undefined : words.titles}
        />
      )}
      <EntryColumnRow line={line} {...words} />
    </>
  );
}
