import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { ERASE, ERASE_ALL } from '../../domain/money/keypad';
import type { DecimalSign } from '../../domain/money/typedAmount';

interface Props {
  decimalSign: DecimalSign;
  onKey(key: string): void;
}

const NAMES: Partial<
  Record<string, 'erase' | 'times' | 'minus' | 'plus' | 'point'>
> = {
  [ERASE]: 'erase',
  '×': 'times',
  '−': 'minus',
  '+': 'plus',
  '.': 'point',
  ',': 'point',
};

/** A phone this tall has room for taller keys. */
const TALL_WINDOW = 720;

export const Keypad = memo(function Keypad({
  decimalSign,
  onKey,
}: Props): ReactNode {
  const { t } = useTranslation();
  const tall = useWindowDimensions().height >= TALL_WINDOW;
  const rows = [
    ['7', '8', '9', ERASE],
    ['4', '5', '6', '×'],
    ['1', '2', '3', '−'],
    ['00', '0', decimalSign, '+'],
  ];
  return (
    <View style={styles.keypad}>
      {rows.map(keys => (
        <View key={keys[0]} style={[styles.row, tall && styles.tall]}>
          {keys.map((key, column) => {
            const name = NAMES[key];
            const isSign = column === keys.length - 1;
            return (
              <Touchable
                key={key}
                aria-label={name ? t(`entry.keys.${name}`) : key}
                onPress={() => onKey(key)}
                onLongPress={key === ERASE ? () => onKey(ERASE_ALL) : undefined}
                style={[styles.key, isSign && styles.sign]}
              >
                {key === ERASE ? (
                  <Icon
                    name="backspace-outline"
                    size={sizes.headerIcon}
                    tone="primary"
                  />
                ) : (
                  <Text variant="key" tone={isSign ? 'primary' : 'plain'}>
                    {key}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.band,
  },
  row: { flexDirection: 'row', gap: spacing.tiny },
  tall: { minHeight: 54 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  sign: { backgroundColor: colors.strip },
});
