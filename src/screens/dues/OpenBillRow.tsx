import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { SelectableRow } from '../../components/SelectableRow';
import type { BillLine } from '../../database';
import { getBillDaysLate } from '../../domain/ledger/bills';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { formatEntryNumber } from '../../i18n/billWords';
import { reasonName } from '../../i18n/bookWords';
import { dayName, dueWords } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface Props {
  line: BillLine;
  isSelected: boolean;
  onToggle(): void;
}

export function OpenBillRow({
  line: { entry, date, leftMinor },
  isSelected,
  onToggle,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const today = useToday();
  const { dueDate, disputed, amountMinor } = entry;
  const lateDays = getBillDaysLate(entry, today);
  const title =
    [formatEntryNumber(t, entry), entry.note].filter(Boolean).join(' · ') ||
    (!entry.reason && entry.amountExpression) ||
    reasonName(t, entry);
  return (
    <SelectableRow
      role="checkbox"
      isSelected={isSelected}
      title={title}
      details={[
        dayName(t, date, today),
        disputed
          ? t('dues.bands.disputed')
          : lateDays === 0 && dueDate && dueWords(t, dueDate, today),
      ]}
      alert={lateDays > 0 && t('dues.daysLate', { count: lateDays })}
      figure={money(leftMinor)}
      caption={
        leftMinor < amountMinor &&
        t('dues.ofBill', { amount: money(amountMinor) })
      }
      onPress={onToggle}
      trailing={
        <IconButton
          icon="chevron-right"
          tone="secondary"
          label={t('bills.view', { title })}
          onPress={() => navigate('EntryDetail', { entryId: entry.id })}
        />
      }
    />
  );
}
