import { truncateText } from '../../../utils/text';

/** In UTF-16 code units. */
const MAX_LENGTH = 31;
/** Excel reserves this name. */
const RESERVED_NAME = 'History';

/** A name cannot start or end with an apostrophe. */
function truncateName(text: string, maxLength: number): string {
  return truncateText(text, maxLength).replace(/^[\s']+|[\s']+$/g, '');
}

/** Returns `title` as a name that Excel accepts, and that differs from each of `usedNames` by more than case. */
export function createSheetName(
  title: string,
  usedNames: readonly string[],
): string {
  const taken = new Set(
    [RESERVED_NAME, ...usedNames].map(name => name.toLowerCase()),
  );
  const text = title.replace(/[[\]:*?/\\\s]+/g, ' ');
  let name = truncateName(text, MAX_LENGTH);
  for (let number = 2; !name || taken.has(name.toLowerCase()); number++) {
    const suffix = ` (${number})`;
    name = (truncateName(text, MAX_LENGTH - suffix.length) + suffix).trim();
  }
  return name;
}
