import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

interface StripProps {
  /** For a strip that starts with a SearchField. */
  padTop?: boolean;
  children: ReactNode;
}

interface FigureProps {
  label: string;
  figure: string;
  tone?: Tone;
  /** Makes the figure a button that opens its breakdown. */
  link?: { label: string; icon?: IconName; onPress(): void };
  /** Shown to the right, or below when there is no room. */
  children?: ReactNode;
}

interface RowProps {
  icon: IconName;
  /** What the row chooses, for a screen reader: Period, Account. A row that is an action has none. */
  name?: string;
  value: string;
  onPress(): void;
  trailingIcon?: IconName;
}

/** The pale-blue band under the header, for a summary and filters. */
export function Strip({ padTop, children }: StripProps): ReactNode {
  return (
    <View style={[styles.strip, padTop && styles.padTop]}>{children}</View>
  );
}

/** A screen's headline figure. */
export function StripFigure({
  label,
  figure,
  tone,
  link,
  children,
}: FigureProps): ReactNode {
  const headline = (
    <View accessible={!link} testID="headline" style={styles.part}>
      <Text variant="detail" tone="secondary">
        {label}
      </Text>
      <Text variant="headline" tone={tone}>
        {figure}
      </Text>
    </View>
  );
  return (
    <View style={styles.figure}>
      {link ? (
        <Touchable
          aria-label={`${link.label}: ${label} ${figure}`}
          onPress={() => link.onPress()}
          style={styles.link}
        >
          {headline}
          <View style={styles.chevron}>
            <Icon name={link.icon ?? 'chevron-right'} tone="primary" />
          </View>
        </Touchable>
      ) : (
        headline
      )}
      <View style={[styles.part, styles.aside]}>{children}</View>
    </View>
  );
}

export function StripRow({
  icon,
  name,
  value,
  onPress,
  trailingIcon = 'chevron-down',
}: RowProps): ReactNode {
  return (
    <Touchable
      aria-label={name ? `${name}: ${value}` : value}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name={icon} size={18} />
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
      <Icon name={trailingIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.gutter, backgroundColor: colors.strip },
  padTop: { paddingTop: spacing.small },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
    paddingVertical: spacing.small,
  },
  part: { flexShrink: 1 },
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'flex-end' },
  chevron: { paddingBottom: 6, paddingLeft: spacing.tiny },
  aside: { marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    borderTopWidth: 1,
    borderColor: colors.stripRule,
  },
  value: { flex: 1, paddingVertical: spacing.tiny },
});
