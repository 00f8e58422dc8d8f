export const ERASE = 'erase';
export const ERASE_ALL = 'eraseAll';

const SIGN_AT_END = /\s*[+×−]\s*$/;

/** An amount field's text after a key of the calculator keypad. */
export function afterKey(text: string, key: string): string {
  if (key === ERASE_ALL) return '';
  if (key === ERASE)
    return SIGN_AT_END.test(text)
      ? text.replace(SIGN_AT_END, '')
      : text.slice(0, -1);
  // A sign needs a number before it, and takes the place of a sign just pressed.
  if (SIGN_AT_END.test(key))
    return text && `${text.replace(SIGN_AT_END, '')} ${key} `;
  if (/\d/.test(key)) return text + key;
  const figure = /[\d.,]*$/.exec(text)?.[0];
  if (figure?.includes(key)) return text;
  return figure ? text + key : `${text}0${key}`;
}
