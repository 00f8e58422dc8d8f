import { escapeHtml } from '../htmlText';

export const DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;

/** A character that XML cannot hold is written `_xHHHH_`, and so is the underscore of text that looks like such an escape. */
export function escapeText(text: string): string {
  return escapeHtml(text).replace(
    /[^\t\n -\ufffd]|_(?=x[\da-fA-F]{4}_)/g,
    character =>
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}
