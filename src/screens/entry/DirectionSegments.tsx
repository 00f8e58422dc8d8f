import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Segments } from '../../components/Segments';
import type { Entry, EntryKind } from '../../domain/records';
import { useIsHelper } from '../../hooks/useRole';
import { useTranslation } from '../../hooks/useTranslation';
import { kindName } from '../../i18n/bookWords';
import type { UpdateDraft } from './useEntryForm';

interface Props extends Pick<Entry, 'kind' | 'partyType'> {
  update: UpdateDraft;
}

const DIRECTIONS: EntryKind[][] = [
  ['credit', 'payment'],
  ['cash_out', 'cash_in'],
];

export const DirectionSegments = memo(function DirectionSegments({
  kind,
  partyType,
  update,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isHelper = useIsHelper();
  const directions = DIRECTIONS.find(pair => pair.includes(kind));
  if (!directions || (isHelper && !partyType)) return null;
  return (
    <Segments
      name={t('entry.direction')}
      values={directions}
      labelOf={each => kindName(t, { kind: each, partyType })}
      value={kind}
      onChange={chosen => update({ kind: chosen })}
      style={styles.segments}
    />
  );
});

const styles = StyleSheet.create({ segments: { marginTop: 6 } });
