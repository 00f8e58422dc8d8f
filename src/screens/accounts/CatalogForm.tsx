import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Labelled } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { type Catalog, getCatalogUse } from '../../database';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import type { Account, Category } from '../../domain/records';
import type { Action } from '../../hooks/useAction';
import { useBin } from '../../hooks/useBin';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  title: string;
  list: keyof Catalog;
  /** Absent for a new one. */
  record?: Account | Category;
  action: Action;
  unsaved: boolean;
  /** Saves the edited fields together with `changes`, and leaves. */
  save(changes: { archived?: boolean }): Promise<void>;
  children: ReactNode;
}

/** What an account's and a category's form share: Save, Archive, and Delete while it has no entries. */
export function CatalogForm({
  title,
  list,
  record,
  action,
  unsaved,
  save,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bin = useBin();
  const { id, archived = false } = record ?? {};
  const use = useBookQuery(
    async tx => id !== undefined && getCatalogUse(tx, list, id),
    [list, id],
  ).data;
  const toggle = archived ? 'unarchive' : 'archive';

  return (
    <Screen
      title={title}
      body="form"
      footer={<FormFooter action={action} onSubmit={() => save({})} />}
    >
      {children}
      {id !== undefined && id !== MAIN_CASH_ID && (
        <>
          <Labelled hint={t(`accounts.${toggle}Help`)}>
            <Button
              look="outline"
              icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
              label={t(`accounts.${toggle}`)}
              onPress={() => action.run(() => save({ archived: !archived }))}
            />
          </Labelled>
          {use && use !== 'none' && (
            <Notice message={t(`accounts.noDelete.${use}`)} />
          )}
          {use === 'none' && (
            <Labelled hint={t('accounts.deleteHelp')}>
              <Button
                look="outline"
                icon="trash-can-outline"
                label={t('common.delete')}
                onPress={() =>
                  action.run(async () => {
                    if (await bin.remove(list, id)) navigation.goBack();
                  })
                }
              />
            </Labelled>
          )}
        </>
      )}
      <DiscardGuard unsaved={unsaved} action={action} />
    </Screen>
  );
}
