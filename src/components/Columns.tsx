import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

/** A text for each amount column: `out` is the tinted left one (Gave, Out), `in` the right one (Got, In). */
export interface Columns {
  out: string;
  in: string;
}

interface CellsProps {
  values: Partial<Columns>;
  variant: 'row' | 'label';
  /** Replaces the red and green of the two columns. */
  tone?: Tone;
}

interface BandProps {
  title: string;
  /** Shown in green between `title` and `note`. */
  icon?: IconName;
  note?: string | false;
  /** The column titles on a list's first band, or a day's totals. */
  values?: Partial<Columns>;
}

/** Columns widen with the system text size up to this factor, which leaves room for a title at 320 wide. */
const MAX_WIDTH_SCALE = 1.1;
const widthScale = Math.min(PixelRatio.getFontScale(), MAX_WIDTH_SCALE);
const OUT_WIDTH = Math.round(80 * widthScale);
const IN_WIDTH = Math.round(86 * widthScale);

/** The end of a wrapping row. A value wider than its column extends to the left, and is never broken. */
export function ColumnCells({ values, variant, tone }: CellsProps): ReactNode {
  const outCell = values.out ? (
    <Text
      variant={variant}
      tone={tone ?? 'out'}
      style={values.in ? styles.out : styles.onlyOut}
    >
      {values.out}
    </Text>
  ) : null;
  const inCell = values.in ? (
    <Text
      variant={variant}
      tone={tone ?? 'in'}
      style={values.out ? styles.in : styles.onlyIn}
    >
      {values.in}
    </Text>
  ) : null;
  if (!outCell || !inCell) return outCell ?? inCell;
  return (
    <View style={styles.cells}>
      {outCell}
      {inCell}
    </View>
  );
}

/** The stripe behind a row's `out` column. It is positioned absolutely, so that it stays straight whatever the figures' widths. */
export function OutColumnTint(): ReactNode {
  return <View style={styles.tint} />;
}

/** The grey heading over a day or a month of ColumnRows. */
export function ColumnBand({
  title,
  icon,
  note,
  values = {},
}: BandProps): ReactNode {
  return (
    <View style={styles.band}>
      <Text
        role="heading"
        aria-label={note ? `${title}, ${note}` : undefined}
        variant="label"
        tone="secondary"
        style={styles.title}
      >
        {note ? `${title} · ` : title}
        {icon && <Icon name={icon} size={14} tone="in" />}
        {icon && '\u00a0'}
        {note}
      </Text>
      <ColumnCells values={values} variant="label" tone="secondary" />
    </View>
  );
}

const outCellStyle = {
  minWidth: OUT_WIDTH,
  paddingRight: spacing.small,
  textAlign: 'right',
} as const;
const inCellStyle = {
  minWidth: IN_WIDTH,
  paddingRight: spacing.gutter,
  textAlign: 'right',
} as const;

const styles = StyleSheet.create({
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
  },
  out: outCellStyle,
  in: inCellStyle,
  onlyOut: { ...outCellStyle, flexShrink: 0, marginRight: IN_WIDTH },
  onlyIn: { ...inCellStyle, minWidth: OUT_WIDTH + IN_WIDTH },
  tint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: IN_WIDTH,
    width: OUT_WIDTH,
    backgroundColor: colors.outColumn,
  },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.tiny,
    backgroundColor: colors.band,
  },
  title: { flexGrow: 1 },
});
