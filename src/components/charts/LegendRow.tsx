import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import type { Share } from '../../domain/cash/shares';
import { useMoney } from '../../hooks/useMoney';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface LegendItem extends Share {
  name: string;
  onPress(): void;
}

interface Props extends LegendItem {
  color?: string;
  /** Puts the amount under the name, for a legend beside its chart. */
  narrow?: boolean;
  trailingIcon?: IconName;
}

export function percentText(percent: number): string {
  return percent === 0 ? '<1%' : `${percent}%`;
}

/** One part of a chart, in words and figures. */
export function LegendRow({
  name,
  amountMinor,
  percent,
  color,
  narrow,
  trailingIcon,
  onPress,
}: Props): ReactNode {
  const amount = useMoney().money(amountMinor);
  return (
    <Touchable
      aria-label={[name, amount, percentText(percent)].join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <View style={[styles.words, !narrow && styles.wide]}>
        <Text variant={narrow ? 'label' : 'body'}>{name}</Text>
        <Text
          variant={narrow ? 'detail' : 'row'}
          tone={narrow ? 'secondary' : 'plain'}
        >
          {amount}
        </Text>
      </View>
      <Text variant="label" tone="secondary" style={styles.percent}>
        {percentText(percent)}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} tone="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.tiny,
  },
  swatch: {
    width: spacing.medium,
    height: spacing.medium,
    borderRadius: radii.round,
  },
  words: { flex: 1 },
  wide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  percent: { flexShrink: 0, minWidth: 34, textAlign: 'right' },
});
