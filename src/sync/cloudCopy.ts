import type { Book } from '../database';
import { bookLink, type MergeStep } from '../database/syncValues';
import type { Cloud, Revision } from './cloud';
import { BUSINESS, linkToMerge, unlink } from './link';
import { pullInPages } from './pull';
import { parseRevision } from './receive';
import { type RunOptions, startRun } from './run';

/** The account's book, fetched beside the phone's own, to compare with it or to take its place. */
export class CloudCopy {
  /** The cloud's Business record. It is set once a download is complete. */
  private business?: Revision<'business'>;

  private constructor(
    readonly book: Book,
    private readonly phoneBook: Book,
    private readonly cloud: Cloud,
  ) {}

  /** A book can have one copy open at a time. It ends with `replace`, `merge` or `discard`. */
  static async open(phoneBook: Book, cloud: Cloud): Promise<CloudCopy> {
    return new CloudCopy(await phoneBook.createReplacement(), phoneBook, cloud);
  }

  /** After a failure, another call goes on from where it stopped. */
  async download(options?: RunOptions): Promise<void> {
    const { book, cloud } = this;
    await book.write(tx => bookLink.set(tx, cloud.account));
    const run = await startRun(book, cloud, await cloud.getHead(), options);
    const business = await cloud.get(BUSINESS);
    if (!business) throw new Error('The account has no book');
    await pullInPages(run, business);
    this.business = parseRevision('business', business);
  }

  /** Makes it the phone's book, in one step. */
  async replace(): Promise<void> {
    if (!this.business) throw new Error('The copy is not whole');
    await this.phoneBook.switchTo(this.book);
  }

  /** Links the phone's book to the account. The next sync joins the two, and takes the steps before it uploads anything. */
  async merge(steps: MergeStep[]): Promise<void> {
    const { business } = this;
    if (!business) throw new Error('The copy is not whole');
    await this.discard();
    await unlink(this.phoneBook);
    await this.phoneBook.write(tx =>
      linkToMerge(tx, this.cloud.account, business, steps),
    );
  }

  discard(): Promise<void> {
    return this.phoneBook.discardReplacement();
  }
}
