import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { type PartyDetail, partyDeletionEffect } from '../../database';
import { BIN_DAYS } from '../../domain/records/bin';
import { useAction } from '../../hooks/useAction';
import { useBin } from '../../hooks/useBin';
import { useBookSnapshot } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf, standingOf } from '../../i18n/bookWords';

interface Props {
  party: PartyDetail;
  onArchive(): void;
  onClose(): void;
}

export function DeletePartyDialog({
  party,
  onArchive,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useMoney();
  const bin = useBin();
  const action = useAction();
  const query = useBookSnapshot(tx => partyDeletionEffect(tx, party.id));
  const effect = query.data;

  const remove = async (): Promise<void> => {
    if (await bin.remove('parties', party.id))
      navigation.dispatch(StackActions.popToTop());
    else onClose();
  };
  const standing = standingOf(party.type, party.balanceMinor);
  const accountChanges = (effect?.accountChanges ?? []).map(
    ({ account, changeMinor }) =>
      t(changeMinor > 0 ? 'party.accountRises' : 'party.accountFalls', {
        account: nameOf(t, account),
        amount: money(Math.abs(changeMinor)),
      }),
  );

  return (
    <ConfirmDialog
      title={t('party.deleteTitle', { name: party.name })}
      isDestructive
      confirmLabel={t('common.delete')}
      disabled={!effect}
      busy={action.busy}
      onConfirm={() => action.run(remove)}
      onClose={onClose}
    >
      <QueryState query={query} />
      {effect && (
        <>
          <Text>
            {t('party.deleteEffect', { count: effect.entries, days: BIN_DAYS })}
          </Text>
          <Notice
            kind="warning"
            message={
              standing !== 'settled' &&
              t(`party.deleteBalance.${standing}`, {
                amount: money(Math.abs(party.balanceMinor)),
              })
            }
          />
          {accountChanges.length > 0 ? (
            <Notice kind="warning" message={accountChanges.join('\n')} />
          ) : (
            <Notice message={effect.entries > 0 && t('party.accountsSame')} />
          )}
          {effect.entries > 0 && !party.archived && (
            <Button
              icon="archive-outline"
              label={t('party.archiveInstead')}
              onPress={onArchive}
            />
          )}
        </>
      )}
    </ConfirmDialog>
  );
}
