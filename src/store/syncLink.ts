import { create } from 'zustand';
import {
  getBusiness,
  getOverview,
  getRecord,
  type Overview,
  requireRecord,
  type Transaction,
} from '../database';
import { chosenCurrency } from '../database/syncValues';
import { type Business, BUSINESS_ID } from '../domain/records';
import { CloudCopy } from '../sync/cloudCopy';
import { unlink } from '../sync/link';
import {
  type Choices,
  type Doubles,
  findDoubles,
  type Pair,
  stepsFor,
} from '../sync/merge';
import { fileNameOf } from '../sync/photoFiles';
import { fetchPhotosBeforeUnlink } from '../sync/photoTransfers';
import { reportFailure, type SyncRunner } from './sync';
import { showProgress, type SyncFailure, useSyncStatus } from './syncStatus';

export interface BookSummary extends Overview {
  business: Business;
}

export interface Comparison extends Pair<BookSummary> {
  doubles: Doubles;
}

export const useCloudBook = create<{
  comparison?: Comparison;
  failure?: SyncFailure;
}>(() => ({}));

const summaryOf = async (tx: Transaction): Promise<BookSummary> => ({
  business: await requireRecord(tx, 'business', BUSINESS_ID),
  ...(await getOverview(tx)),
});

/** Carries out the user's answer to the question on the LinkBook screen. */
export class BookLinker {
  private copy?: CloudCopy;
  private abortController = new AbortController();

  constructor(private readonly sync: SyncRunner) {}

  /** Downloads the account's book. A phone with no book takes it; any other gets a comparison. Never rejects. */
  fetchCloudBook(): Promise<void> {
    const connection = this.sync.requireConnection();
    const { book, firebase, release, user } = connection;
    const { signal } = this.abortController;
    useCloudBook.setState({}, true);
    return this.sync.runExclusive(async () => {
      try {
        if (signal.aborted) return;
        const cloud = this.sync.openCloud(firebase, user, signal);
        this.copy ??= await CloudCopy.open(book, cloud);
        const { copy } = this;
        await copy.download({
          appVersion: release.version,
          onProgress: showProgress,
        });
        const hasBook = await book.read(getBusiness);
        if (signal.aborted) return;
        if (!hasBook) {
          await this.takeCopy().replace();
          return this.resumeSync();
        }
        const comparison = {
          phone: await book.read(summaryOf),
          cloud: await copy.book.read(summaryOf),
          doubles: await findDoubles({ phone: book, cloud: copy.book }),
        };
        if (!signal.aborted) useCloudBook.setState({ comparison });
      } catch (error) {
        if (!signal.aborted)
          useCloudBook.setState({ failure: reportFailure(connection, error) });
      } finally {
        useSyncStatus.setState({ progress: undefined });
      }
    });
  }

  /** Stops the download and drops what it fetched. The phone's book is as it was. */
  dropCloudBook(): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    useCloudBook.setState({}, true);
    return this.sync.runExclusive(async () => {
      if (this.copy) await this.takeCopy().discard();
    });
  }

  /** Call before the book leaves its account. Returns how many photos would be lost. */
  fetchPhotos(): Promise<number> {
    return fetchPhotosBeforeUnlink(this.sync.requireConnection());
  }

  /** The next sync gives every amount in another currency the same number in `currency`. */
  async chooseCurrency(currency: string): Promise<void> {
    const { book } = this.sync.requireConnection();
    await this.sync.runExclusive(() =>
      book.write(tx => chosenCurrency.set(tx, currency)),
    );
    this.resumeSync();
  }

  mergeBooks(doubles: Doubles, choices: Choices): Promise<void> {
    return this.applyCopy(copy => copy.merge(stepsFor(doubles, choices)));
  }

  async replaceBook(): Promise<void> {
    const { book, files, crashes } = this.sync.requireConnection();
    const oldPhotoIds = (await book.recordIds()).attachments;
    await this.applyCopy(copy => copy.replace());
    for (const id of oldPhotoIds)
      if (!(await book.read(tx => getRecord(tx, 'attachments', id))))
        await files.removePhoto(fileNameOf(id)).catch(crashes.report);
  }

  /** Gives the book to the signed-in account, which has none. */
  async uploadBook(): Promise<void> {
    await this.sync.runExclusive(() =>
      unlink(this.sync.requireConnection().book),
    );
    this.resumeSync();
  }

  private async applyCopy(
    apply: (copy: CloudCopy) => Promise<void>,
  ): Promise<void> {
    try {
      await this.sync.runExclusive(() => apply(this.takeCopy()));
      this.resumeSync();
    } catch (error) {
      // The copy is consumed, so a retry begins by fetching again.
      useCloudBook.setState({ failure: 'failed' }, true);
      throw error;
    }
  }

  private takeCopy(): CloudCopy {
    const { copy } = this;
    if (!copy) throw new Error("The cloud's book has not been fetched");
    this.copy = undefined;
    return copy;
  }

  private resumeSync(): void {
    useSyncStatus.setState({ question: undefined });
    void this.sync.trySync();
  }
}
