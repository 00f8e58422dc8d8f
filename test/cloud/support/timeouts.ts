/** A call that never settles. The timeout that its caller then starts fires at once. */
export function hangUntilTimeout(): Promise<never> {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  Promise.resolve().then(() => {
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });
  return new Promise(() => {});
}
