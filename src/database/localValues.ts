import type { Transaction } from './transaction';

/** A small JSON value that never leaves the phone. Setting `undefined` clears it. */
export interface LocalValue<Value> {
  get(tx: Transaction): Promise<Value | undefined>;
  set(tx: Transaction, value: Value | undefined): void;
}

function valueAt<Value>(keyOf: (tx: Transaction) => string): LocalValue<Value> {
  return {
    get: tx => tx.get(keyOf(tx)),
    set: (tx, value) => tx.set(keyOf(tx), value),
  };
}

/** Belongs to this book, and goes when the book is replaced: a draft, a sync cursor. */
export function bookValue<Value>(name: string): LocalValue<Value> {
  return valueAt(tx => tx.keys.local(name));
}
