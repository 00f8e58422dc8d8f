import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/Field';
import { SearchSheet } from '../../components/SearchSheet';
import { CURRENCIES, currencyOf } from '../../domain/money/currencies';
import { searchKey } from '../../utils/text';

interface Props {
  value: string;
  error?: string;
  onChangeText(code: string): void;
  fixed?: boolean;
}

export function CurrencyField({
  value,
  error,
  onChangeText,
  fixed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('settings.currency');
  return (
    <>
      <ChoiceField
        label={label}
        value={`${currencyOf(value).name} (${value})`}
        hint={t('problems.currencyFixed')}
        error={error}
        disabled={fixed}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SearchSheet
          title={label}
          searchLabel={t('common.search')}
          search={text =>
            CURRENCIES.filter(({ name, code, symbol }) =>
              searchKey(`${name}/${code}/${symbol}`).includes(searchKey(text)),
            )
          }
          rowOf={({ name, code }) => ({ title: name, figure: code })}
          onChoose={({ code }) => onChangeText(code)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
