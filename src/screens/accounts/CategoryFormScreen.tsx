import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { newId } from '../../domain/records/ids';
import { useAction } from '../../hooks/useAction';
import { useBook, useCatalog } from '../../hooks/useBook';
import { useFields } from '../../hooks/useFields';
import { nameIn } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { saveTypedCategory } from '../../store/catalog';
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
  const { values, changed, bind } = useFields(
    { name: nameIn(t, categories, id) },
    action,
  );

  const save = async (archived: boolean): Promise<void> => {
    await book.write(tx => saveTypedCategory(tx, { ...values, id, archived }));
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
