import type { ReactNode } from 'react';
import { Field } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { Screen } from '../../components/Screen';
import {
  saveAccountOpening,
  saveBusiness,
  type Transaction,
} from '../../database';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { DEFAULT_CURRENCY } from '../../domain/money/currencies';
import { optionalAmount } from '../../domain/money/typedAmount';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useFields } from '../../hooks/useFields';
import { useAmountFormat } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { OnboardingPin } from '../lock/OnboardingPin';
import { CurrencyField } from '../settings/CurrencyField';

export function OnboardingScreen({
  navigation,
  route,
}: ScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const book = useBook();
  const action = useAction();
  const { decimalSign } = useAmountFormat();
  const { values, bind } = useFields(
    { name: '', ownerName: '', currency: DEFAULT_CURRENCY, openingCash: '' },
    action,
  );

  const start = async (tx: Transaction): Promise<void> => {
    const { openingCash, ...business } = values;
    const { currency } = await saveBusiness(tx, business);
    const amountMinor = optionalAmount('openingCash', openingCash, {
      currency,
      decimalSign,
    });
    await saveAccountOpening(tx, MAIN_CASH_ID, { amountMinor });
  };

  const finish = async (): Promise<void> => {
    await book.write(start);
    navigation.popTo('Tabs');
    if (route.params) navigation.navigate(route.params.next);
  };

  return (
    <Screen
      title={t('onboarding.title')}
      body="form"
      footer={
        <FormFooter
          action={action}
          label={t('onboarding.finish')}
          onSubmit={finish}
        />
      }
    >
      <Field
        label={t('settings.businessName')}
        hint={t('onboarding.nameHint')}
        autoFocus
        autoCapitalize="words"
        {...bind('name')}
      />
      <Field
        label={t('settings.ownerName')}
        autoCapitalize="words"
        {...bind('ownerName')}
      />
      <CurrencyField {...bind('currency')} />
      <Field
        label={t('onboarding.openingCash')}
        inputMode="decimal"
        {...bind('openingCash')}
      />
      <OnboardingPin />
    </Screen>
  );
}
