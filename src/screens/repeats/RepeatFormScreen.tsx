import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Chip, Chips } from '../../components/Chip';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import {
  getRepeatFormStart,
  type RepeatFormStart,
  saveRepeat,
} from '../../database';
import {
  getRepeatPatch,
  hasNewSchedule,
  toRepeatInput,
} from '../../domain/repeats/repeatDraft';
import { movesMoney } from '../../domain/repeats/round';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useBookSnapshot } from '../../hooks/useBookQuery';
import { useFields } from '../../hooks/useFields';
import { useAmountFormat } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { reasonName } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toast';
import { useToday } from '../../store/today';
import { CatalogField } from './CatalogField';
import { FieldPair } from './FieldPair';
import { ScheduleFields } from './ScheduleFields';

interface FormProps extends RepeatFormStart {
  title: string;
  focusPrice: boolean | undefined;
}

function RepeatForm({
  title,
  draft,
  party,
  existing,
  focusPrice,
}: FormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useBook();
  const today = useToday();
  const format = useAmountFormat();
  const action = useAction();
  const fields = useFields(draft, action);
  const { values, bind, set, errorAt } = fields;
  const hasMissedDays = (existing?.nextDay ?? today) < today;

  const save = async (): Promise<void> => {
    const patch = existing
      ? getRepeatPatch(draft, values, format)
      : toRepeatInput(values, format);
    await book.write(tx => saveRepeat(tx, patch));
    navigation.goBack();
    if (!existing) showToast({ message: t('repeats.form.saved') });
  };

  return (
    <Screen
      title={title}
      body="form"
      footer={<FormFooter action={action} onSubmit={save} />}
    >
      <Text variant="title">
        {[party?.name, reasonName(t, { ...values, partyType: party?.type })]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Field label={t('repeats.form.note')} {...bind('note')} />
      <FieldPair>
        <Field
          label={t('repeats.form.price')}
          inputMode="decimal"
          autoFocus={focusPrice}
          selectTextOnFocus
          {...bind('price')}
        />
        <Field
          label={t('repeats.form.quantity')}
          inputMode="decimal"
          selectTextOnFocus
          {...bind('quantity')}
        />
      </FieldPair>
      {existing && values.price !== draft.price && (
        <Notice
          kind={hasMissedDays ? 'warning' : 'info'}
          message={t(
            hasMissedDays
              ? 'repeats.form.missedPriceHint'
              : 'repeats.form.priceHint',
          )}
        />
      )}
      {values.kind === 'expense' && (
        <CatalogField
          list="categories"
          label={t('repeats.form.category')}
          selectedId={values.categoryId}
          error={errorAt('categoryId')}
          onSelect={categoryId => set({ categoryId })}
        />
      )}
      {values.kind === 'credit' && (
        <Chips>
          <Chip
            label={t('repeats.form.paidNow')}
            checked={Boolean(values.paidNow)}
            onPress={() => set({ paidNow: values.paidNow ? undefined : true })}
          />
        </Chips>
      )}
      {movesMoney(values) && (
        <CatalogField
          list="accounts"
          label={t('repeats.form.account')}
          selectedId={values.accountId}
          error={errorAt('accountId')}
          onSelect={accountId => set({ accountId })}
        />
      )}
      <ScheduleFields fields={fields} />
      {hasMissedDays && hasNewSchedule(draft, values) && (
        <Notice kind="warning" message={t('repeats.form.missedDaysHint')} />
      )}
      <DiscardGuard unsaved={fields.changed} action={action} />
    </Screen>
  );
}

export function RepeatFormScreen({
  route: { params },
}: ScreenProps<'RepeatForm'>): ReactNode {
  const { t } = useTranslation();
  const format = useAmountFormat();
  const query = useBookSnapshot(tx => getRepeatFormStart(tx, params, format));
  const title = t(
    'repeatId' in params ? 'repeats.form.editTitle' : 'repeats.form.addTitle',
  );
  return query.data ? (
    <RepeatForm {...query.data} title={title} focusPrice={params.focusPrice} />
  ) : (
    <QueryScreen title={title} query={query} />
  );
}
