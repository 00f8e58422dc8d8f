import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { QueryState } from '../../components/QueryState';
import { getDaybookPage } from '../../database';
import { ALL_TIME } from '../../domain/calendar/days';
import { useBookPages } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import { DaybookRow } from '../daybook/DaybookRow';
import { useEntrySearch } from '../daybook/useEntrySearch';

const MAX_SHOWN = 5;

/** The newest entries that Home's search finds by more than their party's name. */
export const FoundEntries = memo(function FoundEntries({
  text,
}: {
  text: string;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const search = useEntrySearch(text);
  const pages = useBookPages(
    async (tx, request) => {
      if (!search) return { lines: [] };
      const listing = {
        period: ALL_TIME,
        search: { ...search, skipsNameOnlyMatches: true },
      };
      return getDaybookPage(tx, listing, request);
    },
    [search],
  );
  if (!pages.data) return <QueryState query={pages} />;

  const { lines, complete } = pages.data;
  const showAll = (): void =>
    navigate('AllEntries', {
      search: text,
      period: { ...ALL_TIME, to: today },
    });
  return (
    <>
      {lines.length > 0 && <Band title={t('home.entries')} />}
      {lines.slice(0, MAX_SHOWN).map(line => (
        <DaybookRow
          key={line.entry.id}
          line={line}
          dateLabel={dayName(t, line.entry.date, today)}
        />
      ))}
      {lines.length > MAX_SHOWN ? (
        <Button look="link" label={t('home.moreEntries')} onPress={showAll} />
      ) : (
        !complete && <Spinner />
      )}
    </>
  );
});
