import type { ReactNode } from 'react';
import { EntryColumnRow } from '../../components/EntryRow';
import type { CashLine } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { describeMovement, getCashColumnTitles } from '../../i18n/cashWords';
import { formatEntryTime } from '../../i18n/dayWords';

interface Props {
  line: CashLine;
  /** For a list that covers several accounts. */
  showsAccount: boolean;
}

/** An entry of the cashbook. The time shows where no other detail needs its room. */
export function CashRow({ line, showsAccount }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { entry, effectMinor, balanceMinor } = line;
  const { title, details } = describeMovement(
    t,
    line,
    useCatalog(),
    showsAccount,
  );
  const isOpening = entry.reason === 'opening';
  // A transfer between two accounts in view has no effect, and shows in both columns.
  const movedMinor = Math.abs(effectMinor) || entry.amountMinor;
  const figure = money(isOpening ? effectMinor : movedMinor);
  return (
    <EntryColumnRow
      dense
      line={line}
      title={title}
      titleNote={entry.edited && t('entry.edited')}
      details={[
        ...(details.length > 0 || isOpening
          ? details
          : [formatEntryTime(t, entry)]),
        t('common.runningBalance', { amount: money(balanceMinor) }),
      ]}
      titles={getCashColumnTitles(t)}
      figures={{
        out: effectMinor <= 0 ? figure : undefined,
        in: effectMinor >= 0 ? figure : undefined,
      }}
      neutral={isOpening || effectMinor === 0}
    />
  );
}
