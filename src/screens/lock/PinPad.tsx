import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { FieldError } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { PIN_LENGTH } from '../../domain/lock/lock';
import { codeDigits } from '../../domain/lock/lockCodes';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  title: string;
  error?: string;
  disabled?: boolean;
  /** The pad takes no digits until this settles, and then empties. */
  onPin(pin: string): Promise<void>;
  onBiometric?: () => void;
  /** A link under the keys. */
  children?: ReactNode;
}

export function PinPad({
  title,
  error,
  disabled,
  onPin,
  onBiometric,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');

  const change = (typed: string): void => {
    if (disabled || pin.length === PIN_LENGTH) return;
    const digits = codeDigits(typed);
    setPin(digits);
    if (digits.length === PIN_LENGTH) onPin(digits).finally(() => setPin(''));
  };
  const digitKey = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => change(pin + digit)}
      style={[styles.key, styles.digit]}
    >
      <Text variant="key" centered>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.pad}
    >
      <View style={styles.prompt}>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        <CodeField
          aria-label={t('lock.pin')}
          value={pin}
          onChangeText={change}
          cellCount={PIN_LENGTH}
          autoFocus
          secureTextEntry
          showSoftInputOnFocus={false}
          autoComplete="off"
          inputMode="numeric"
          rootStyle={styles.dots}
          textInputStyle={styles.unseen}
          renderCell={({ index, symbol }) => (
            <View
              key={index}
              style={[styles.dot, Boolean(symbol) && styles.filled]}
            />
          )}
        />
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      </View>
      <View style={[styles.keys, disabled && styles.resting]}>
        {[...'123456789'].map(digitKey)}
        {onBiometric && !disabled ? (
          <IconButton
            icon="fingerprint"
            tone="primary"
            label={t('lock.biometric')}
            onPress={onBiometric}
            style={styles.key}
          />
        ) : (
          <View style={styles.key} />
        )}
        {digitKey('0')}
        <IconButton
          icon="backspace-outline"
          tone="primary"
          label={t('lock.erase')}
          onPress={() => change(pin.slice(0, -1))}
          style={styles.key}
        />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.gutter,
  },
  prompt: { alignItems: 'center', gap: spacing.small },
  dots: { minHeight: sizes.touch, alignItems: 'center', gap: spacing.gutter },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.round,
  },
  unseen: { color: colors.surface },
  filled: { backgroundColor: colors.primary },
  error: { minHeight: sizes.button },
  keys: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 328,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
  },
  resting: { opacity: 0.45 },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.row,
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  digit: { backgroundColor: colors.strip },
});
