import { getStored, putStored } from '../../src/database';
import { useSyncStatus } from '../../src/store/syncStatus';
import { loseNext, newPhone } from './backup/phone';
import { newUser } from './support/emulators';
import { createErrorResponse } from './support/responses';

test.each([
  [500, 'INTERNAL', '/serverTime'],
  [500, 'INTERNAL', ':batchGet'],
  [429, 'RESOURCE_EXHAUSTED', ':commit'],
])(
  "HTTP %i %s from %s is shown as the cloud's fault, and reported",
  async (status, code, path) => {
    const phone = await newPhone(newUser);
    const realFetch = fetch;
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (url, init) =>
        String(url).includes(path)
          ? createErrorResponse(status, code)
          : realFetch(url, init),
      );
    await phone.sync.trySync();
    expect(useSyncStatus.getState().failure).toBe('cloudFault');
    expect(phone.crashes.report).toHaveBeenCalledTimes(1);
  },
);

test('a refused record is sent to the crash reporter', async () => {
  const phone = await newPhone(newUser);
  await phone.sell('invalid', 500);
  await phone.book.write(async tx => {
    const stored = await getStored(tx, 'entries', 'invalid');
    const record = { ...stored.record, note: 'x'.repeat(500) };
    await putStored(tx, 'entries', { ...stored, record });
  });
  await phone.sync.trySync();
  expect(phone.crashes.report.mock.calls).toEqual([
    [new Error('The cloud refused 1 records')],
  ]);
});

test('a lost connection during sync is shown and not reported', async () => {
  const phone = await newPhone(newUser);
  loseNext('request', 'serverTime');
  await phone.sync.trySync();
  expect(useSyncStatus.getState().failure).toBe('unreachable');
  expect(phone.crashes.report).not.toHaveBeenCalled();
});
