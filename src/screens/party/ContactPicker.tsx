import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { Contact } from '../../services/contacts';

interface Props {
  onPick(contact: Contact): void;
}

export function ContactPicker({ onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const { contacts, links } = useServices();
  const action = useAction(t('party.contactsFailed'));
  const [denied, setDenied] = useState(false);

  const pick = async (): Promise<void> => {
    const result = await contacts.pick();
    setDenied(result.status === 'denied');
    if (result.status === 'picked') onPick(result.contact);
  };

  return (
    <>
      <Button
        look="outline"
        icon="contacts-outline"
        label={t('party.fromContacts')}
        onPress={() => action.run(pick)}
      />
      <Notice
        kind="warning"
        message={denied && t('party.contactsDenied')}
        action={{
          label: t('common.openSettings'),
          onPress: () => action.run(links.openAppSettings),
        }}
      />
      <Notice kind="error" message={action.error} />
    </>
  );
}
