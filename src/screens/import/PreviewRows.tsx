import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import type { EntryInput } from '../../domain/records';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { kindName, standingOf } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';
import type { ImportPlan } from '../../import/planImport';

export function PartyPreviewRow({
  party,
}: {
  party: ImportPlan['parties'][number];
}): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  return (
    <ListRow
      leading={<Avatar name={party.name} />}
      title={party.name}
      details={[party.phone, !party.isNew && t('importBook.inBook')]}
      figure={money(Math.abs(party.balanceMinor))}
      caption={t(
        `common.standing.${standingOf(party.type, party.balanceMinor)}`,
      )}
    />
  );
}

export function EntryPreviewRow({ entry }: { entry: EntryInput }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  return (
    <ListRow
      title={entry.note || kindName(t, entry)}
      details={[dayName(t, entry.date)]}
      figure={money(entry.amountMinor)}
      figureTone={
        entry.kind === 'transfer'
          ? 'plain'
          : entry.kind === 'cash_in'
            ? 'in'
            : 'out'
      }
      caption={kindName(t, entry)}
    />
  );
}
