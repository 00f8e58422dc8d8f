import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { Keypad } from '../../components/Keypad';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { cashSummary, closeDay, type Drawer } from '../../database';
import type { CashSummary } from '../../domain/cash/cashflow';
import { countDifferenceMinor, type DrawerDay } from '../../domain/cash/drawer';
import { amountSoFar } from '../../domain/ledger/entryDraft';
import { requireAmount } from '../../domain/money/typedAmount';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useFields } from '../../hooks/useFields';
import { useKeypadInput } from '../../hooks/useKeypadInput';
import { useAmountFormat, useMoney } from '../../hooks/useMoney';
import { differenceWords } from '../../i18n/cashWords';
import { useMovementDetails } from './useMovementDetails';

interface Props {
  drawer: Drawer;
  day: DrawerDay;
  onClosed(summary: CashSummary): void;
  /** Rows for the strip. */
  children: ReactNode;
}

export function CountForm({
  drawer,
  day,
  onClosed,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const format = useAmountFormat();
  const book = useBook();
  const action = useAction();
  const { values, changed, errorAt, set } = useFields({ counted: '' }, action);
  const { inputProps, pressKey } = useKeypadInput(values.counted, counted =>
    set({ counted }),
  );
  const movements = useMovementDetails(day);

  const { amountMinor = 0, problem } = amountSoFar(values.counted, format);
  const hasCount = changed && !problem;
  const differenceMinor = countDifferenceMinor(day, amountMinor);
  const difference = differenceWords(t, differenceMinor, currency);

  const close = async (): Promise<void> => {
    const countedMinor = requireAmount('counted', values.counted, format, 0);
    await book.write(tx => closeDay(tx, drawer, countedMinor));
    const period = { from: drawer.date, to: drawer.date };
    onClosed(await book.read(tx => cashSummary(tx, drawer, period)));
  };

  return (
    <Screen
      title={t('cashbook.close.title')}
      body="rows"
      bar={<Keypad onKey={pressKey} />}
      footer={
        <>
          <Notice
            kind="error"
            message={
              action.error ??
              ['amountMinor', 'accountId', 'date']
                .map(action.errorAt)
                .find(Boolean)
            }
          />
          <Button
            label={
              hasCount && differenceMinor !== 0
                ? t('cashbook.close.book', { difference })
                : t('cashbook.close.confirm')
            }
            busy={action.busy}
            onPress={() => action.run(close)}
          />
        </>
      }
    >
      <Strip>
        <StripFigure
          label={t('cashbook.close.expected')}
          figure={money(day.expectedMinor)}
        />
        {children}
      </Strip>
      <View style={styles.count}>
        <Field
          label={t('cashbook.close.counted')}
          hint={hasCount ? undefined : t('cashbook.close.countedHint')}
          autoFocus
          error={errorAt('counted')}
          {...inputProps}
        />
        {hasCount && (
          <View role="status" aria-live="polite" style={styles.outcome}>
            <Text variant="title">{money(amountMinor)}</Text>
            <Text variant="title" tone={differenceMinor < 0 ? 'out' : 'in'}>
              {difference}
            </Text>
          </View>
        )}
        <Notice
          message={
            day.bookedMinor !== 0 &&
            t('cashbook.close.replaces', {
              difference: differenceWords(t, day.bookedMinor, currency),
            })
          }
        />
      </View>
      {movements.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      <DiscardGuard unsaved={changed} action={action} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
    paddingBottom: spacing.tiny,
  },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
