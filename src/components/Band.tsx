import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { Text } from './Text';

interface Props {
  title: string;
  aside?: string;
}

/** The grey heading over a day's rows, or over a group of settings. */
export function Band({ title, aside }: Props): ReactNode {
  return (
    <View style={styles.band}>
      <Text role="heading" variant="label" tone="secondary">
        {title}
      </Text>
      {aside ? (
        <Text variant="label" tone="secondary">
          {aside}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.band,
  },
});
