import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

export interface Random {
  /** A whole number, both ends included. */
  between(least: number, most: number): number;
  chance(odds: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;

/** The same seed gives the same sequence, on every engine. */
export function seededRandom(seed: number | string): Random {
  let state =
    1 +
    (new DataView(sha256(utf8ToBytes(String(seed))).buffer).getUint32(0) %
      (MODULUS - 1));
  const next = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  const between = (least: number, most: number): number =>
    least + Math.floor(next() * (most - least + 1));
  return {
    between,
    chance: odds => next() < odds,
    pick: <Item>(items: readonly Item[]) =>
      items[between(0, items.length - 1)] as Item,
  };
}
