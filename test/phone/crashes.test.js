import { createCrashReports } from '../../src/services/phone/crashes';

const SECRETS = /Ramesh|98765 43210|owes|रमेश/;
const fetch = jest.spyOn(global, 'fetch');

/** The event that goes out when `error` is reported. */
function sentFor(error, reply = async () => new Response('{}')) {
  return new Promise(resolve => {
    fetch.mockImplementation((_url, { body }) => {
      resolve(String(body));
      return reply();
    });
    crashes.report(error);
  });
}

let crashes;
beforeAll(() => {
  fetch.mockRejectedValue(new Error('No request was expected'));
  crashes = createCrashReports('https://key@sentry.invalid/1', 'Gallabahi@1');
});
afterAll(() => require('@sentry/react-native').close());

test('a report says what kind of error it was and where, and nothing of the book', async () => {
  const error = new TypeError(
    'Ramesh owes 4321.50\n    at Ramesh Stores (98765 43210)',
  );
  const sent = await sentFor(
    Object.assign(error, {
      code: 'permission-denied',
      cause: new Error('रमेश'),
      party: 'Ramesh',
    }),
  );
  expect(sent).not.toMatch(SECRETS);
  const { exception, release } = JSON.parse(sent.split('\n').at(-1));
  expect(release).toBe('Gallabahi@1');
  expect(exception.values[0]).toMatchObject({
    type: 'TypeError',
    value: 'permission-denied',
  });
  expect(exception.values[0].stacktrace.frames).not.toHaveLength(0);
});

test.each([
  'Ramesh owes 4321.50',
  { name: 'Ramesh', code: '98765 43210', message: 'रमेश' },
])('nothing of a thrown %j is sent', async thrown => {
  expect(await sentFor(thrown)).not.toMatch(SECRETS);
});

test('when Sentry is unreachable, a report is dropped without a word', async () => {
  const said = ['warn', 'error'].map(level => jest.spyOn(console, level));
  await sentFor(new RangeError(), () => Promise.reject(new Error('offline')));
  expect(await sentFor(new SyntaxError())).not.toContain('RangeError');
  said.forEach(spy => expect(spy).not.toHaveBeenCalled());
});
