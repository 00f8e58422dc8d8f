import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { DaySheet } from '../../components/DaySheet';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import {
  correctEntryDates,
  entryLines,
  listFutureEntryIds,
} from '../../database';
import type { Day } from '../../domain/calendar/days';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { DaybookRow } from '../daybook/DaybookRow';

/** Bounds one correction's write. Any further entries are listed after it. */
const MAX_LISTED_ENTRIES = 100;

/** Lists the entries that are dated after today, and moves them, one wrong day at a time. */
export function FutureEntriesScreen({
  navigation,
}: ScreenProps<'FutureEntries'>): ReactNode {
  const { t } = useTranslation();
  const book = useBook();
  const today = useToday();
  const action = useAction();
  const [isChoosingDay, setChoosingDay] = useState(false);
  const query = useBookQuery(
    async tx =>
      entryLines(tx, await listFutureEntryIds(tx, MAX_LISTED_ENTRIES)),
    [],
  );
  const lines = query.data ?? [];
  const wrongDate = lines[0]?.entry.date;
  if (!wrongDate)
    return (
      <Screen title={t('cashbook.future.title')} body="rows">
        <QueryState query={query} />
        {query.data && (
          <EmptyState
            icon="calendar-check"
            title={t('cashbook.future.none')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        )}
      </Screen>
    );

  const entryIds = lines
    .filter(({ entry }) => entry.date === wrongDate)
    .map(({ entry }) => entry.id);
  const moveEntries = (date: Day): Promise<boolean> =>
    action.run(() => book.write(tx => correctEntryDates(tx, entryIds, date)));

  return (
    <Screen
      title={t('cashbook.future.title')}
      footer={
        <>
          <Notice kind="error" message={action.error} />
          <Button
            label={t('cashbook.future.move', {
              count: entryIds.length,
              day: dayName(t, wrongDate),
            })}
            busy={action.busy}
            onPress={() => setChoosingDay(true)}
          />
        </>
      }
    >
      <List
        data={lines}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => (
          <DaybookRow line={item} dateLabel={dayName(t, item.entry.date)} />
        )}
        ListHeaderComponent={
          <Notice
            inset
            message={t('cashbook.future.help', { today: dayName(t, today) })}
          />
        }
      />
      {isChoosingDay && (
        <DaySheet
          title={t('cashbook.future.rightDay')}
          value={today}
          within={{ to: today }}
          shortcuts={[
            {
              label: `${t('common.today')}, ${dayName(t, today)}`,
              onPress: () => moveEntries(today),
            },
          ]}
          onChoose={moveEntries}
          onClose={() => setChoosingDay(false)}
        />
      )}
    </Screen>
  );
}
