import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Band } from '../../components/Band';
import { Choices } from '../../components/ChoiceSheet';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/layout';
import {
  type ListChoice,
  PARTY_FILTERS,
  PARTY_SORTS,
} from '../../domain/ledger/partyList';

interface Props extends Pick<ListChoice, 'sort' | 'filter'> {
  onChange(choice: Partial<ListChoice>): void;
}

export function SortButton({ sort, filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label =
    filter === 'all' ? t(`home.sorts.${sort}`) : t(`home.filters.${filter}`);
  const choose = (choice: Partial<ListChoice>): void => {
    setOpen(false);
    onChange(choice);
  };
  return (
    <>
      <Touchable
        aria-label={`${t('home.sortAndFilter')}: ${label}`}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        {filter !== 'all' && <Icon name="filter" size={16} tone="primary" />}
        <Text variant="label">{label}</Text>
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <Sheet title={t('home.sortAndFilter')} onClose={() => setOpen(false)}>
          <Band title={t('home.sortBy')} />
          <Choices
            title={t('home.sortBy')}
            choices={PARTY_SORTS.map(value => ({
              value,
              label: t(`home.sorts.${value}`),
            }))}
            value={sort}
            onChoose={value => choose({ sort: value })}
          />
          <Band title={t('home.show')} />
          <Choices
            title={t('home.show')}
            choices={PARTY_FILTERS.map(value => ({
              value,
              label: t(`home.filters.${value}`),
            }))}
            value={filter}
            onChoose={value => choose({ filter: value })}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
