import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow';
import { IconButton } from '../../components/IconButton';
import { PeriodRow } from '../../components/PeriodRow';
import { StripColumns } from '../../components/StripColumns';
import { presetPeriod } from '../../domain/calendar/periods';
import { OFFERED_FILTERS } from '../../domain/search/entryFilters';
import { useMoney } from '../../hooks/useMoney';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { DaybookScreen } from './DaybookScreen';

export function AllEntriesScreen({
  route: { params },
  navigation,
}: ScreenProps<'AllEntries'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useMoney();
  const [period, setPeriod] = useState(
    () => params?.period ?? presetPeriod('thisMonth', today, currency),
  );
  const [filter, setFilter] = useState(params?.filter);

  const allTime = presetPeriod('allTime', today, currency);
  const isNarrowed = filter !== undefined || period.from !== allTime.from;
  const showEverything = (): void => {
    setFilter(undefined);
    setPeriod(allTime);
  };
  const filters = new Set([undefined, params?.filter, ...OFFERED_FILTERS]);
  return (
    <DaybookScreen
      title={t('daybook.title')}
      actions={
        <IconButton
          icon="share-variant"
          label={t('daybook.share')}
          onPress={() =>
            navigation.navigate('EntriesReport', { period, filter })
          }
        />
      }
      initialText={params?.search}
      period={period}
      filter={filter}
      widen={
        isNarrowed
          ? { label: t('daybook.showEverything'), onPress: showEverything }
          : undefined
      }
    >
      <StripColumns>
        <PeriodRow period={period} onChange={setPeriod} />
        <ChoiceRow
          icon="filter-outline"
          name={t('home.show')}
          choices={[...filters].map(value => ({
            value,
            label: t(`daybook.filters.${value ?? 'all'}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </StripColumns>
    </DaybookScreen>
  );
}
