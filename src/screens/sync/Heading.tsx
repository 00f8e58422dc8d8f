import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Strip } from '../../components/Strip';
import { Text, type Tone } from '../../components/Text';
import { sizes, spacing } from '../../constants/layout';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  help: string;
}

export function Heading({
  icon,
  tone = 'primary',
  title,
  help,
}: Props): ReactNode {
  return (
    <Strip>
      {/* It takes focus, so that a keyboard can scroll a screen with no control in its body. */}
      <View tabIndex={0} style={styles.heading}>
        <Icon name={icon} size={sizes.headerIcon} tone={tone} />
        <View style={styles.words}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="detail" tone="secondary">
            {help}
          </Text>
        </View>
      </View>
    </Strip>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  words: { flex: 1, gap: spacing.tiny },
});
