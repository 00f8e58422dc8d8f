import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import {
  type Ageing,
  AGEING_BANDS,
  type AgeingBand,
} from '../../domain/ledger/ageing';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  bands: Ageing;
  chosen: AgeingBand;
  onChoose(band: AgeingBand): void;
}

const BAR_COLORS: Record<AgeingBand, string> = {
  notDue: colors.moneyIn,
  upTo30: colors.primary,
  upTo60: colors.accent,
  upTo90: colors.moneyOut,
  over90: colors.moneyOut,
  disputed: colors.secondaryText,
};

/** A bar for each band that holds anything. */
export function AgeingBars({ bands, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const largestMinor = Math.max(1, ...Object.values(bands));
  return (
    <View role="radiogroup" aria-label={t('dues.ageing')}>
      {AGEING_BANDS.filter(band => bands[band] > 0).map(band => (
        <Touchable
          key={band}
          role="radio"
          aria-checked={band === chosen}
          aria-label={`${t(`dues.bands.${band}`)}, ${money(bands[band])}`}
          onPress={() => onChoose(band)}
          style={[styles.band, band === chosen && styles.chosen]}
        >
          <View style={styles.words}>
            <Text>{t(`dues.bands.${band}`)}</Text>
            <Text variant="row">{money(bands[band])}</Text>
          </View>
          <View style={[styles.bar, styles.track]}>
            <View
              style={[
                styles.bar,
                {
                  backgroundColor: BAR_COLORS[band],
                  width: `${(100 * bands[band]) / largestMinor}%`,
                },
              ]}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingRight: spacing.gutter,
    paddingLeft: spacing.medium,
    paddingVertical: spacing.small,
    borderLeftWidth: spacing.tiny,
    borderColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.band },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  bar: {
    height: 6,
    minWidth: 6,
    borderRadius: radii.control,
  },
  track: { backgroundColor: colors.rule },
});
