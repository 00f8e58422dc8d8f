import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { sizes, spacing } from '../../constants/layout';

interface Props {
  title: string;
  detail: string;
  /** A last line in red. */
  alert?: string | false;
  /** The amount, which shows only while the row is ticked. */
  figure?: string;
  isTicked: boolean;
  onToggle(): void;
  /** A control between the text and the figure. */
  children?: ReactNode;
}

/** Leaves room for a Stepper and a figure on the same line at 320 wide. */
const MIN_MAIN_WIDTH = 106;

/** A row that is a checkbox. With large text or a long figure, its control and figure drop below the text. */
export function TickRow({
  title,
  detail,
  alert,
  figure,
  isTicked,
  onToggle,
  children,
}: Props): ReactNode {
  const shownFigure = isTicked ? figure : undefined;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={[title, detail, alert, shownFigure]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onToggle()}
        style={styles.main}
      >
        <Icon
          name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={22}
          tone="primary"
        />
        <View style={styles.texts}>
          <Text variant="row" tone={isTicked ? 'plain' : 'secondary'}>
            {title}
          </Text>
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
          {alert ? (
            <Text variant="detail" tone="out">
              {alert}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <View style={styles.end}>
        {children}
        <View aria-hidden style={styles.figure}>
          <Text variant="row">{shownFigure ?? '–'}</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_MAIN_WIDTH * PixelRatio.getFontScale(),
    minHeight: sizes.row - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  end: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  figure: { minWidth: 48, paddingLeft: spacing.tiny, alignItems: 'flex-end' },
});
