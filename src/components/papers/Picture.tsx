import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';

interface Props {
  ref: Ref<View>;
  testID: string;
  children: ReactNode;
}

/** The part of a screen that is captured and shared. */
export function Picture(props: Props): ReactNode {
  return (
    <View {...props} tabIndex={0} collapsable={false} style={styles.picture} />
  );
}

const styles = StyleSheet.create({
  // Chat apps turn a transparent background black.
  picture: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: spacing.gutter,
    backgroundColor: colors.surface,
  },
});
