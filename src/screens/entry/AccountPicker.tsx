import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCOUNT_ICONS } from '../../components/accountIcons';
import { IconButton } from '../../components/IconButton';
import { OptionChips } from '../../components/OptionChips';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { active } from '../../database';
import {
  isUpiAccountOffered,
  OFFERED_UPI_ACCOUNT,
} from '../../domain/money/upi';
import { planAllows } from '../../domain/plans/limits';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { usePlan } from '../../hooks/usePlan';
import { useIsHelper } from '../../hooks/useRole';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';
import type { UpdateDraft } from './useEntryForm';
import { useSelectAdded } from './useSelectAdded';

interface Props {
  /** The end of a transfer that it picks. Absent for other kinds. */
  transferEnd?: 'from' | 'to';
  selectedId: string | undefined;
  /** The account of the entry being edited, which is offered even if it is archived. */
  originalId: string | undefined;
  update: UpdateDraft;
}

const TITLE_KEYS = {
  from: 'entry.fromAccount',
  to: 'entry.toAccountId',
} as const;

export const AccountPicker = memo(function AccountPicker({
  transferEnd,
  selectedId,
  originalId,
  update,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { currency } = useMoney();
  const { accounts } = useCatalog();
  const select = (id: string): void =>
    update(transferEnd === 'to' ? { toAccountId: id } : { accountId: id });
  const watchForAdded = useSelectAdded(accounts, select);
  const isHelper = useIsHelper();
  const canAdd = planAllows(usePlan(), {
    feature: 'accounts',
    activeAccounts: active(accounts).length,
  });

  const title = t(transferEnd ? TITLE_KEYS[transferEnd] : 'entry.accountId');
  const options = [
    ...accounts.filter(({ id, archived }) => !archived || id === originalId),
    ...(isUpiAccountOffered(accounts, currency) ? [OFFERED_UPI_ACCOUNT] : []),
  ].map(account => ({
    id: account.id,
    label: nameOf(t, account),
    icon: ACCOUNT_ICONS[account.kind],
  }));
  const addAccount = (): void => {
    watchForAdded();
    navigate('AccountForm');
  };

  return (
    <View style={styles.picker}>
      {transferEnd && (
        <Text variant="label" tone="secondary">
          {title}
        </Text>
      )}
      <OptionChips
        name={title}
        options={options}
        selectedId={selectedId}
        onSelect={select}
      >
        {canAdd && !isHelper && (
          <IconButton
            icon="plus"
            tone="primary"
            label={t('accounts.add')}
            onPress={addAccount}
            style={styles.add}
          />
        )}
      </OptionChips>
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: spacing.tiny },
  add: {
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.control,
  },
});
