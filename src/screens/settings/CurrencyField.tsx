import { type ReactNode, useState } from 'react';
import { ChoiceField } from '../../components/Field';
import { SearchSheet } from '../../components/SearchSheet';
import { useTranslation } from '../../hooks/useTranslation';
import {
  getCurrencyName,
  listCurrencies,
  matchesCurrency,
} from '../../i18n/currencyWords';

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
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('settings.currency');
  return (
    <>
      <ChoiceField
        label={label}
        value={`${getCurrencyName(value, i18n.language)} (${value})`}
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
            listCurrencies(i18n.language, value).filter(currency =>
              matchesCurrency(currency, text),
            )
          }
          rowOf={({ code }) => ({
            title: getCurrencyName(code, i18n.language),
            figure: code,
            icon: code === value ? 'radiobox-marked' : 'radiobox-blank',
          })}
          onChoose={({ code }) => onChangeText(code)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
