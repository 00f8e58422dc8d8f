import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { DaySheet } from '../../components/DaySheet';
import { ChoiceField, Field } from '../../components/Field';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import {
  active,
  type AccountOpening,
  type OpeningInput,
  getAccountOpening,
  saveAccountWithOpening,
  type AccountInput,
} from '../../database';
import { newId } from '../../domain/records/ids';
import { ACCOUNT_KINDS } from '../../domain/records';
import { amountText, optionalAmount } from '../../domain/money/typedAmount';
import { getChanges } from '../../domain/records/versions';
import { useAction } from '../../hooks/useAction';
import { useBook, useCatalog } from '../../hooks/useBook';
import { useBookSnapshot } from '../../hooks/useBookQuery';
import { useFields } from '../../hooks/useFields';
import { useAmountFormat } from '../../hooks/useMoney';
import { usePlan } from '../../hooks/usePlan';
import { usePremiumAvailable } from '../../hooks/usePremiumAvailable';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { nameIn } from '../../i18n/bookWords';
import { dayHeading } from '../../i18n/dayWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { CatalogForm } from './CatalogForm';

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
  const today = useToday();
  const tier = usePlan();
  const premiumAvailable = usePremiumAvailable();
  const allows = usePremiumGate();
  const { accounts } = useCatalog();
  const [account] = useState(() => accounts.find(each => each.id === id));
  const [choosing, setChoosing] = useState<'kind' | 'date'>();
  const close = (): void => setChoosing(undefined);
  const action = useAction();
  const { values, initialValues, changed, bind, set, errorAt } = useFields(
    {
      name: nameIn(t, accounts, id),
      kind: account?.kind ?? 'bank',
      amount: opening.amountMinor
        ? amountText(opening.amountMinor, format)
        : '',
      date: opening.date,
    },
    action,
  );

  const toAccount = ({ name, kind }: typeof values): AccountInput => ({
    id,
    name,
    kind,
  });
  const toOpening = ({ amount, date }: typeof values): OpeningInput => ({
    amountMinor: optionalAmount('amount', amount, format) ?? 0,
    date,
  });

  const save = async (changes: { archived?: boolean }): Promise<void> => {
    const openingChanges = getChanges(
      toOpening(initialValues),
      toOpening(values),
    );
    const accountChanges = account
      ? getChanges(toAccount(initialValues), toAccount(values))
      : toAccount(values);
    const needsRoom = !account || changes.archived === false;
    const activeAccounts = active(accounts).length;
    // With no Premium to offer, the write refuses an account over the limit.
    if (
      premiumAvailable &&
      needsRoom &&
      !allows({ feature: 'accounts', activeAccounts })
    )
      return;
    await book.write(tx =>
      saveAccountWithOpening(
        tx,
        { ...accountChanges, ...changes, id },
        openingChanges,
        tier,
      ),
    );
    navigation.goBack();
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
      <ChoiceField
        label={t('accounts.kind')}
        hint={t(
          account?.isDefaultCash
            ? 'problems.mainCashFixed'
            : 'accounts.kindHint',
        )}
        value={t(`accounts.kinds.${values.kind}`)}
        disabled={account?.isDefaultCash}
        onPress={() => setChoosing('kind')}
      />
      {!account?.archived && (
        <Field
          label={t('accounts.opening')}
          hint={t('accounts.openingHint')}
          inputMode="decimal"
          {...bind('amount')}
        />
      )}
      {!account?.archived && values.amount !== '' && (
        <ChoiceField
          label={t('accounts.openingDate')}
          value={dayHeading(t, values.date, today)}
          error={errorAt('date')}
          onPress={() => setChoosing('date')}
        />
      )}
      {choosing === 'kind' && (
        <ChoiceSheet
          title={t('accounts.kind')}
          choices={ACCOUNT_KINDS.map(value => ({
            value,
            label: t(`accounts.kinds.${value}`),
          }))}
          value={values.kind}
          onChoose={kind => set({ kind })}
          onClose={close}
        />
      )}
      {choosing === 'date' && (
        <DaySheet
          title={t('accounts.openingDate')}
          value={values.date}
          within={{ to: today }}
          onChoose={date => set({ date })}
          onClose={close}
        />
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
  return (
    <Screen title={title}>
      <QueryState query={opening} />
    </Screen>
  );
}
