import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { Text } from './Text';

interface Props {
  label: string;
  /** From 0 to 1. Leave it out when the length of the work is unknown. */
  fraction?: number;
}

export function Progress({ label, fraction }: Props): ReactNode {
  return (
    <View style={styles.progress}>
      <Text variant="detail" tone="secondary">
        {label}
      </Text>
      <View style={styles.track}>
        <ProgressBar
          aria-label={label}
          animatedValue={fraction}
          color={colors.primary}
          style={styles.bar}
          indeterminate={fraction === undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.small },
  track: { height: spacing.tiny },
  bar: { backgroundColor: colors.strip },
});
