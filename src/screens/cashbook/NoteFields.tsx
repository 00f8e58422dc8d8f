import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { COINS, listNotesMinor } from '../../domain/cash/noteCount';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  /** The key of the field that the keypad types into. */
  activeKey: string;
  getInputProps(key: string): TextInputProps;
}

interface FieldProps extends TextInputProps {
  prefix: string;
  isActive: boolean;
  isWide?: boolean;
}

function NoteField({
  prefix,
  isActive,
  isWide,
  ...inputProps
}: FieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      style={[styles.field, isWide && styles.wide, isActive && styles.active]}
    >
      <Text variant="label" tone={isActive ? 'primary' : 'secondary'}>
        {prefix}
      </Text>
      <TextInput ref={input} style={styles.input} {...inputProps} />
    </Pressable>
  );
}

/** A field for the number of each note, and one for the amount in coins. */
export function NoteFields({ activeKey, getInputProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  return (
    <View style={styles.grid}>
      {listNotesMinor(currency).map(noteMinor => (
        <NoteField
          key={noteMinor}
          aria-label={t('cashbook.close.notesOf', { note: money(noteMinor) })}
          prefix={`${money(noteMinor)}\u00a0×`}
          isActive={activeKey === String(noteMinor)}
          {...getInputProps(String(noteMinor))}
        />
      ))}
      <NoteField
        isWide
        aria-label={t('cashbook.close.coins')}
        prefix={t('cashbook.close.coins')}
        isActive={activeKey === COINS}
        {...getInputProps(COINS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  field: {
    flexGrow: 1,
    minWidth: '30%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.small,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
  },
  wide: { width: '100%' },
  active: { borderColor: colors.primary, backgroundColor: colors.strip },
  input: {
    ...typography.title,
    flexGrow: 1,
    width: 36,
    minHeight: sizes.touch,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: spacing.small,
    textAlign: 'right',
    color: colors.text,
  },
});
