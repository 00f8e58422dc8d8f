import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/layout';
import { PARTY_TYPES, type PartyType } from '../domain/records';
import { useTranslation } from '../hooks/useTranslation';
import { Segments } from './Segments';

interface Props {
  value: PartyType;
  onChange(type: PartyType): void;
}

/** The Customers | Suppliers toggle at the top of a Strip. */
export function PartyTypeSegments({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Segments
      name={t('party.type')}
      values={PARTY_TYPES}
      labelOf={type => t(`common.parties.${type}`)}
      value={value}
      onChange={onChange}
      style={styles.segments}
    />
  );
}

const styles = StyleSheet.create({
  segments: { marginTop: spacing.small },
});
