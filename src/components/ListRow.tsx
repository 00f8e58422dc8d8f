import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { sizes, spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { type Mark, renderMarks } from './marks';
import { rowStyles } from './rowStyles';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  /** Shown under the title, with rules between them. Blanks are left out. */
  details?: readonly (string | false | undefined)[];
  detailTone?: Tone;
  /** A third line. */
  footnote?: string | false;
  /** Small icons after the details, each with the words that a screen reader says for it. */
  marks?: readonly Mark[];
  figure?: string;
  figureTone?: Tone;
  /** What a screen reader says in place of `figure` and `caption`. */
  figureLabel?: string;
  /** Shown under the figure. */
  caption?: string;
  icon?: IconName;
  /** Starts the row, such as an Avatar. */
  leading?: ReactNode;
  /** An icon before `trailingIcon`, with the words that a screen reader says for it. */
  badge?: Mark;
  trailingIcon?: IconName;
  onPress?: () => void;
  /** A control of its own, at the end of the row. */
  trailing?: ReactNode;
}

/** The flat white row of every list and menu. With large text or a long figure, the figure drops below the title. */
export function ListRow({
  title,
  details = [],
  detailTone = 'secondary',
  footnote,
  marks = [],
  figure,
  figureTone,
  figureLabel,
  caption,
  icon,
  leading,
  badge,
  trailingIcon,
  onPress,
  trailing,
}: ListRowProps): ReactNode {
  const shown = details.filter(Boolean);
  const figureText = figure !== undefined && (
    <Text variant="row" tone={figureTone}>
      {figure}
    </Text>
  );
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} tone="primary" />}
      <View style={rowStyles.columns}>
        <View style={rowStyles.texts}>
          <Text variant="row">{title}</Text>
          {shown.length + marks.length > 0 && (
            <Text variant="detail" tone={detailTone}>
              {shown.join(' · ')}
              {renderMarks(marks)}
            </Text>
          )}
          {footnote ? (
            <Text variant="detail" tone="secondary">
              {footnote}
            </Text>
          ) : null}
        </View>
        {caption ? (
          <View style={rowStyles.figures}>
            {figureText}
            <Text variant="detail" tone="secondary">
              {caption}
            </Text>
          </View>
        ) : (
          figureText
        )}
      </View>
      {badge && <Icon name={badge.icon} tone="primary" />}
      {trailingIcon && <Icon name={trailingIcon} tone="secondary" />}
    </>
  );
  const label = [
    title,
    ...shown,
    footnote,
    ...(figureLabel ? [figureLabel] : [figure, caption]),
    ...marks.map(mark => mark.label),
    badge?.label,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={label}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

/** A row that leads to another screen or a sheet. */
export function MenuRow({
  detail,
  ...rest
}: Pick<ListRowProps, 'icon' | 'title' | 'detailTone'> & {
  detail?: string;
  onPress(): void;
}): ReactNode {
  return <ListRow {...rest} details={[detail]} trailingIcon="chevron-right" />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  main: {
    flex: 1,
    minHeight: sizes.row - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: 6,
  },
});
