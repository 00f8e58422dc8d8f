import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  help?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, help, action }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} tone="primary" />
      </View>
      <Text variant="title" centered>
        {title}
      </Text>
      {help ? (
        <Text tone="secondary" centered>
          {help}
        </Text>
      ) : null}
      {action && <Button look="outline" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.small, padding: spacing.large },
  disc: {
    alignSelf: 'center',
    marginVertical: spacing.small,
    padding: spacing.gutter,
    borderRadius: radii.round,
    backgroundColor: colors.strip,
  },
  action: { alignSelf: 'center', maxWidth: '100%', marginTop: spacing.small },
});
