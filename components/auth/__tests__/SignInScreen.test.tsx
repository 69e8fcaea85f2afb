import { screen, waitFor } from '@testing-library/react-native';

import type { GoogleSignInResult } from '@/services/types';
import { createUser } from '@/testing/fixtures';
import { pressButton, pressButtonRepeatedly } from '@/testing/queries';
import { createTestRuntime, renderWithRuntime, stubApi } from '@/testing/runtime';

import { SignInScreen } from '../SignInScreen';

const GOOGLE_BUTTON = 'Sign in with Google';
const SUCCESS = { type: 'success', idToken: 'id-token' } as const;

function renderScreen(result: GoogleSignInResult) {
  const runtime = createTestRuntime({ services: { googleSignIn: { signIn: async () => result } } });
  renderWithRuntime(<SignInScreen />, runtime);
  return runtime;
}

it.each([
  ['the user cancels', { type: 'cancelled' }, 'Sign-in was cancelled.'],
  ['Google refuses', { type: 'refused' }, /Google didn’t allow the sign-in/],
  ['the server is unreachable', SUCCESS, /Can’t reach Aiteru/],
] as const)('leaves the user a guest with a message when %s', async (_description, result, expectedMessage) => {
  const runtime = renderScreen(result);

  await pressButton(GOOGLE_BUTTON);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(runtime.sessionStore.getState().user).toBeNull();
});

it('resumes the action that the guest had started', async () => {
  const runtime = renderScreen(SUCCESS);
  const pendingAction = jest.fn();
  runtime.sessionStore.setState({ pendingAction });
  stubApi(runtime, 'signInWithGoogle', { token: 'token', user: createUser(), isNew: false });

  await pressButton(GOOGLE_BUTTON);

  await waitFor(() => expect(pendingAction).toHaveBeenCalledTimes(1));
});

it('signs in once on a double tap', async () => {
  const runtime = renderScreen(SUCCESS);

  await pressButtonRepeatedly(GOOGLE_BUTTON, 2);

  await screen.findByText(/Can’t reach Aiteru/);
  expect(runtime.api.signInWithGoogle).toHaveBeenCalledTimes(1);
});
