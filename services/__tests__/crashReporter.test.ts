import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from '../crashReporter';

// Sentry starts intervals, from its import on, that would keep the test process alive.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const fetchMock = jest.spyOn(globalThis, 'fetch');

function createReporter() {
  return createSentryCrashReporter({ dsn: 'https://key@sentry.invalid/1', appVersion: '1.2.3' });
}

/** The last line of a Sentry envelope is its event. */
async function getSentEvent() {
  await Sentry.flush();
  const [, request] = fetchMock.mock.calls.findLast(([url]) => String(url).includes('sentry.invalid'));
  return JSON.parse(request.body.split('\n').at(-1));
}

beforeEach(() => fetchMock.mockReset().mockResolvedValue(new Response('{}')));
afterEach(() => Sentry.close());
afterAll(() => jest.useRealTimers());

it('sends the error with the app version and the user id', async () => {
  const reporter = createReporter();
  reporter.setUserId('user-1');

  reporter.reportError(new Error('render failed'));

  expect(await getSentEvent()).toMatchObject({
    release: '1.2.3',
    user: { id: 'user-1' },
    exception: { values: [{ value: 'render failed' }] },
  });
});

it('sends no breadcrumbs, contexts or extra data', async () => {
  const reporter = createReporter();
  Sentry.addBreadcrumb({ message: 'private' });
  Sentry.setContext('device', { name: 'private' });
  Sentry.setExtra('draft', 'private');

  reporter.reportError(new Error('send failed'));

  expect(JSON.stringify(await getSentEvent())).not.toContain('private');
});

it('sends no user id after a sign-out', async () => {
  const reporter = createReporter();
  reporter.setUserId('user-1');
  reporter.setUserId(null);

  reporter.reportError(new Error('load failed'));

  expect((await getSentEvent()).user?.id).toBeUndefined();
});
