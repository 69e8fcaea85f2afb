import { NetworkError, RequestError } from '@/api/errors';
import { createUser, getMinutesAgo } from '@/testing/fixtures';
import { createTestRuntime, stubApi, stubApiError } from '@/testing/runtime';

const user = createUser();
const subscriber = createUser({ subscriptionActive: true });
const claim = { userId: user.id, type: 'subscription', proof: 'receipt-1' } as const;

function createRuntimeWithClaim(pendingClaim = claim) {
  const runtime = createTestRuntime({ user });
  runtime.purchaseStore.getState().addClaim(pendingClaim);
  return {
    runtime,
    submitClaims: runtime.purchaseStore.getState().submitClaims,
    getPendingClaims: () => runtime.purchaseStore.getState().pendingClaims,
  };
}

it('applies a granted claim to the member and removes it', async () => {
  const { runtime, submitClaims, getPendingClaims } = createRuntimeWithClaim();
  stubApi(runtime, 'createPurchase', subscriber);

  await submitClaims();

  expect(runtime.sessionStore.getState().user).toEqual(subscriber);
  expect(getPendingClaims()).toEqual([]);
});

it.each([
  ['no answer', new NetworkError('timeout')],
  ['a server error', new RequestError({ code: 'SERVICE_UNAVAILABLE', message: '' })],
  ['an expired session', new RequestError({ code: 'UNAUTHENTICATED', message: '' })],
])('keeps the claim after %s', async (_name, error) => {
  const { runtime, submitClaims, getPendingClaims } = createRuntimeWithClaim();
  stubApiError(runtime, 'createPurchase', error);

  await expect(submitClaims()).rejects.toBe(error);

  expect(getPendingClaims()).toEqual([claim]);
});

it('removes a claim that the server refused', async () => {
  const { runtime, submitClaims, getPendingClaims } = createRuntimeWithClaim();
  stubApiError(runtime, 'createPurchase', new RequestError({ code: 'RECEIPT_INVALID', message: '' }));

  await expect(submitClaims()).rejects.toThrow('RECEIPT_INVALID');

  expect(getPendingClaims()).toEqual([]);
});

describe('a reward token that is refused', () => {
  function createRefusedClaim(premiumUntil: string | null) {
    const context = createRuntimeWithClaim({ ...claim, type: 'rewardPass', proof: 'token-1' });
    stubApiError(context.runtime, 'claimReward', new RequestError({ code: 'REWARD_INVALID', message: '' }));
    stubApi(context.runtime, 'getMe', createUser({ premiumUntil }));
    return context;
  }

  it('counts as granted when the member has a running pass', async () => {
    await expect(createRefusedClaim(getMinutesAgo(-600)).submitClaims()).resolves.toBeUndefined();
  });

  it('stays refused when the member has none', async () => {
    await expect(createRefusedClaim(null).submitClaims()).rejects.toThrow('REWARD_INVALID');
  });
});

it('keeps the claim across a restart', async () => {
  createRuntimeWithClaim();
  const { purchaseStore } = createTestRuntime({ user });

  await purchaseStore.persist.rehydrate();

  expect(purchaseStore.getState().pendingClaims).toEqual([claim]);
});

it("does not send another member's claim", async () => {
  const { runtime, submitClaims } = createRuntimeWithClaim({ ...claim, userId: 'another-user' });
  const createPurchase = stubApi(runtime, 'createPurchase', subscriber);

  await submitClaims();

  expect(createPurchase).not.toHaveBeenCalled();
});

it('sends a reward token once for concurrent submissions', async () => {
  const { runtime, submitClaims } = createRuntimeWithClaim({ ...claim, type: 'rewardPass', proof: 'token-1' });
  const claimReward = stubApi(runtime, 'claimReward', user);

  await Promise.all([submitClaims(), submitClaims()]);

  expect(claimReward.mock.calls).toEqual([[{ body: { rewardToken: 'token-1' } }]]);
});
