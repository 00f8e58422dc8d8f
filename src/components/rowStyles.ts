import { PixelRatio, StyleSheet } from 'react-native';
import { spacing } from '../constants/layout';
import { fontScales } from '../constants/typography';

const isLargeText = PixelRatio.getFontScale() > fontScales.large;

/** A row's texts beside its figures. Figures that leave the texts less than `flexBasis` wrap below them. */
export const rowStyles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.small,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? 'auto' : '45%',
  },
  figures: { flexShrink: 1, alignItems: 'flex-end' },
});
