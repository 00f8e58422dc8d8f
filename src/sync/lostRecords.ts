import { damageReport, markRequested } from '../database';
import { receiveDocument } from './receive';
import type { Run } from './run';

/** Asks the cloud, once each, for the records that were lost on this phone. */
export async function refetchLostRecords(run: Run): Promise<void> {
  const report = await run.book.read(damageReport.get);
  for (const { collection, id, wasRequested } of report?.lostRecords ?? []) {
    if (wasRequested) continue;
    const found = await run.cloud.get({ collection, id });
    const isReceived =
      found !== undefined && (await receiveDocument(run, collection, found));
    await run.book.write(tx =>
      markRequested(tx, { collection, id }, isReceived),
    );
  }
}
