import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { CLEAR, ERASE } from '../domain/money/keypad';
import { useAmountFormat } from '../hooks/useMoney';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Pass `pressKey` from `useKeypadInput`: with a stable handler the keypad renders once. */
  onKey(key: string): void;
}

const FUNCTION_KEYS = {
  [CLEAR]: 'clear',
  [ERASE]: 'erase',
  '×': 'times',
  '÷': 'divide',
  '−': 'minus',
  '%': 'percent',
  '+': 'plus',
} as const;

/** A window at least this high has room for taller keys. */
const TALL_WINDOW_HEIGHT = 720;

function isFunctionKey(key: string): key is keyof typeof FUNCTION_KEYS {
  return key in FUNCTION_KEYS;
}

export const Keypad = memo(function Keypad({ onKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { decimalSign } = useAmountFormat();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const rows = [
    ['7', '8', '9', CLEAR, ERASE],
    ['4', '5', '6', '×', '÷'],
    ['1', '2', '3', '−', '%'],
    ['00', '0', decimalSign, '+'],
  ];

  const getLabel = (key: string): string => {
    if (isFunctionKey(key)) return t(`entry.keys.${FUNCTION_KEYS[key]}`);
    return key === decimalSign ? t('entry.keys.point') : key;
  };

  const renderKey = (key: string): ReactNode => (
    <Touchable
      key={key}
      aria-label={getLabel(key)}
      onPress={() => onKey(key)}
      onLongPress={key === ERASE ? () => onKey(CLEAR) : undefined}
      style={[
        styles.key,
        isFunctionKey(key) && styles.functionKey,
        key === '+' && styles.wideKey,
      ]}
    >
      {key === ERASE ? (
        <Icon name="backspace-outline" size={sizes.headerIcon} tone="primary" />
      ) : (
        <Text variant="key" tone={isFunctionKey(key) ? 'primary' : 'plain'}>
          {key === CLEAR ? 'C' : key}
        </Text>
      )}
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {rows.map(keys => (
        <View key={keys[0]} style={[styles.row, isTall && styles.tallRow]}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

/** The gaps are drawn as borders, so that a tap between two keys still hits one. */
const KEY_BORDER = 2;

const styles = StyleSheet.create({
  keypad: {
    paddingHorizontal: spacing.gutter - KEY_BORDER,
    paddingVertical: spacing.tiny,
    backgroundColor: colors.band,
  },
  row: { flexDirection: 'row', minHeight: 46 },
  tallRow: { minHeight: 56 },
  key: {
    width: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: KEY_BORDER,
    borderColor: colors.band,
    borderRadius: radii.control + KEY_BORDER,
    backgroundColor: colors.surface,
  },
  functionKey: { width: '17%', backgroundColor: colors.strip },
  wideKey: { width: '34%' },
});
