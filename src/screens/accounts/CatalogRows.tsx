import type { ReactNode } from 'react';
import { Band } from '../../components/Band';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { active } from '../../database';
import type { Account, Category } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';

interface Props<Item> {
  items: readonly Item[];
  rowOf(item: Item): Omit<ListRowProps, 'title'>;
}

/** Accounts or categories, with the archived ones last. */
export function CatalogRows<Item extends Account | Category>({
  items,
  rowOf,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const archived = items.filter(item => item.archived);
  const row = (item: Item): ReactNode => (
    <ListRow
      key={item.id}
      title={nameOf(t, item)}
      trailingIcon="chevron-right"
      {...rowOf(item)}
    />
  );
  return (
    <>
      {active(items).map(row)}
      {archived.length > 0 && <Band title={t('common.archived')} />}
      {archived.map(row)}
    </>
  );
}
