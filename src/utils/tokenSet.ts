/** Distinct tokens that contain no space, in one string with a space around each. It is quicker to parse and to search than an array. */
export type TokenSet = string;

export const EMPTY_TOKEN_SET: TokenSet = ' ';

export function hasToken(set: TokenSet, token: string): boolean {
  return set.includes(` ${token} `);
}

export function addTokens(set: TokenSet, tokens: readonly string[]): TokenSet {
  const distinctTokens = [...new Set(tokens)];
  const newTokens =
    set === EMPTY_TOKEN_SET
      ? distinctTokens
      : distinctTokens.filter(token => !hasToken(set, token));
  return newTokens.length > 0 ? `${set}${newTokens.join(' ')} ` : set;
}

export function listTokens(set: TokenSet): string[] {
  return set.split(' ').slice(1, -1);
}
