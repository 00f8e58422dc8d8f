import { type ReactNode, useState } from 'react';
import { Field } from '../../components/Field';
import { saveCategory } from '../../database';
import { newId } from '../../domain/records/ids';
import { getChanges } from '../../domain/records/versions';
import { useAction } from '../../hooks/useAction';
import { useBook, useCatalog } from '../../hooks/useBook';
import { useFields } from '../../hooks/useFields';
import { useTranslation } from '../../hooks/useTranslation';
import { nameIn } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { CatalogForm } from './CatalogForm';

export function CategoryFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'CategoryForm'>): ReactNode {
  const { t } = useTranslation();
  const book = useBook();
  const { categories } = useCatalog();
  const [id] = useState(() => params?.categoryId ?? newId());
  const action = useAction();
  const { values, initialValues, changed, bind } = useFields(
    { name: nameIn(t, categories, id) },
    action,
  );

  const save = async (changes: { archived?: boolean }): Promise<void> => {
    await book.write(tx =>
      saveCategory(tx, {
        ...getChanges(initialValues, values),
        ...changes,
        id,
      }),
    );
    navigation.goBack();
  };

  return (
    <CatalogForm
      title={t(params ? 'accounts.editCategory' : 'accounts.addCategory')}
      list="categories"
      record={params && categories.find(category => category.id === id)}
      action={action}
      unsaved={changed}
      save={save}
    >
      <Field
        label={t('accounts.categoryName')}
        autoFocus={!params}
        {...bind('name')}
      />
    </CatalogForm>
  );
}
