/** Returns undefined if `text` is null, is `null` in JSON, or is not JSON. The caller vouches for `Value`. */
export function parseJson<Value>(
  text: string | null | undefined,
): Value | undefined {
  try {
    return JSON.parse(text ?? 'null') ?? undefined;
  } catch {
    return undefined;
  }
}
