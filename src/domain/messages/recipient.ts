import parsePhone, { type CountryCode } from 'libphonenumber-js/min';
import { isValidPhoneNumber as isMobileNumber } from 'libphonenumber-js/mobile';
import { splitPhones } from './splitPhones';

export interface Recipient {
  /** The number as it was saved. */
  text: string;
  /** Its E.164 form. Undefined if it is not a valid number, as when a digit is missing. */
  international?: string;
}

/** Returns the number in `phone` that messages go to: the first mobile, or else the first valid one, or else the first. */
export function getRecipient(
  phone: string | undefined,
  country: CountryCode | undefined,
): Recipient | undefined {
  const numbers = splitPhones(phone).map((text): Recipient => {
    const parsed = parsePhone(text, country);
    return {
      text,
      international: parsed?.isValid() ? parsed.number : undefined,
    };
  });
  return (
    numbers.find(({ text }) => isMobileNumber(text, country)) ??
    numbers.find(({ international }) => international) ??
    numbers[0]
  );
}
