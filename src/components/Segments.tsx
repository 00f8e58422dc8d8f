import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What is being chosen, for a screen reader. */
  name: string;
  values: readonly Value[];
  labelOf(value: Value): string;
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** A choice of two or three, side by side. */
export function Segments<Value extends string>({
  name,
  values,
  labelOf,
  value,
  onChange,
  style,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={name} style={[styles.track, style]}>
      {values.map(each => (
        <Touchable
          key={each}
          role="radio"
          aria-checked={each === value}
          onPress={() => each !== value && onChange(each)}
          style={[styles.segment, each === value && styles.chosen]}
        >
          <Text
            variant="row"
            tone={each === value ? 'primary' : 'plain'}
            centered
          >
            {labelOf(each)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.card,
    backgroundColor: colors.stripRule,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    // Not a percentage: in a track that fits its content, Yoga resolves one against the outer container.
    minWidth: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderWidth: 3,
    borderColor: colors.stripRule,
    borderRadius: radii.card,
  },
  chosen: { backgroundColor: colors.surface },
});
