import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { fontScales } from '../../constants/typography';

/** Two short fields in equal columns, or stacked with large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (fontScale > fontScales.large) return children;
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  column: { flex: 1 },
});
