import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PeriodRow } from '../../components/PeriodRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Strip } from '../../components/Strip';
import { type CashListing, cashPage, type EntryLine } from '../../database';
import {
  entryMatcher,
  type EntryMatcher,
} from '../../domain/ledger/entrySearch';
import { presetPeriod } from '../../domain/calendar/periods';
import { useCatalog } from '../../hooks/useBook';
import { useBookPages } from '../../hooks/useBookQuery';
import { useAmountFormat } from '../../hooks/useMoney';
import { entryName } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { ScopeRow } from '../accounts/ScopeRow';
import { useAccountScope } from '../accounts/useAccountScope';
import { CashList } from './CashList';

interface Props extends Pick<CashListing, 'scope' | 'period'> {
  matcher: EntryMatcher;
  empty: ReactNode;
}

function Results({ scope, period, matcher, empty }: Props): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const pages = useBookPages(
    (tx, page) => {
      const matches = ({ entry, party }: EntryLine): boolean =>
        matcher(entry.amountMinor, [
          entry.note,
          party?.name ?? entryName(t, entry, catalog),
        ]);
      return cashPage(tx, { scope, period, matches }, page);
    },
    [scope, period, matcher, catalog, t],
  );
  return <CashList pages={pages} scope={scope} empty={empty} />;
}

export function CashSearchScreen({
  route: { params },
}: ScreenProps<'CashSearch'>): ReactNode {
  const { t } = useTranslation();
  const format = useAmountFormat();
  const { scope, setScope } = useAccountScope(params.scope);
  const [period, setPeriod] = useState(params.period);
  const [text, setText] = useState('');
  const matcher = useMemo(() => entryMatcher(text, format), [text, format]);
  const allTime = presetPeriod('allTime', useToday(), format.currency);
  const isEverywhere = scope === 'all' && period.from === allTime.from;
  const widen = {
    label: t('cashbook.search.everywhere'),
    onPress() {
      setScope('all');
      setPeriod(allTime);
    },
  };

  return (
    <Screen title={t('cashbook.search.title')}>
      <Strip padTop>
        <SearchField
          autoFocus
          label={t('common.search')}
          value={text}
          onChange={setText}
        />
        <PeriodRow period={period} onChange={setPeriod} />
        <ScopeRow scope={scope} onChange={setScope} />
      </Strip>
      {matcher ? (
        <Results
          // A long search starts from a blank list, so that the last one's rows never pass for its answer.
          key={JSON.stringify([text, scope, period])}
          scope={scope}
          period={period}
          matcher={matcher}
          empty={
            <EmptyState
              icon="magnify"
              title={t('common.noMatch')}
              help={t('cashbook.search.noneHelp')}
              action={isEverywhere ? undefined : widen}
            />
          }
        />
      ) : (
        <EmptyState
          icon="magnify"
          title={t('cashbook.search.start')}
          help={t('cashbook.search.startHelp')}
        />
      )}
    </Screen>
  );
}
