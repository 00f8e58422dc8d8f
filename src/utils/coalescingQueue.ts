import pLimit from 'p-limit';

/** A serial queue with one recurring job, such as a refresh, of which at most one run waits at a time. */
export class CoalescingQueue<Result> {
  private readonly limit = pLimit(1);
  private waitingRun?: Promise<Result>;

  run<JobResult>(job: () => Promise<JobResult>): Promise<JobResult> {
    return this.limit(job);
  }

  /** Joins the run of `recurringJob` that has not started yet, or enqueues one. */
  runCoalesced(recurringJob: () => Promise<Result>): Promise<Result> {
    this.waitingRun ??= this.limit(() => {
      this.waitingRun = undefined;
      return recurringJob();
    });
    return this.waitingRun;
  }
}
