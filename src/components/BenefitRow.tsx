import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';
import { IconDisc } from './Avatar';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
}

/** A feature and what it is for. */
export function BenefitRow({ icon, title, detail }: Props): ReactNode {
  return (
    <View accessible testID="benefit" style={styles.row}>
      <IconDisc icon={icon} />
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
