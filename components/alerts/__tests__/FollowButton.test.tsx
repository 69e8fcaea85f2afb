import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { NetworkError } from '@/api/errors';
import { createFollow, stubAlertSettings } from '@/testing/alertFixtures';
import { createFakePushGateway } from '@/testing/fakePushGateway';
import { createRestArea, createUser } from '@/testing/fixtures';
import { pressButton } from '@/testing/queries';
import { createTestRuntime, renderWithRuntime, stubApiError } from '@/testing/runtime';

import { FollowButton } from '../FollowButton';

function renderButton({ follows = [], user = createUser(), promptAnswer = 'granted' } = {}) {
  const pushGateway = createFakePushGateway('undetermined', promptAnswer);
  const runtime = createTestRuntime({ user, services: { pushGateway } });
  const saved = stubAlertSettings(runtime, follows);
  renderWithRuntime(<FollowButton restArea={createRestArea()} />, runtime);
  return { runtime, saved };
}

it('asks for the permission at the first follow and registers the token', async () => {
  const { runtime } = renderButton();

  await pressButton('Follow');

  await screen.findByText(/Following Daikoku\. Choose/);
  expect(runtime.api.registerPushToken).toHaveBeenCalledWith({ body: { token: 'push-token' } });
});

it('links to the system settings when the permission is denied', async () => {
  const { runtime } = renderButton({ promptAnswer: 'denied' });
  await pressButton('Follow');

  await pressButton('Open settings');

  expect(runtime.services.systemSettings.open).toHaveBeenCalled();
});

it('says that a third follow is paused', async () => {
  renderButton({ follows: [createFollow({ restAreaId: 'shibaura' }), createFollow({ restAreaId: 'hakozaki' })] });

  await pressButton('Follow');

  expect(await screen.findByText(/Following Daikoku, but paused/)).toBeOnTheScreen();
});

it('rolls back a follow that failed', async () => {
  const { runtime } = renderButton();
  stubApiError(runtime, 'followRestArea', new NetworkError('timeout'));

  await pressButton('Follow');

  await screen.findByText(/Can’t reach Aiteru/);
  expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
});

it('restores the toggles when an unfollow is undone', async () => {
  const { saved } = renderButton({ follows: [createFollow({ notifyOpen: false })] });
  await pressButton('Following');
  await waitFor(() => expect(saved.follows).toEqual([]));

  await pressButton('Undo');

  await waitFor(() => expect(saved.follows).toMatchObject([{ restAreaId: 'daikoku', notifyOpen: false }]));
});

it('follows after a guest has signed in', async () => {
  jest.spyOn(router, 'navigate').mockImplementation(() => {});
  const { runtime } = renderButton({ user: null });
  await pressButton('Follow');

  await act(async () => runtime.sessionStore.setState({ token: 'session-token', user: createUser() }));
  await act(async () => runtime.sessionStore.getState().pendingAction());

  expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
});
