import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PartySheet } from '../../components/PartySheet';
import { Sheet } from '../../components/Sheet';
import { archiveParty, type PartyDetail } from '../../database';
import { callLink } from '../../domain/messages/reminders';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../store/toast';
import { DeletePartyDialog } from './DeletePartyDialog';

interface Props {
  party: PartyDetail;
}

/** The ledger's header buttons: call, and the menu to edit, merge, archive or delete. */
export function PartyMenu({ party }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { links } = useServices();
  const write = useQuickWrite();
  const [open, setOpen] = useState<'menu' | 'merge' | 'delete'>();
  const close = (): void => setOpen(undefined);
  const { id, type, phone, archived } = party;

  const call = async (number: string): Promise<void> => {
    if (!(await links.open(callLink(number))))
      showToast({ message: t('party.cannotCall', { phone }) });
  };
  const edit = (): void => {
    close();
    navigate('PartyForm', { partyId: id });
  };
  const openRepeats = (): void => {
    close();
    navigate('Repeats', { partyId: id });
  };
  const toggleArchived = async (): Promise<void> => {
    close();
    if (await write(tx => archiveParty(tx, id, !archived)))
      showToast({
        message: t(archived ? 'party.unarchived' : 'party.archived'),
      });
  };

  return (
    <>
      <IconButton
        icon="magnify"
        label={t('daybook.searchLedger')}
        onPress={() => navigate('LedgerSearch', { partyId: id })}
      />
      {phone && (
        <IconButton
          icon="phone-outline"
          label={t('party.call')}
          onPress={() => call(phone)}
        />
      )}
      <IconButton
        icon="dots-vertical"
        label={t('common.more')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet title={party.name} onClose={close}>
          <ListRow
            icon="pencil-outline"
            title={t(`party.${type}.edit`)}
            onPress={edit}
          />
          <ListRow
            icon="repeat"
            title={t('repeats.title')}
            details={[t('repeats.repeatThisDetail')]}
            onPress={openRepeats}
          />
          <ListRow
            icon="call-merge"
            title={t('merge.open')}
            details={[t('merge.openHelp')]}
            onPress={() => setOpen('merge')}
          />
          <ListRow
            icon="archive-outline"
            title={t(archived ? 'party.unarchive' : 'party.archive')}
            details={[!archived && t('party.archiveHelp')]}
            onPress={toggleArchived}
          />
          <ListRow
            icon="trash-can-outline"
            title={t(`party.${type}.delete`)}
            onPress={() => setOpen('delete')}
          />
        </Sheet>
      )}
      {open === 'merge' && (
        <PartySheet
          title={t(`merge.choose.${type}`)}
          isListed={other => other.type === type && other.id !== id}
          onChoose={other =>
            navigate('MergeLedgers', { partyId: id, otherPartyId: other.id })
          }
          onClose={close}
        />
      )}
      {open === 'delete' && (
        <DeletePartyDialog
          party={party}
          onArchive={toggleArchived}
          onClose={close}
        />
      )}
    </>
  );
}
