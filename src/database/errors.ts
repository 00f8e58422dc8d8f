/** The stored book cannot be used as it is. It is left untouched. */
export class StoreError extends Error {
  readonly why: 'unreadable' | 'newer';

  constructor(why: StoreError['why'], detail: string) {
    super(`The stored book is ${why}: ${detail}`);
    this.name = 'StoreError';
    this.why = why;
  }
}

/** A stored value is missing, unparsable or inconsistent with another. The Book repairs it and runs the work again. */
export class DamageError extends Error {
  readonly key: string;

  constructor(key: string) {
    super(`The stored value at "${key}" is missing or damaged`);
    this.name = 'DamageError';
    this.key = key;
  }
}

/** Resolves to undefined if `read` meets damage. */
export function ignoreDamage<Result>(
  read: Promise<Result>,
): Promise<Result | undefined> {
  return read.catch(error => {
    if (error instanceof DamageError) return undefined;
    throw error;
  });
}
