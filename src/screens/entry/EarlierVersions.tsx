import type { ReactNode } from 'react';
import { Band } from '../../components/Band';
import { ListRow } from '../../components/ListRow';
import type { EntryVersion } from '../../database';
import { useTranslation } from '../../hooks/useTranslation';
import { formatMoney } from '../../i18n/money';
import { useCatalog } from '../../hooks/useBook';
import { kindName } from '../../i18n/bookWords';
import { timeName } from '../../i18n/dayWords';
import { entryFacts } from './entryFacts';

interface Props {
  versions: readonly EntryVersion[];
}

/** What an edited entry said before, latest first, for when a figure is disputed. */
export function EarlierVersions({ versions }: Props): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  return [...versions]
    .reverse()
    .flatMap(({ entry, partyName }, index) => [
      <Band
        key={`band${index}`}
        title={t('entry.earlierVersion')}
        aside={timeName(t, entry.updatedAt)}
      />,
      <ListRow
        key={index}
        title={[kindName(t, entry), partyName].filter(Boolean).join(' · ')}
        details={entryFacts(t, entry, catalog).map(
          ({ label, value }) => `${label}: ${value}`,
        )}
        figure={formatMoney(entry.amountMinor, entry.currency)}
      />,
    ]);
}
