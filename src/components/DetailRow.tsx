import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { Text, type Tone } from './Text';

export interface Detail {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label with its value. */
export function DetailRow({ label, value, tone }: Detail): ReactNode {
  return (
    <View accessible testID="detail" style={styles.row}>
      <Text tone="secondary">{label}</Text>
      <Text variant="row" tone={tone} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    rowGap: spacing.tiny,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  value: { marginLeft: 'auto' },
});
