import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Band } from '../../components/Band';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import {
  type BusinessInput,
  isCurrencyFixed,
  saveBusiness,
} from '../../database';
import { UPI_CURRENCY } from '../../domain/money/upi';
import { getChanges } from '../../domain/records/versions';
import { useAction } from '../../hooks/useAction';
import { useBook, useBusiness } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useFields } from '../../hooks/useFields';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { CurrencyField } from './CurrencyField';
import { LogoEditor } from './LogoEditor';

export function BusinessProfileScreen({
  navigation,
}: ScreenProps<'BusinessProfile'>): ReactNode {
  const { t } = useTranslation();
  const book = useBook();
  const action = useAction();
  const { values, initialValues, changed, bind } = useFields<BusinessInput>(
    useBusiness(),
    action,
  );
  const currencyFixed =
    useBookQuery(tx => isCurrencyFixed(tx), []).data ?? true;

  const save = async (): Promise<void> => {
    const edited = { ...values, upiId: takesUpi ? values.upiId : undefined };
    await book.write(tx => saveBusiness(tx, getChanges(initialValues, edited)));
    navigation.goBack();
  };
  const takesUpi = values.currency === UPI_CURRENCY;

  return (
    <Screen
      title={t('settings.profile')}
      body="rows"
      footer={<FormFooter action={action} onSubmit={save} />}
    >
      <LogoEditor />
      <View style={styles.group}>
        <Field
          label={t('settings.businessName')}
          autoCapitalize="words"
          {...bind('name')}
        />
        <Field
          label={t('settings.ownerName')}
          autoCapitalize="words"
          {...bind('ownerName')}
        />
        <Field label={t('settings.phone')} inputMode="tel" {...bind('phone')} />
        <Field label={t('settings.address')} multiline {...bind('address')} />
        <Field
          label={t('settings.taxId')}
          hint={t('settings.taxIdHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...bind('taxId')}
        />
        <CurrencyField fixed={currencyFixed} {...bind('currency')} />
      </View>
      <Band title={t('settings.paymentGroup')} />
      <View style={styles.group}>
        {takesUpi && (
          <Field
            label={t('settings.upiId')}
            hint={t('settings.upiHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...bind('upiId')}
          />
        )}
        <Field
          label={t(
            takesUpi ? 'settings.paymentLine' : 'settings.onlyPaymentLine',
          )}
          hint={t('settings.paymentLineHint')}
          multiline
          {...bind('paymentLine')}
        />
      </View>
      <DiscardGuard unsaved={changed} action={action} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { padding: spacing.gutter, gap: spacing.medium },
});
