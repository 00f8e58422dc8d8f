import { setImmediate } from 'node:timers/promises';
import { ReadWriteQueue } from '../../src/utils/readWriteQueue';

let queue;
let events;

beforeEach(() => {
  queue = new ReadWriteQueue();
  events = [];
});

function createJob(name) {
  return async () => {
    events.push(`start ${name}`);
    await setImmediate();
    events.push(`end ${name}`);
  };
}

test('consecutive shared jobs overlap', async () => {
  await Promise.all([
    queue.runShared(createJob('a')),
    queue.runShared(createJob('b')),
  ]);

  expect(events).toEqual(['start a', 'start b', 'end a', 'end b']);
});

test('an exclusive job runs alone, between the shared jobs around it', async () => {
  await Promise.all([
    queue.runShared(createJob('a')),
    queue.runExclusive(createJob('b')),
    queue.runShared(createJob('c')),
  ]);

  expect(events).toEqual([
    'start a',
    'end a',
    'start b',
    'end b',
    'start c',
    'end c',
  ]);
});

test('a shared job settles only once those beside it have ended', async () => {
  const quickJob = queue.runShared(async () => undefined);
  queue.runShared(createJob('slow'));

  await quickJob;

  expect(events).toContain('end slow');
});

test('a shared job that rejects fails no other', async () => {
  const outcomes = await Promise.allSettled([
    queue.runShared(() => Promise.reject(new Error('failed'))),
    queue.runShared(createJob('a')),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
