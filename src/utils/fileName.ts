/** A title, a name this long and two dates stay under the 255 bytes that phones allow. */
const MAX_PART = 40;

/** `Statement_Ramesh-Tea-Stall_2027-03-01_2027-03-31.csv`. Letters of any script stay; signs that a path or a link reads do not. */
export function fileName(
  parts: readonly (string | undefined)[],
  extension: string,
): string {
  const safeParts = parts.map((part = '') =>
    [...part]
      .slice(0, MAX_PART)
      .join('')
      .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)
      ?.join('-'),
  );
  return `${safeParts.filter(Boolean).join('_')}.${extension}`;
}
