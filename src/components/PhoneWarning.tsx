import type { ReactNode } from 'react';
import { getRecipient } from '../domain/messages/recipient';
import { homeCountry } from '../domain/messages/whatsApp';
import { useBusiness } from '../hooks/useBook';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';
import { plainFigures } from '../utils/text';
import { Notice } from './Notice';

interface Props {
  phone: string | undefined;
}

/** Warns if `phone` is filled in, but holds no number that a message can reach. */
export function PhoneWarning({ phone = '' }: Props): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const { locale } = useServices();
  if (phone === '') return null;
  const recipient = getRecipient(
    plainFigures(phone),
    homeCountry(business, locale),
  );
  if (!recipient || recipient.international) return null;
  return (
    <Notice
      kind="warning"
      message={t('party.phoneIncomplete', { phone: recipient.text })}
    />
  );
}
