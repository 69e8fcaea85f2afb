import { act, screen, waitFor } from '@testing-library/react-native';

import { RequestError } from '@/api/errors';
import { createUser, getMinutesAgo } from '@/testing/fixtures';
import { createTestRuntime, renderWithRuntime, stubApi, stubApiError } from '@/testing/runtime';

import { usePremiumSync } from '../usePremiumSync';

const user = createUser();

function PremiumSync() {
  usePremiumSync();
  return null;
}

function renderOfflineWithClaim(type) {
  const runtime = createTestRuntime({ user, isOffline: true });
  runtime.purchaseStore.getState().addClaim({ userId: user.id, type, proof: 'proof-1' });
  renderWithRuntime(<PremiumSync />, runtime);
  return { runtime, goOnline: () => act(async () => runtime.connectionStore.setState({ status: 'online' })) };
}

afterEach(() => jest.useRealTimers());

it('sends a pending receipt when the connection returns', async () => {
  const { runtime, goOnline } = renderOfflineWithClaim('subscription');
  stubApi(runtime, 'createPurchase', createUser({ subscriptionActive: true }));

  await goOnline();

  expect(runtime.sessionStore.getState().user.subscriptionActive).toBe(true);
});

it('retries a receipt that failed while online, and announces premium', async () => {
  jest.useFakeTimers();
  const { runtime, goOnline } = renderOfflineWithClaim('subscription');
  await goOnline();
  stubApi(runtime, 'createPurchase', createUser({ subscriptionActive: true }));

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(runtime.purchaseStore.getState().pendingClaims).toEqual([]);
  expect(runtime.toastStore.getState().toast).toMatchObject({ type: 'success' });
});

it('tells the member when a retried receipt is refused', async () => {
  const { runtime, goOnline } = renderOfflineWithClaim('subscription');
  stubApiError(runtime, 'createPurchase', new RequestError({ code: 'RECEIPT_INVALID', message: '' }));
  stubApi(runtime, 'getMe', user);

  await goOnline();

  expect(await screen.findByText('The store couldn’t confirm this purchase.')).toBeOnTheScreen();
});

it('announces a reward whose first response was lost', async () => {
  const { runtime, goOnline } = renderOfflineWithClaim('rewardPass');
  stubApiError(runtime, 'claimReward', new RequestError({ code: 'REWARD_INVALID', message: '' }));
  stubApi(runtime, 'getMe', createUser({ premiumUntil: getMinutesAgo(-600) }));

  await goOnline();

  await waitFor(() => expect(runtime.sessionStore.getState().user.premiumUntil).not.toBeNull());
  expect(runtime.toastStore.getState().toast).toMatchObject({ type: 'success' });
});

it('invalidates the follows when a pass runs out', async () => {
  const runtime = createTestRuntime({ user: createUser({ premiumUntil: getMinutesAgo(-1) }) });
  runtime.queryClient.setQueryData(['me', 'follows'], []);
  renderWithRuntime(<PremiumSync />, runtime);

  await act(async () => runtime.clockStore.setState({ nowMs: Date.now() + 120_000 }));

  expect(runtime.queryClient.getQueryState(['me', 'follows']).isInvalidated).toBe(true);
});
