import parsePhone, {
  type CountryCode,
  isSupportedCountry,
} from 'libphonenumber-js/min';
import type { Business } from '../records';
import { getRecipient } from './recipient';

/**
 * The country of a number that was saved without a code: that of the shop's own phone, of its currency, or of the
 * phone's locale. The locale comes last because many phones in India are set to American or British English.
 */
export function homeCountry(
  { phone, currency }: Pick<Business, 'phone' | 'currency'>,
  locale: string,
): CountryCode | undefined {
  const guesses = [
    parsePhone(phone ?? '')?.country,
    currency.slice(0, 2),
    /-([A-Z]{2})\b/.exec(locale)?.[1],
  ];
  return guesses.find((code): code is CountryCode =>
    isSupportedCountry(code ?? ''),
  );
}

/** With no usable number, WhatsApp asks which chat to open. */
export function whatsAppLink(
  phone: string | undefined,
  country: CountryCode | undefined,
  message: string,
): string {
  const digits = getRecipient(phone, country)?.international?.slice(1) ?? '';
  return `https://wa.me/${digits}?text=${encodeURIComponent(message)}`;
}
