import type { ReactNode } from 'react';
import { Band } from '../../components/Band';
import type { Detail } from '../../components/DetailRow';
import { PagedList } from '../../components/List';
import { TotalBar } from '../../components/TotalBar';
import {
  type DaybookListing,
  type EntryLine,
  getDaybookPage,
} from '../../database';
import type { Day } from '../../domain/calendar/days';
import {
  getTotalledFilters,
  SUMMARY_FILTERS,
} from '../../domain/search/entryFilters';
import { useBookPages } from '../../hooks/useBookQuery';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { dayHeading } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import { DaybookRow } from './DaybookRow';
import { useDaybookTotals } from './useDaybookTotals';
import { useHelperDetails } from './useHelperDetails';

interface Props {
  listing: DaybookListing;
  empty: ReactNode;
}

const getLineKey = ({ entry }: EntryLine): string => entry.id;

/** Entries under a band with each day's totals, above a bar with the period's. */
export function DaybookList({ listing, empty }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const isKeyboardShown = useKeyboardShown();
  const pages = useBookPages(
    (tx, request) => getDaybookPage(tx, listing, request),
    [listing],
  );
  const totals = useDaybookTotals(listing);
  const getHelperDetails = useHelperDetails();
  const { filter } = listing;

  const describeDay = (day: Day): string | undefined => {
    const dayTotals = totals?.byDay.get(day);
    if (!dayTotals) return undefined;
    if (filter === 'helper') {
      const [cash] = getHelperDetails(dayTotals);
      return `${cash.label} ${cash.value}`;
    }
    const { amountsMinor } = dayTotals;
    if (filter) return money(amountsMinor[filter] ?? 0);
    return SUMMARY_FILTERS.flatMap(name => {
      const amountMinor = amountsMinor[name];
      return amountMinor
        ? t(`daybook.dayTotals.${name}`, { amount: money(amountMinor) })
        : [];
    }).join(' · ');
  };

  const periodDetails = getTotalledFilters(filter).map((name): Detail => ({
    label: t(`daybook.filters.${name}`),
    value: money(totals?.period.amountsMinor[name] ?? 0),
  }));
  const entryCount = totals?.period.entryCount ?? 0;
  const helperDetails =
    filter === 'helper' && totals ? getHelperDetails(totals.period) : undefined;
  const details = helperDetails ?? periodDetails;
  const countLabel = t('daybook.entryCount', { count: entryCount });
  return (
    <>
      <PagedList
        pages={pages}
        keyOf={getLineKey}
        empty={empty}
        renderLine={(line, previous) => {
          const { date } = line.entry;
          return (
            <>
              {date !== previous?.entry.date && (
                <Band
                  title={dayHeading(t, date, today)}
                  aside={describeDay(date)}
                />
              )}
              <DaybookRow
                line={line}
                filter={filter}
                hidesParty={Boolean(listing.partyId)}
              />
            </>
          );
        }}
      />
      {entryCount > 0 && !isKeyboardShown && (
        <TotalBar
          label={
            helperDetails
              ? `${countLabel} · ${helperDetails[0].label}`
              : countLabel
          }
          figure={filter && details[0]?.value}
          details={details}
        />
      )}
    </>
  );
}
