import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';

interface Props {
  children: ReactNode;
}

/** Two rows of a Strip side by side. They stack when their words do not fit. */
export function StripColumns({ children }: Props): ReactNode {
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
  },
  column: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
