import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { sizes, spacing } from '../constants/layout';
import { ColumnCells, type Columns, OutColumnTint } from './Columns';
import { type Mark, renderMarks } from './marks';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ColumnRowProps {
  title: string;
  /** Follows the title in small type, such as "edited". */
  titleNote?: string | false;
  /** Small icons after the title, each with its screen reader label. */
  marks?: readonly Mark[];
  /** Joined on the second line. Blank values are left out. */
  details?: readonly (string | false | undefined)[];
  /** Ends the second line in green, such as "Paid". */
  status?: string | false;
  /** A further line in grey, such as "Ref 447102". */
  footnote?: string | false;
  /** A further line in red, such as "₹920 left, 7 days late". */
  alert?: string | false;
  /** The column titles, which a screen reader says before each figure. */
  titles: Columns;
  /** Formatted amounts, for either column or both. */
  figures: Partial<Columns>;
  /** Shows the figures in black, for a row that is neither money in nor out. */
  neutral?: boolean;
  /** A little lower, for a list with a band over each day. */
  dense?: boolean;
  onPress(): void;
}

/** A row with two amount columns. Figures that leave the text too little room wrap below it. */
export function ColumnRow({
  title,
  titleNote,
  marks = [],
  details = [],
  status,
  footnote,
  alert,
  titles,
  figures,
  neutral,
  dense,
  onPress,
}: ColumnRowProps): ReactNode {
  const detail = details.filter(Boolean).join(' · ');
  const label = [
    title,
    titleNote,
    figures.out && (neutral ? figures.out : `${titles.out} ${figures.out}`),
    figures.in && (neutral ? figures.in : `${titles.in} ${figures.in}`),
    ...details,
    status,
    footnote,
    alert,
    ...marks.map(mark => mark.label),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.row, dense && styles.dense]}
    >
      <OutColumnTint />
      <View style={styles.texts}>
        <Text variant="row">
          {title}
          {titleNote ? (
            <Text variant="detail" tone="secondary" style={styles.titleNote}>
              {` · ${titleNote}`}
            </Text>
          ) : null}
          {renderMarks(marks)}
        </Text>
        {detail || status ? (
          <Text variant="detail" tone="secondary">
            {detail && status ? `${detail} · ` : detail}
            {status ? (
              <Text variant="detail" tone="in">
                {status}
              </Text>
            ) : null}
          </Text>
        ) : null}
        {footnote ? (
          <Text variant="detail" tone="secondary">
            {footnote}
          </Text>
        ) : null}
        {alert ? (
          <Text variant="detail" tone="out">
            {alert}
          </Text>
        ) : null}
      </View>
      <ColumnCells
        values={figures}
        variant="row"
        tone={neutral ? 'plain' : undefined}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.gutter,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  dense: { minHeight: sizes.button },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', paddingRight: 4 },
  titleNote: { fontWeight: '400' },
});
