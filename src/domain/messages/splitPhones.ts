/** A part with fewer digits is an area code. */
const MIN_LOCAL_DIGITS = 6;
/** The same for a part that starts with a trunk or country prefix. */
const MIN_PREFIXED_DIGITS = 9;

function isWholeNumber(text: string): boolean {
  const hasPrefix = /^[\s(]*[+0]/.test(text);
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount >= (hasPrefix ? MIN_PREFIXED_DIGITS : MIN_LOCAL_DIGITS);
}

/**
 * Returns the numbers in a saved phone field. A slash or a comma separates two numbers, unless it follows an
 * area code, as in 030/1234567. A short last part, as in 2345678/79, is another ending, and is left out.
 */
export function splitPhones(phone: string | undefined): string[] {
  const numbers: string[] = [];
  let pending = '';
  for (const part of phone?.split(/[/,]/) ?? []) {
    pending += part;
    if (!isWholeNumber(pending)) continue;
    numbers.push(pending.trim());
    pending = '';
  }
  return numbers.length === 0 && pending.trim() ? [pending.trim()] : numbers;
}
