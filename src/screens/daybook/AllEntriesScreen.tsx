import { type ReactNode, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { PeriodRow } from '../../components/PeriodRow';
import { StripColumns } from '../../components/StripColumns';
import type { PeriodChoice } from '../../domain/calendar/periods';
import { usePeriod } from '../../hooks/usePeriod';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { DaybookScreen } from './DaybookScreen';
import { EntryFilterRow } from './EntryFilterRow';

export function AllEntriesScreen({
  route: { params },
  navigation,
}: ScreenProps<'AllEntries'>): ReactNode {
  const { t } = useTranslation();
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>(
    params?.period ?? 'thisMonth',
  );
  const period = usePeriod(periodChoice);
  const [filter, setFilter] = useState(params?.filter);

  const isNarrowed = filter !== undefined || periodChoice !== 'allTime';
  const showEverything = (): void => {
    setFilter(undefined);
    setPeriodChoice('allTime');
  };
  return (
    <DaybookScreen
      title={t('daybook.title')}
      renderActions={search => (
        <IconButton
          icon="share-variant"
          label={t('daybook.share')}
          onPress={() =>
            navigation.navigate('Report', {
              kind: 'entries',
              period: periodChoice,
              filter,
              search,
            })
          }
        />
      )}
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
        <PeriodRow choice={periodChoice} onChange={setPeriodChoice} />
        <EntryFilterRow
          filter={filter}
          initialFilter={params?.filter}
          onChange={setFilter}
        />
      </StripColumns>
    </DaybookScreen>
  );
}
