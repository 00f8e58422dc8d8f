import { addToSum } from '../../domain/cash/cashflow';
import type { Collection } from '../../domain/records';
import type { Transaction } from '../transaction';
import type { Index } from './types';

type Sums = Partial<Record<Collection, number>>;

/** The sum of the cloud revisions that this phone holds. Revisions only rise, so it equals the cloud's sum just when nothing is missing. */
export async function getRevisionSum(
  tx: Transaction,
  collection: Collection,
): Promise<number> {
  return (await tx.get<Sums>(tx.keys.derived('revisions')))?.[collection] ?? 0;
}

export const revisionSums: Index<
  Collection,
  { collection: Collection; rev: number }
> = {
  toRow: ({ marks }, _isLive, collection) =>
    marks?.rev ? { collection, rev: marks.rev } : undefined,
  async update(tx, removed, added) {
    const sums = await tx.edit<Sums>(tx.keys.derived('revisions'), {});
    for (const { collection, rev } of removed) addToSum(sums, collection, -rev);
    for (const { collection, rev } of added) addToSum(sums, collection, rev);
  },
};
