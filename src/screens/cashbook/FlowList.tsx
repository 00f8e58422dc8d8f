import { memo, type ReactElement, type ReactNode } from 'react';
import { Avatar, IconDisc } from '../../components/Avatar';
import { Band } from '../../components/Band';
import { getCategoryIcon } from '../../components/categoryIcons';
import { EntryRow } from '../../components/EntryRow';
import { PagedList } from '../../components/List';
import type { AccountScope, CashLine } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import type { PagesResult } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { describeMovement } from '../../i18n/cashWords';
import { dayHeading, formatEntryTime } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import { useHasSeveralAccounts } from '../accounts/useAccountScope';

interface Props {
  pages: PagesResult<CashLine>;
  scope: AccountScope;
  header: ReactElement;
  empty: ReactNode;
}

const getKey = ({ entry }: CashLine): string => entry.id;

const FlowRow = memo(function FlowRow({
  line,
  showsAccount,
}: {
  line: CashLine;
  showsAccount: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { signedMoney } = useMoney();
  const { entry, party, effectMinor } = line;
  const { title, details } = describeMovement(
    t,
    line,
    useCatalog(),
    showsAccount,
  );
  const icon = entry.categoryId ? getCategoryIcon(entry.categoryId) : 'cash';
  return (
    <EntryRow
      line={line}
      leading={party ? <Avatar name={party.name} /> : <IconDisc icon={icon} />}
      title={title}
      details={[
        ...details,
        formatEntryTime(t, entry),
        entry.edited && t('entry.edited'),
      ]}
      figure={signedMoney(effectMinor)}
      figureTone={effectMinor > 0 ? 'in' : 'out'}
    />
  );
});

/** Entries whose money all went one way, such as expenses, by day. */
export function FlowList({ scope, ...list }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const showsAccount = useHasSeveralAccounts(scope);
  return (
    <PagedList
      {...list}
      keyOf={getKey}
      renderLine={(line, previous) => (
        <>
          {line.date !== previous?.date && (
            <Band title={dayHeading(t, line.date, today)} />
          )}
          <FlowRow line={line} showsAccount={showsAccount} />
        </>
      )}
    />
  );
}
