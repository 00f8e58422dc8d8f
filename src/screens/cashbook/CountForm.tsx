import { type ReactNode, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { Keypad } from '../../components/Keypad';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { fontScales, typography } from '../../constants/typography';
import { closeDay, type Drawer } from '../../database';
import { countDifferenceMinor, type DrawerDay } from '../../domain/cash/drawer';
import {
  listNotesMinor,
  type NoteTexts,
  sumNotes,
} from '../../domain/cash/noteCount';
import { amountSoFar } from '../../domain/ledger/entryDraft';
import { parseAmount, type ParsedAmount } from '../../domain/money/typedAmount';
import { refuse } from '../../domain/records/refusal';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useKeypadInput } from '../../hooks/useKeypadInput';
import { useAmountFormat, useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { differenceWords } from '../../i18n/cashWords';
import { NoteFields } from './NoteFields';

export const COUNT_MODES = ['total', 'notes'] as const;
type CountMode = (typeof COUNT_MODES)[number];

const TOTAL_KEY = 'total';

interface Props {
  drawer: Drawer;
  day: DrawerDay;
  initialMode: CountMode;
  onChangeMode(mode: CountMode): void;
  onClosed(): void;
  /** The strip. */
  children: ReactNode;
}

export function CountForm({
  drawer,
  day,
  initialMode,
  onChangeMode,
  onClosed,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const format = useAmountFormat();
  const book = useBook();
  const action = useAction();
  const [mode, setMode] = useState(initialMode);
  const [texts, setTexts] = useState<NoteTexts>({});
  const [noteKey, setNoteKey] = useState(String(listNotesMinor(currency)[0]));
  const activeKey = mode === 'total' ? TOTAL_KEY : noteKey;

  const setText = (key: string, text: string): void => {
    setTexts(before => ({ ...before, [key]: text }));
    action.clear();
  };
  const { inputProps, pressKey } = useKeypadInput(
    texts[activeKey] ?? '',
    text => setText(activeKey, text),
  );
  const getNoteInputProps = (key: string): TextInputProps => ({
    value: texts[key] ?? '',
    onChangeText: text => setText(key, text),
    onFocus: () => setNoteKey(key),
    showSoftInputOnFocus: false,
    ...(key === activeKey && inputProps),
  });
  const changeMode = (next: CountMode): void => {
    setMode(next);
    action.clear();
    onChangeMode(next);
  };

  const parseCount = (
    parseText: (text: string) => ParsedAmount,
  ): ParsedAmount => {
    if (mode === 'notes') return sumNotes(texts, currency, parseText);
    const text = texts[TOTAL_KEY]?.trim();
    return text ? parseText(text) : { problem: 'amountEmpty' };
  };
  const countedMinor = parseCount(text =>
    amountSoFar(text, format),
  ).amountMinor;
  const differenceMinor =
    countedMinor === undefined ? 0 : countDifferenceMinor(day, countedMinor);
  const difference = differenceWords(t, differenceMinor, currency);

  const saveCount = async (): Promise<void> => {
    const { amountMinor, problem } = parseCount(text =>
      parseAmount(text, format, 0),
    );
    if (problem) return refuse('counted', problem);
    await book.write(tx => closeDay(tx, drawer, amountMinor));
    onClosed();
  };

  return (
    <Screen
      title={t('cashbook.close.title')}
      body="rows"
      bar={
        <>
          <View role="status" aria-live="polite" style={styles.outcome}>
            <Text variant="title" maxFontSizeMultiplier={fontScales.maxBar}>
              {t('cashbook.close.total', {
                amount: countedMinor === undefined ? '–' : money(countedMinor),
              })}
            </Text>
            {countedMinor !== undefined && (
              <Text
                variant="row"
                tone={differenceMinor < 0 ? 'out' : 'in'}
                maxFontSizeMultiplier={fontScales.maxBar}
              >
                {difference}
              </Text>
            )}
          </View>
          <Keypad onKey={pressKey} />
        </>
      }
      footer={
        <FormFooter
          action={action}
          label={
            differenceMinor === 0
              ? t('cashbook.close.confirm')
              : t('cashbook.close.confirmDifference', { difference })
          }
          onSubmit={saveCount}
        />
      }
    >
      {children}
      <View style={styles.fields}>
        <Segments
          name={t('cashbook.close.mode')}
          values={COUNT_MODES}
          labelOf={value => t(`cashbook.close.modes.${value}`)}
          value={mode}
          onChange={changeMode}
        />
        {mode === 'notes' ? (
          <NoteFields activeKey={activeKey} getInputProps={getNoteInputProps} />
        ) : (
          <Field
            label={t('cashbook.close.counted')}
            hint={t('cashbook.close.countedHint')}
            autoFocus
            style={typography.key}
            error={action.errorAt('counted')}
            {...inputProps}
          />
        )}
      </View>
      <DiscardGuard
        unsaved={Object.values(texts).some(Boolean)}
        action={action}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
});
