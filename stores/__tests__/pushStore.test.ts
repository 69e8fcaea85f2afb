import { NetworkError } from '@/api/errors';
import { createFakePushGateway } from '@/testing/fakePushGateway';
import { createUser } from '@/testing/fixtures';
import { createTestRuntime, stubApi, stubApiError } from '@/testing/runtime';

function createPushRuntime(permission, user = createUser()) {
  const pushGateway = createFakePushGateway(permission);
  const runtime = createTestRuntime({ user, services: { pushGateway } });
  return {
    runtime,
    pushGateway,
    push: runtime.pushStore.getState(),
    registerPushToken: stubApi(runtime, 'registerPushToken', undefined),
    deletePushToken: stubApi(runtime, 'deletePushToken', undefined),
  };
}

it('registers the token once for a session', async () => {
  const { push, registerPushToken } = createPushRuntime('granted');

  await Promise.all([push.syncPushToken(), push.syncPushToken()]);

  expect(registerPushToken.mock.calls).toEqual([[{ body: { token: 'push-token' } }]]);
});

it('registers the token again for a new session', async () => {
  const { runtime, push, registerPushToken } = createPushRuntime('granted');
  await push.syncPushToken();

  runtime.sessionStore.setState({ token: 'next-session-token' });
  await push.syncPushToken();

  expect(registerPushToken).toHaveBeenCalledTimes(2);
});

it('registers a token that the platform has replaced', async () => {
  const { push, pushGateway, registerPushToken } = createPushRuntime('granted');
  await push.syncPushToken();

  pushGateway.register.mockResolvedValue('next-push-token');
  await push.syncPushToken();

  expect(registerPushToken).toHaveBeenLastCalledWith({ body: { token: 'next-push-token' } });
});

it('registers nothing for a guest', async () => {
  const { push, pushGateway } = createPushRuntime('granted', null);

  await push.syncPushToken();

  expect(pushGateway.register).not.toHaveBeenCalled();
});

it.each(['denied', 'undetermined'])('removes the token when the permission has become %s', async (permission) => {
  const { push, pushGateway, deletePushToken } = createPushRuntime('granted');
  await push.syncPushToken();

  pushGateway.getPermission.mockResolvedValue(permission);
  await push.syncPushToken();

  expect(deletePushToken).toHaveBeenCalledTimes(1);
});

it('never prompts during a sync', async () => {
  const { push, pushGateway } = createPushRuntime('undetermined');

  await push.syncPushToken();

  expect(pushGateway.requestPermission).not.toHaveBeenCalled();
});

it('does not prompt again after a denial', async () => {
  const { push, pushGateway } = createPushRuntime('denied');

  await push.requestPermission();

  expect(pushGateway.requestPermission).not.toHaveBeenCalled();
});

it('repeats a failed registration at the next sync', async () => {
  const { runtime, push } = createPushRuntime('granted');
  stubApiError(runtime, 'registerPushToken', new NetworkError('timeout'));
  await expect(push.syncPushToken()).rejects.toThrow('timeout');

  const registerPushToken = stubApi(runtime, 'registerPushToken', undefined);
  await push.syncPushToken();

  expect(registerPushToken).toHaveBeenCalledTimes(1);
});
