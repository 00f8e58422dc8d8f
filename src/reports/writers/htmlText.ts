export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
}

/** What a user typed, shown as typed, and kept from reordering its neighbours if it runs right to left. */
export function typedHtml(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

export function htmlDocument(title: string, css: string, body: string): string {
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>
* { box-sizing: border-box; margin: 0; }
body { font-family: Roboto, -apple-system, sans-serif; overflow-wrap: break-word;
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
${css}</style></head><body>${body}</body></html>`;
}
