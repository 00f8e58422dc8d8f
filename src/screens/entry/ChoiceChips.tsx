import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { type Choice, ChoiceSheet } from '../../components/ChoiceSheet';
import type { IconName } from '../../components/Icon';
import { MenuRow } from '../../components/ListRow';
import { moneyDirection } from '../../domain/ledger/postings';
import { REASONS_BY_KIND } from '../../domain/records';
import { useCatalog } from '../../hooks/useBook';
import { nameIn, nameOf, reasonName } from '../../i18n/bookWords';
import type { EntryForm } from './useEntryForm';

interface Props {
  form: EntryForm;
}

const CATALOG_FIELDS = {
  accountId: { list: 'accounts', icon: 'wallet-outline', route: 'Accounts' },
  toAccountId: { list: 'accounts', icon: 'arrow-right', route: 'Accounts' },
  categoryId: { list: 'categories', icon: 'tag-outline', route: 'Categories' },
} as const satisfies Record<
  string,
  { icon: IconName; list: string; route: string }
>;

const MONEY_WORDS = {
  [-1]: 'entry.moneyOut',
  0: 'entry.noMoney',
  1: 'entry.moneyIn',
} as const;

export function ReasonChip({ form: { fields, context } }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const entry = { ...fields.values, partyType: context.party?.type };
  return (
    <>
      <Chip
        name={t('entry.reason')}
        label={reasonName(t, entry)}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={t('entry.reason')}
          choices={[undefined, ...REASONS_BY_KIND[entry.kind]].map(reason => ({
            value: reason,
            label: reasonName(t, { ...entry, reason }),
            detail: t(MONEY_WORDS[moneyDirection({ ...entry, reason })]),
          }))}
          value={entry.reason}
          onChoose={reason => fields.set({ reason })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** Picks the entry's account, the account that a transfer goes to, or the category. */
export function CatalogChip({
  form: { fields },
  field,
}: Props & { field: keyof typeof CATALOG_FIELDS }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [open, setOpen] = useState(false);
  const { list, icon, route } = CATALOG_FIELDS[field];
  const records = useCatalog()[list];
  const { kind, original, [field]: value } = fields.values;
  const title = t(
    kind === 'transfer' && field === 'accountId'
      ? 'entry.fromAccount'
      : `entry.${field}`,
  );
  const chosen = nameIn(t, records, value);

  const choices = (): Choice<string | undefined>[] => [
    ...(field === 'categoryId' && kind === 'cash_out'
      ? [{ value: undefined, label: t('entry.noCategory') }]
      : []),
    ...records
      .filter(({ id, archived }) => !archived || id === original?.[field])
      .map(record => ({ value: record.id, label: nameOf(t, record) })),
  ];
  const manage = (): void => {
    setOpen(false);
    navigate(route);
  };

  return (
    <>
      <Chip
        icon={icon}
        look={fields.errorAt(field) ? 'alert' : 'plain'}
        name={chosen && title}
        label={chosen || title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={title}
          choices={choices()}
          value={value}
          onChoose={id => fields.set({ [field]: id })}
          onClose={() => setOpen(false)}
        >
          <MenuRow
            icon="plus"
            title={t(`entry.manage.${list}`)}
            onPress={manage}
          />
        </ChoiceSheet>
      )}
    </>
  );
}
