import { type ReactNode, useState } from 'react';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ChoiceField } from '../../components/Field';
import { active, type Catalog } from '../../database';
import type { Account, Category } from '../../domain/records';
import { useCatalog } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';
import { nameIn, nameOf } from '../../i18n/bookWords';

interface Props {
  list: keyof Catalog;
  label: string;
  selectedId: string | undefined;
  error: string | undefined;
  onSelect(id: string): void;
}

/** Picks one of the active accounts or categories. */
export function CatalogField({
  list,
  label,
  selectedId,
  error,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const records = active<Account | Category>(useCatalog()[list]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChoiceField
        label={label}
        value={nameIn(t, records, selectedId) || t('repeats.form.choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={records.map(record => ({
            value: record.id,
            label: nameOf(t, record),
          }))}
          value={selectedId}
          onChoose={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
