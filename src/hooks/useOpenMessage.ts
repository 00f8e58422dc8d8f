import { smsLink } from '../domain/messages/reminders';
import { homeCountry, whatsAppLink } from '../domain/messages/whatsApp';
import { useBusiness } from './useBook';
import { useServices } from './useServices';

export type MessageChannel = 'whatsApp' | 'sms' | 'shareSheet';

type OpenMessage = (
  channel: MessageChannel,
  phone: string | undefined,
  message: string,
) => Promise<void>;

/** Returns a function that hands a message to another app, or to the share sheet if the phone lacks that app. */
export function useOpenMessage(): OpenMessage {
  const { links, sharing, locale } = useServices();
  const business = useBusiness();
  return async (channel, phone, message) => {
    if (channel === 'shareSheet') return sharing.shareText(message);
    const country = homeCountry(business, locale);
    const link =
      channel === 'sms'
        ? smsLink(phone, message, country)
        : whatsAppLink(phone, country, message);
    if (!(await links.open(link))) await sharing.shareText(message);
  };
}
