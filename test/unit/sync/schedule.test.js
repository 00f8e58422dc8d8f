import { scheduleSyncs } from '../../../src/sync/schedule';

function toggle(getter) {
  const listeners = new Set();
  let on = true;
  return {
    [getter]: () => on,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(value) {
      on = value;
      for (const listener of listeners) listener(value);
    },
  };
}

let network, appState, schedule, ending, startsMs;

/** When syncs start during the next stretch of time. */
function startsWithin(ms) {
  jest.setSystemTime(0);
  startsMs = [];
  jest.advanceTimersByTime(ms);
  return startsMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  [network, appState] = [toggle('isOnline'), toggle('isForeground')];
  ending = 'well';
  schedule = scheduleSyncs({ network, appState }, () => {
    startsMs.push(Date.now());
    schedule.ended(ending);
  });
  expect(startsWithin(700)).toEqual([700]);
});
afterEach(() => jest.useRealTimers());

test('it polls only while the app is in front, and syncs on return', () => {
  expect(startsWithin(100_000)).toEqual([45_000, 90_000]);
  appState.set(false);
  expect(startsWithin(600_000)).toEqual([]);
  appState.set(true);
  expect(startsWithin(45_000)).toEqual([0, 45_000]);
});

test('changes in quick succession share one sync', () => {
  schedule.changed();
  startsWithin(500);
  schedule.changed();
  expect(startsWithin(5000)).toEqual([200]);
});

test('a waiting change leaves before the app goes to sleep', () => {
  schedule.changed();
  startsMs = [];
  appState.set(false);
  expect(startsMs).toHaveLength(1);
});

test('failures back off to five minutes, and reconnecting starts afresh', () => {
  ending = 'badly';
  schedule.ended(ending);
  schedule.changed();
  expect(startsWithin(30_000)).toEqual([2000, 6000, 14_000, 30_000]);
  const [earlier, later] = startsWithin(3_600_000).slice(-2);
  expect(later - earlier).toBe(300_000);
  network.set(false);
  expect(startsWithin(3_600_000)).toEqual([]);
  network.set(true);
  expect(startsWithin(2000)).toEqual([0, 2000]);
});

test('once stopped it starts nothing', () => {
  schedule.stop();
  network.set(true);
  expect(startsWithin(600_000)).toEqual([]);
});
