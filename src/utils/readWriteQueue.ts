import pLimit from 'p-limit';

interface Batch {
  started: Promise<void>;
  finished: Promise<void>;
  /** These never reject. */
  pendingJobs: Promise<unknown>[];
}

/** Runs jobs in order. An exclusive job runs alone, and shared jobs with no exclusive job between them run concurrently. */
export class ReadWriteQueue {
  private readonly enqueue = pLimit(1);
  private openBatch?: Batch;

  runExclusive<Result>(job: () => Promise<Result>): Promise<Result> {
    this.openBatch = undefined;
    return this.enqueue(job);
  }

  /** Concurrent jobs settle in the same tick, so that React renders their results in one commit. */
  runShared<Result>(job: () => Promise<Result>): Promise<Result> {
    const batch = (this.openBatch ??= this.createBatch());
    const result = batch.started.then(job);
    batch.pendingJobs.push(result.catch(() => undefined));
    return batch.finished.then(() => result);
  }

  private createBatch(): Batch {
    const batch: Batch = {
      pendingJobs: [],
      started: this.enqueue(() => undefined),
      finished: this.enqueue(async () => {
        while (batch.pendingJobs.length > 0)
          await Promise.all(batch.pendingJobs.splice(0));
        if (this.openBatch === batch) this.openBatch = undefined;
      }),
    };
    return batch;
  }
}
