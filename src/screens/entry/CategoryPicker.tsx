import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { type Choice, ChoiceSheet } from '../../components/ChoiceSheet';
import { MenuRow } from '../../components/ListRow';
import { OptionChips } from '../../components/OptionChips';
import { useCatalog } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';
import { nameIn, nameOf } from '../../i18n/bookWords';
import type { UpdateDraft } from './useEntryForm';
import { useSelectAdded } from './useSelectAdded';

interface Props {
  idsByUse: readonly string[];
  selectedId: string | undefined;
  /** The category of the entry being edited, which is offered even if it is archived. */
  originalId: string | undefined;
  isOptional: boolean;
  update: UpdateDraft;
}

const CHIP_COUNT = 5;

/** The most-used categories as chips, and a sheet with all of them. */
export const CategoryPicker = memo(function CategoryPicker({
  idsByUse,
  selectedId,
  originalId,
  isOptional,
  update,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { categories } = useCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const select = (categoryId: string | undefined): void =>
    update({ categoryId });
  const watchForAdded = useSelectAdded(categories, select);

  const chipIds = idsByUse.slice(0, CHIP_COUNT);
  if (selectedId && !chipIds.includes(selectedId))
    chipIds.splice(CHIP_COUNT - 1, 1, selectedId);

  const getChoices = (): Choice<string | undefined>[] => [
    ...(isOptional ? [{ value: undefined, label: t('entry.noCategory') }] : []),
    ...categories
      .filter(({ id, archived }) => !archived || id === originalId)
      .map(category => ({ value: category.id, label: nameOf(t, category) })),
  ];
  const addCategory = (): void => {
    setIsSheetOpen(false);
    watchForAdded();
    navigate('CategoryForm');
  };

  return (
    <>
      <OptionChips
        name={t('entry.categoryId')}
        options={chipIds.map(id => ({ id, label: nameIn(t, categories, id) }))}
        selectedId={selectedId}
        onSelect={id =>
          select(isOptional && id === selectedId ? undefined : id)
        }
      >
        <Chip
          look="outline"
          name={t('entry.categoryId')}
          label={t('common.more')}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      </OptionChips>
      {isSheetOpen && (
        <ChoiceSheet
          title={t('entry.categoryId')}
          choices={getChoices()}
          value={selectedId}
          onChoose={select}
          onClose={() => setIsSheetOpen(false)}
        >
          <MenuRow
            icon="plus"
            title={t('accounts.addCategory')}
            onPress={addCategory}
          />
        </ChoiceSheet>
      )}
    </>
  );
});
