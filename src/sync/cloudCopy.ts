import { type Book, getStored } from '../database';
import { bookLink, type MergeStep } from '../database/syncValues';
import { BUSINESS_ID } from '../domain/records';
import type { Cloud } from './cloud';
import { BUSINESS, linkToMerge, unlink } from './link';
import { pull } from './pull';
import { type OnProgress, startRun } from './run';

/** The account's book, fetched beside the phone's own, to compare with it or to take its place. */
export class CloudCopy {
  private whole = false;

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
    await this.phoneBook.switchTo(this.book);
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

  discard(): Promise<void> {
    return this.phoneBook.discardReplacement();
  }
}
