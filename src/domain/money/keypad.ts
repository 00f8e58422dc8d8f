export const ERASE = 'erase';
export const CLEAR = 'clear';

/** A range of indexes in a field's text. With `start` equal to `end`, it is the caret. */
export interface Selection {
  start: number;
  end: number;
}

export interface KeypadEdit {
  text: string;
  caretIndex: number;
}

const TRAILING_OPERATOR = /\s*[+×−÷]\s*$/;

function joinAtCaret(before: string, after: string): KeypadEdit {
  return { text: before + after, caretIndex: before.length };
}

/** Removes the character before the caret. An operator goes with the spaces around it. */
function eraseBackward(before: string, after: string): KeypadEdit {
  return TRAILING_OPERATOR.test(before)
    ? joinAtCaret(before.replace(TRAILING_OPERATOR, ''), after.trimStart())
    : joinAtCaret(before.trimEnd().slice(0, -1), after);
}

/** Returns the edit that `key` makes to `text` at `selection`, or undefined if the key does not apply there. */
export function applyKey(
  text: string,
  { start, end }: Selection,
  key: string,
): KeypadEdit | undefined {
  const before = text.slice(0, start);
  const after = text.slice(end);
  if (key === CLEAR) return joinAtCaret('', '');
  if (key === ERASE)
    return start < end
      ? joinAtCaret(before, after)
      : eraseBackward(before, after);
  if (/\d/.test(key)) return joinAtCaret(before + key, after);

  if (key === '.' || key === ',') {
    const digitsBefore = /[\d.,]*$/.exec(before)?.[0] ?? '';
    const digitsAfter = /^[\d.,]*/.exec(after)?.[0] ?? '';
    if ((digitsBefore + digitsAfter).includes(key)) return undefined;
    return joinAtCaret(before + (digitsBefore ? key : `0${key}`), after);
  }

  // An operator needs an operand, so it follows the selection instead of replacing it.
  const operand = text.slice(0, end);
  if (key === '%')
    return /\d$/.test(operand) ? joinAtCaret(operand + key, after) : undefined;
  if (operand === '') return undefined;
  return joinAtCaret(
    `${operand.replace(TRAILING_OPERATOR, '')} ${key} `,
    after.trimStart(),
  );
}
