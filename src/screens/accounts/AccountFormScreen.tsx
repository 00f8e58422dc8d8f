import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ACCOUNT_ICONS } from '../../components/accountIcons';
import { Field, Labelled } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { OptionChips } from '../../components/OptionChips';
import { QueryScreen } from '../../components/QueryScreen';
import {
  type AccountOpening,
  type OpeningInput,
  getAccountOpening,
  saveAccountWithOpening,
  type AccountInput,
} from '../../database';
import { newId } from '../../domain/records/ids';
import { ACCOUNT_KINDS, type AccountKind } from '../../domain/records';
import {
  parseOpeningMinor,
  toOpeningDraft,
} from '../../domain/cash/openingDraft';
import { getChanges } from '../../domain/records/versions';
import { useAction } from '../../hooks/useAction';
import { useBook, useCatalog } from '../../hooks/useBook';
import { useBookSnapshot } from '../../hooks/useBookQuery';
import { useFields } from '../../hooks/useFields';
import { useAmountFormat } from '../../hooks/useMoney';
import { useAccountGate } from '../../hooks/usePremiumGate';
import { useTranslation } from '../../hooks/useTranslation';
import { nameIn } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { tidyLine } from '../../utils/text';
import { CatalogForm } from './CatalogForm';
import { OpeningFields } from './OpeningFields';

interface Props {
  id: string;
  title: string;
  opening: AccountOpening;
}

function Form({ id, title, opening }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useBook();
  const format = useAmountFormat();
  const runWithinLimit = useAccountGate();
  const { accounts } = useCatalog();
  const [account] = useState(() => accounts.find(each => each.id === id));
  const action = useAction();
  const { values, initialValues, changed, bind, set, errorAt } = useFields(
    {
      name: nameIn(t, accounts, id),
      kind: account?.kind ?? 'bank',
      ...toOpeningDraft(opening.amountMinor, format),
      date: opening.date,
    },
    action,
  );

  const toAccount = ({ name, kind }: typeof values): AccountInput => ({
    id,
    name,
    kind,
  });
  const toOpening = (draft: typeof values): OpeningInput => ({
    amountMinor: parseOpeningMinor(draft, format),
    date: draft.date,
  });
  // A card's balance is usually owed. A typed amount keeps its sign.
  const selectKind = (kind: AccountKind): void =>
    set(
      values.amount
        ? { kind }
        : { kind, sign: kind === 'card' ? 'owed' : 'held' },
    );

  const save = async (changes: { archived?: boolean }): Promise<void> => {
    const openingChanges = getChanges(
      toOpening(initialValues),
      toOpening(values),
    );
    const accountChanges = account
      ? getChanges(toAccount(initialValues), toAccount(values))
      : toAccount(values);
    await runWithinLimit(async tier => {
      await book.write(tx =>
        saveAccountWithOpening(
          tx,
          { ...accountChanges, ...changes, id },
          openingChanges,
          tier,
        ),
      );
      navigation.goBack();
    }, tidyLine(values.name));
  };

  return (
    <CatalogForm
      title={title}
      list="accounts"
      record={account}
      action={action}
      unsaved={changed}
      save={save}
    >
      <Field
        label={t('accounts.name')}
        placeholder={t('accounts.namePrompt')}
        autoCapitalize="words"
        autoFocus={!account}
        {...bind('name')}
      />
      {account?.isDefaultCash ? (
        <Notice message={t('problems.mainCashFixed')} />
      ) : (
        <Labelled label={t('accounts.kind')} hint={t('accounts.kindHint')}>
          <OptionChips
            name={t('accounts.kind')}
            options={ACCOUNT_KINDS.map(kind => ({
              id: kind,
              label: t(`accounts.kinds.${kind}`),
              icon: ACCOUNT_ICONS[kind],
            }))}
            selectedId={values.kind}
            onSelect={kind => selectKind(kind as AccountKind)}
          />
        </Labelled>
      )}
      {!account?.archived && (
        <OpeningFields values={values} set={set} errorAt={errorAt} />
      )}
    </CatalogForm>
  );
}

export function AccountFormScreen({
  route: { params },
}: ScreenProps<'AccountForm'>): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(() => params?.accountId ?? newId());
  const opening = useBookSnapshot(tx => getAccountOpening(tx, id));
  const title = t(params ? 'accounts.edit' : 'accounts.add');
  if (opening.data)
    return <Form id={id} title={title} opening={opening.data} />;
  return <QueryScreen title={title} query={opening} />;
}
