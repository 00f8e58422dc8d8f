import type { ReactNode } from 'react';
import { IconDisc } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { getCategoryIcon } from '../../components/categoryIcons';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { active } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { CatalogRows } from './CatalogRows';

export function CategoriesScreen({
  navigation: { navigate },
}: ScreenProps<'Categories'>): ReactNode {
  const { t } = useTranslation();
  const { categories } = useCatalog();
  return (
    <Screen
      title={t('settings.categories')}
      body="rows"
      footer={
        <Button
          icon="plus"
          label={t('accounts.addCategory')}
          onPress={() => navigate('CategoryForm')}
        />
      }
    >
      {active(categories).length === 0 && (
        <EmptyState
          icon="tag-outline"
          title={t('accounts.noCategories')}
          help={t('accounts.noCategoriesHelp')}
        />
      )}
      <CatalogRows
        items={categories}
        rowOf={({ id }) => ({
          leading: <IconDisc icon={getCategoryIcon(id)} />,
          onPress: () => navigate('CategoryForm', { categoryId: id }),
        })}
      />
    </Screen>
  );
}
