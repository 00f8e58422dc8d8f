import { Children, cloneElement, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../constants/layout';

interface Props {
  /** Lets three short buttons share a line. */
  fitsThree?: boolean;
  children: ReactNode;
}

/** Buttons side by side. They stack when their words do not fit. */
export function ButtonRow({ fitsThree, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          isValidElement<ViewProps>(child) &&
          cloneElement(child, {
            style: [styles.button, fitsThree && styles.third],
          }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
  third: { minWidth: '30%' },
});
