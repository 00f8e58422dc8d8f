import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { sizes, spacing } from '../constants/layout';
import { Icon } from './Icon';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  role: keyof typeof ICONS;
  isSelected: boolean;
  title: string;
  /** Joined on the second line. Blank values are left out. */
  details?: readonly (string | false | undefined)[];
  /** Ends the second line in red. */
  alert?: string | false;
  figure?: string;
  /** Shown under the figure. */
  caption?: string | false;
  onPress(): void;
  /** A control of its own, at the end of the row. */
  trailing?: ReactNode;
}

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

/** A list row with a figure that is a checkbox or a radio button. */
export function SelectableRow({
  role,
  isSelected,
  title,
  details = [],
  alert,
  figure,
  caption,
  onPress,
  trailing,
}: Props): ReactNode {
  const detail = details.filter(Boolean).join(' · ');
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        role={role}
        aria-checked={isSelected}
        aria-label={[title, ...details, alert, figure, caption]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress()}
        style={[styles.main, !trailing && styles.alone]}
      >
        <Icon
          name={ICONS[role][isSelected ? 'on' : 'off']}
          size={sizes.headerIcon}
          tone="primary"
        />
        <View style={rowStyles.columns}>
          <View style={rowStyles.texts}>
            <Text variant="row">{title}</Text>
            {detail || alert ? (
              <Text variant="detail" tone="secondary">
                {detail && alert ? `${detail} · ` : detail}
                {alert ? (
                  <Text variant="detail" tone="out">
                    {alert}
                  </Text>
                ) : null}
              </Text>
            ) : null}
          </View>
          {figure ? (
            <View style={rowStyles.figures}>
              <Text variant="row">{figure}</Text>
              {caption ? (
                <Text variant="detail" tone="secondary">
                  {caption}
                </Text>
              ) : null}
            </View>
          ) : null}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.strip },
  main: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.small,
  },
  alone: { paddingRight: spacing.gutter },
});
