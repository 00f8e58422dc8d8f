import type { ReactNode } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { useCatalog } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';

interface Props {
  /** Undefined for all categories. */
  categoryId: string | undefined;
  onChange(categoryId: string | undefined): void;
}

/** A row of a Strip that picks one expense category, or all. */
export function CategoryRow({ categoryId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { categories } = useCatalog();
  return (
    <ChoiceRow
      icon="tag-outline"
      name={t('expenses.category')}
      choices={[
        { value: undefined, label: t('expenses.allCategories') },
        ...categories.map(category => ({
          value: category.id,
          label: nameOf(t, category),
          detail: category.archived ? t('common.archived') : undefined,
        })),
      ]}
      value={categoryId}
      onChange={onChange}
    />
  );
}
