import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { resumeRepeat, type RoundLine } from '../../database';
import type { Period } from '../../domain/calendar/days';
import type { Entry } from '../../domain/records';
import { formatQuantity, stepQuantity } from '../../domain/repeats/quantity';
import {
  type Adjustment,
  getOccurrenceMinor,
} from '../../domain/repeats/round';
import { useCatalog } from '../../hooks/useBook';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { formatMoney, getDecimalSign } from '../../i18n/money';
import { getRepeatHeading } from '../../i18n/repeatWords';
import { useToday } from '../../store/today';
import { Stepper } from './Stepper';
import { TickRow } from './TickRow';

export interface RoundSheet {
  kind: 'quantity' | 'pause';
  line: RoundLine;
}

interface Props {
  line: RoundLine;
  adjustment: Adjustment | undefined;
  /** Whether the row offers to pause, resume or fix its repeat. */
  canManage: boolean;
  onAdjust(occurrenceId: string, adjustment: Adjustment): void;
  onOpenSheet(sheet: RoundSheet): void;
}

function RecordedRow({ line, entry }: Props & { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { title, detail } = getRepeatHeading(t, line, useCatalog());
  if (entry.deleted)
    return (
      <ListRow
        leading={<Icon name="trash-can-outline" size={22} tone="secondary" />}
        title={title}
        details={[detail, t('repeats.round.deleted')]}
      />
    );
  return (
    <ListRow
      leading={<Icon name="check-circle" size={22} tone="in" />}
      title={title}
      details={[detail, entry.amountExpression, t('repeats.round.recorded')]}
      figure={formatMoney(entry.amountMinor, entry.currency)}
      onPress={() => navigate('EntryDetail', { entryId: entry.id })}
    />
  );
}

function SkippedRow({
  line,
  skip,
  canManage,
  onAdjust,
}: Props & { skip: Period }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const write = useQuickWrite();
  const { title, detail } = getRepeatHeading(t, line, useCatalog());
  const isPause = skip.to > line.day;
  const resume = (): void => {
    onAdjust(line.occurrenceId, {});
    void write(tx => resumeRepeat(tx, line.repeat.id, line.day));
  };
  return (
    <ListRow
      leading={
        <Icon
          name={isPause ? 'pause-circle-outline' : 'minus-circle-outline'}
          size={22}
          tone="secondary"
        />
      }
      title={title}
      details={[
        detail,
        isPause
          ? t('repeats.status.paused', { day: dayName(t, skip.to, today) })
          : t('repeats.round.skipped'),
      ]}
      trailing={
        canManage && (
          <Chip
            look="outline"
            name={title}
            label={t(
              isPause ? 'repeats.detail.resume' : 'repeats.round.putBack',
            )}
            onPress={resume}
          />
        )
      }
    />
  );
}

function WaitingRow({
  line,
  adjustment,
  canManage,
  onAdjust,
  onOpenSheet,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { repeat, problem, occurrenceId } = line;
  const isToday = useToday(today => today === line.day);
  const { title, detail } = getRepeatHeading(t, line, useCatalog());
  const { isSkipped = false, quantityMilli = repeat.quantityMilli } =
    adjustment ?? {};

  const step = (direction: 1 | -1): void => {
    const steppedMilli = stepQuantity(quantityMilli, direction);
    onAdjust(
      occurrenceId,
      steppedMilli > 0 ? { quantityMilli: steppedMilli } : { isSkipped: true },
    );
  };

  const renderControl = (): ReactNode => {
    if (!isSkipped && !problem)
      return (
        <Stepper
          name={`${title}: ${t('repeats.round.quantity')}`}
          value={formatQuantity(quantityMilli, getDecimalSign())}
          isHighlighted={quantityMilli !== repeat.quantityMilli}
          onPressValue={() => onOpenSheet({ kind: 'quantity', line })}
          down={{
            icon: 'minus',
            label: `${title}: ${t('repeats.round.less')}`,
            onPress: () => step(-1),
          }}
          up={{
            icon: 'plus',
            label: `${title}: ${t('repeats.round.more')}`,
            onPress: () => step(1),
          }}
        />
      );
    if (!canManage) return null;
    return isSkipped ? (
      <Chip
        look="outline"
        name={title}
        label={t('repeats.detail.pause')}
        onPress={() => onOpenSheet({ kind: 'pause', line })}
      />
    ) : (
      <Chip
        look="alert"
        name={title}
        label={t('repeats.fix')}
        onPress={() => navigate('RepeatForm', { repeatId: repeat.id })}
      />
    );
  };

  const totalMinor = getOccurrenceMinor(repeat, adjustment);
  return (
    <TickRow
      title={title}
      detail={
        isSkipped
          ? t(isToday ? 'repeats.round.skippedToday' : 'repeats.round.skipped')
          : `${detail} · ${formatMoney(repeat.priceMinor, repeat.currency)}`
      }
      alert={problem && t(`repeats.problems.${problem}`)}
      figure={problem ? undefined : formatMoney(totalMinor, repeat.currency)}
      isTicked={!isSkipped}
      onToggle={() =>
        onAdjust(occurrenceId, { ...adjustment, isSkipped: !isSkipped })
      }
    >
      {renderControl()}
    </TickRow>
  );
}

/** Memoised, so that a tap renders only its own row. */
export const RoundRow = memo(function RoundRow(props: Props): ReactNode {
  const { entry, skip } = props.line;
  if (entry) return <RecordedRow {...props} entry={entry} />;
  if (skip) return <SkippedRow {...props} skip={skip} />;
  return <WaitingRow {...props} />;
});
