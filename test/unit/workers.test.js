import { useCloudStore } from '../../src/store/cloud/state';
import { startAccountWorkers } from '../../src/store/workers';
import { CoalescingQueue } from '../../src/utils/coalescingQueue';

describe('startAccountWorkers', () => {
  let events, stopWorkers;
  const setUser = user => useCloudStore.setState({ account: { user } });

  function startLoggingWorker({ user }) {
    events.push(`start ${user.uid}`);
    return () => events.push(`stop ${user.uid}`);
  }

  beforeEach(() => {
    events = [];
    setUser({ uid: 'a' });
    stopWorkers = startAccountWorkers([startLoggingWorker], {});
  });
  afterEach(() => stopWorkers());

  test('restarts a worker when the account changes', () => {
    setUser({ uid: 'b' });
    expect(events).toEqual(['start a', 'stop a', 'start b']);
  });

  test('stops a worker on sign-out', () => {
    setUser(undefined);
    expect(events).toEqual(['start a', 'stop a']);
  });

  test('leaves a worker running when only the plan changes', () => {
    useCloudStore.setState({ tier: 'yearly' });
    expect(events).toEqual(['start a']);
  });

  test('starts nothing after it is stopped', () => {
    stopWorkers();
    setUser({ uid: 'b' });
    expect(events).toEqual(['start a', 'stop a']);
  });
});

describe('CoalescingQueue.runCoalesced', () => {
  test('joins a run that has not started', async () => {
    const queue = new CoalescingQueue();
    const job = jest.fn(async () => {});
    await Promise.all([queue.runCoalesced(job), queue.runCoalesced(job)]);
    expect(job).toHaveBeenCalledTimes(1);
  });

  test('enqueues another run once the first has started', async () => {
    const queue = new CoalescingQueue();
    let secondRun;
    await queue.runCoalesced(async () => {
      secondRun = queue.runCoalesced(async () => 'second');
      return 'first';
    });
    expect(await secondRun).toBe('second');
  });
});
