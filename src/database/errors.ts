/** The stored book cannot be used as it is. It is left untouched. */
export class StoreError extends Error {
  readonly why: 'unreadable' | 'newer';

  constructor(why: StoreError['why'], detail: string) {
    super(`The stored book is ${why}: ${detail}`);
    this.name = 'StoreError';
    this.why = why;
  }
}

/** A derived key is missing or unreadable. The book mends that by rebuilding from its records. */
export class DamagedIndex extends Error {}
