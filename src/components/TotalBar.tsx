import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { fontScales } from '../constants/typography';
import { type Detail, DetailRow } from './DetailRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  figure?: string;
  /** What the bar opens to. */
  details: readonly Detail[];
}

export function TotalBar({ label, figure, details }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.details}>
      <Touchable
        aria-label={[label, figure].filter(Boolean).join(' ')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.bar}
      >
        <View style={styles.words}>
          <Text
            variant="row"
            tone="inverse"
            maxFontSizeMultiplier={fontScales.maxBar}
          >
            {label}
          </Text>
          <Text
            variant="row"
            tone="inverse"
            maxFontSizeMultiplier={fontScales.maxBar}
          >
            {figure}
          </Text>
        </View>
        <Icon name={open ? 'chevron-down' : 'chevron-up'} tone="inverse" />
      </Touchable>
      {open &&
        details.map(detail => <DetailRow key={detail.label} {...detail} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { backgroundColor: colors.band },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
    backgroundColor: colors.primary,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
