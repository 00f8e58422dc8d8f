import { type ReactNode, useState } from 'react';
import { Band } from '../../components/Band';
import { Choices } from '../../components/ChoiceSheet';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { PARTY_FILTERS, PARTY_SORTS } from '../../domain/ledger/partyList';
import type { ListChoice } from '../../domain/search/partySearch';
import { useTranslation } from '../../hooks/useTranslation';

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
      <IconButton
        icon={filter === 'all' ? 'sort' : 'filter'}
        tone="primary"
        label={`${t('home.sortAndFilter')}: ${label}`}
        onPress={() => setOpen(true)}
      />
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
