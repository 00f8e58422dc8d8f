import { TimeoutError, withTimeout } from '../../../src/utils/timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('withTimeout rejects with a TimeoutError that names the operation', async () => {
  const result = withTimeout(new Promise(() => {}), 500, 'Upload');
  jest.advanceTimersByTime(500);
  await expect(result).rejects.toThrow(TimeoutError);
  await expect(result).rejects.toThrow('Upload timed out after 500 ms');
});

test('withTimeout passes on the result and clears its timer', async () => {
  await expect(withTimeout(Promise.resolve(7), 500, 'Upload')).resolves.toBe(7);
  expect(jest.getTimerCount()).toBe(0);
});

test("withTimeout passes on the operation's own error", async () => {
  const error = new Error('Disk full');
  await expect(withTimeout(Promise.reject(error), 500, 'Upload')).rejects.toBe(
    error,
  );
});
