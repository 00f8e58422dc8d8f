import { Timestamp } from 'firebase/firestore';
import { COLLECTIONS } from '../../../src/domain/records';
import { allowed, newOwner, RECORDS } from './support';

const minutesFromNow = minutes => Date.now() + minutes * 60_000;

describe.each(COLLECTIONS)('in %s', name => {
  function writer() {
    const { put } = newOwner();
    return change => allowed(put(name, { ...RECORDS[name], ...change }));
  }

  test('each write carries the next revision', async () => {
    const write = writer();
    const outcomes = [];
    for (const rev of [0, 2, '1', 1, 1, 3, 2])
      outcomes.push(await write({ rev }));
    expect(outcomes).toEqual([false, false, false, true, false, false, true]);
  });

  test('only the server stamps serverTime', async () => {
    const serverTime = Timestamp.fromMillis(minutesFromNow(-1));
    expect(await writer()({ serverTime })).toBe(false);
  });

  test('updatedAt neither goes back nor lies over five minutes ahead', async () => {
    const write = writer();
    const updatedAt = minutesFromNow(4);
    expect(await write({ updatedAt: minutesFromNow(7) })).toBe(false);
    expect(await write({ updatedAt })).toBe(true);
    expect(await write({ rev: 2, updatedAt: updatedAt - 1 })).toBe(false);
    expect(await write({ rev: 2, updatedAt })).toBe(true);
  });
});
