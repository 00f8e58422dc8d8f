import { type Book, getStored } from '../database';
import { bookLink, type MergeStep } from '../database/syncValues';
import { BUSINESS_ID } from '../domain/records';
import type { Cloud } from './cloud';
import { BUSINESS, linkToMerge, unlink } from './link';
import { pull } from './pull';
import { type OnProgress, startRun } from './run';

const DISCARDED = new Error('The copy was not wanted');

const unlessDiscarded = (error: unknown): void => {
  if (error !== DISCARDED) throw error;
};

/** The account's book, fetched beside the phone's own, to compare with it or to take its place. */
export class CloudCopy {
  private whole = false;

  private constructor(
    readonly book: Book,
    private readonly phoneBook: Book,
    private readonly cloud: Cloud,
    private readonly close: (keep: boolean) => Promise<void>,
  ) {}

  /** A book can have one copy open at a time. It ends with `replace`, `merge` or `discard`. */
  static open(phoneBook: Book, cloud: Cloud): Promise<CloudCopy> {
    return new Promise((opened, failed) => {
      const replaced: Promise<void> = phoneBook.replace(
        book =>
          new Promise((switchToIt, giveUp) => {
            const close = (keep: boolean): Promise<void> => {
              if (keep) switchToIt();
              else giveUp(DISCARDED);
              return replaced;
            };
            opened(new CloudCopy(book, phoneBook, cloud, close));
          }),
      );
      replaced.catch(failed);
    });
  }

  /** After a failure, another call goes on from where it stopped. */
  async download(onProgress?: OnProgress): Promise<void> {
    const { book, cloud } = this;
    await book.write(tx => bookLink.set(tx, cloud.account));
    const run = await startRun(book, cloud, onProgress);
    const business = await cloud.get(BUSINESS);
    if (!business) throw new Error('The account has no book');
    await pull(run, business);
    this.whole = true;
  }

  /** Makes it the phone's book, in one step. */
  async replace(): Promise<void> {
    if (!this.whole) throw new Error('The copy is not whole');
    await this.close(true);
  }

  /** Links the phone's book to the account. The next sync joins the two, and takes the steps before it uploads anything. */
  async merge(steps: MergeStep[]): Promise<void> {
    const business = await this.book.read(tx =>
      getStored(tx, 'business', BUSINESS_ID),
    );
    if (!business?.marks) throw new Error('The copy is not whole');
    const { record, marks } = business;
    await this.discard();
    await unlink(this.phoneBook);
    await this.phoneBook.write(tx =>
      linkToMerge(
        tx,
        this.cloud.account,
        { collection: 'business', record, rev: marks.rev },
        steps,
      ),
    );
  }

  async discard(): Promise<void> {
    await this.close(false).catch(unlessDiscarded);
    // A replacement begins by clearing away the one before.
    await this.phoneBook
      .replace(() => Promise.reject(DISCARDED))
      .catch(unlessDiscarded);
  }
}
