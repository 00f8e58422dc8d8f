import { sumOf } from '../money/amounts';

interface Amount {
  amountMinor: number;
}

export interface Share extends Amount {
  percent: number;
}

export function totalOf(items: readonly Amount[]): number {
  return sumOf(items, item => item.amountMinor);
}

/** Whole percentages that add up to 100: each is rounded down, and the largest remainders take the points left over. */
export function withPercents<Item extends Amount>(
  items: readonly Item[],
): (Item & Share)[] {
  const total = BigInt(totalOf(items));
  const parts = items.map(item => {
    const hundredfold = BigInt(item.amountMinor) * BigInt(100);
    return {
      share: { ...item, percent: Number(hundredfold / total) },
      remainder: Number(hundredfold % total),
    };
  });
  const shares = parts.map(({ share }) => share);
  const pointsLeft = 100 - sumOf(shares, ({ percent }) => percent);
  parts.sort((a, b) => b.remainder - a.remainder);
  for (const { share } of parts.slice(0, pointsLeft)) share.percent++;
  return shares;
}

/** Fits shares, largest first, into a chart's slices. If there are too many, the last slice is all the rest. */
export function groupTail<Item extends Share>(
  shares: readonly Item[],
  slices: number,
): { head: readonly Item[]; tail?: Share & { count: number } } {
  if (shares.length <= slices) return { head: shares };
  const rest = shares.slice(slices - 1);
  return {
    head: shares.slice(0, slices - 1),
    tail: {
      count: rest.length,
      amountMinor: totalOf(rest),
      percent: sumOf(rest, ({ percent }) => percent),
    },
  };
}
