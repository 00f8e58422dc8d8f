import type { ReactNode } from 'react';
import { Band } from '../../components/Band';
import { Chip } from '../../components/Chip';
import { DetailRow } from '../../components/DetailRow';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { getRepeatDetail, resumeRepeat } from '../../database';
import type { Period } from '../../domain/calendar/days';
import { getOccurrenceMinor } from '../../domain/repeats/round';
import { getLaterDay } from '../../domain/repeats/schedule';
import { useBin } from '../../hooks/useBin';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { periodName } from '../../i18n/dayWords';
import { formatMoney } from '../../i18n/money';
import { getRepeatFacts, getRepeatHeading } from '../../i18n/repeatWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { RepeatShortcuts } from './RepeatShortcuts';
import { describeStatus } from './repeatStatus';

export function RepeatDetailScreen({
  route,
  navigation,
}: ScreenProps<'RepeatDetail'>): ReactNode {
  const { repeatId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const catalog = useCatalog();
  const bin = useBin();
  const write = useQuickWrite();
  const guardTap = useDoubleTapGuard();
  const query = useBookQuery(
    tx => getRepeatDetail(tx, repeatId, today),
    [repeatId, today],
  );
  const line = query.data;
  if (!line) return <QueryScreen title={t('repeats.one')} query={query} />;

  const { repeat, pauses, problem } = line;
  const { title, detail } = getRepeatHeading(t, line, catalog);
  const remove = async (): Promise<void> => {
    if ((await bin.remove('repeats', repeatId)) && navigation.isFocused())
      navigation.goBack();
  };
  const resume = ({ from }: Period): void =>
    guardTap(() =>
      write(tx => resumeRepeat(tx, repeatId, getLaterDay(from, today))),
    );

  return (
    <Screen
      title={title}
      body="rows"
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('RepeatForm', { repeatId })}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={remove}
          />
        </>
      }
    >
      <Strip>
        <StripFigure
          label={detail}
          figure={formatMoney(getOccurrenceMinor(repeat), repeat.currency)}
        >
          <Text variant="label" tone={problem ? 'out' : 'primary'}>
            {describeStatus(t, line, today)}
          </Text>
        </StripFigure>
      </Strip>
      <RepeatShortcuts line={line} />
      {Object.entries(getRepeatFacts(t, repeat, catalog)).map(
        ([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
      {pauses.length > 0 && <Band title={t('repeats.detail.pauses')} />}
      {pauses.map((pause, index) => (
        <ListRow
          key={index}
          icon="pause-circle-outline"
          title={periodName(t, pause)}
          trailing={
            <Chip
              look="outline"
              name={periodName(t, pause)}
              label={t('repeats.detail.resume')}
              onPress={() => resume(pause)}
            />
          }
        />
      ))}
    </Screen>
  );
}
