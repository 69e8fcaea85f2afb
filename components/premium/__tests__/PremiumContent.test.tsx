import { act, screen } from '@testing-library/react-native';

import { RequestError } from '@/api/errors';
import { createUser } from '@/testing/fixtures';
import { pressButton, pressButtonRepeatedly } from '@/testing/queries';
import { createTestRuntime, renderWithRuntime, stubApi, stubApiError } from '@/testing/runtime';

import { PremiumContent } from '../PremiumContent';

const SUBSCRIBE = 'Subscribe · ¥300 / month';
const WATCH_AD = 'Watch ad for 24 h';
const NOW_MS = Date.parse('2027-01-09T20:14:00+09:00');

const subscriber = createUser({ subscriptionActive: true });

function createPassHolder(endsAt) {
  return createUser({ premiumUntil: `${endsAt}+09:00`, nextRewardAt: `${endsAt}+09:00` });
}

async function renderPremium({ user = createUser(), isOffline = false } = {}) {
  const billing = {
    getOffer: async () => ({ formattedPrice: '¥300' }),
    purchase: jest.fn(async () => ({ type: 'purchased', receipt: 'receipt-1' })),
    restore: jest.fn(async () => ({ type: 'restored', receipt: 'receipt-1' })),
  };
  const rewardAds = {
    isAvailable: true,
    load: jest.fn(async () => true),
    show: jest.fn(async () => ({ type: 'rewarded', rewardToken: 'token-1' })),
  };
  const runtime = createTestRuntime({ user, isOffline, services: { billing, rewardAds } });
  runtime.clockStore.setState({ nowMs: NOW_MS });
  stubApi(runtime, 'getMe', user);
  renderWithRuntime(<PremiumContent />, runtime);
  await screen.findByText(SUBSCRIBE);
  return { runtime, billing, rewardAds };
}

describe('subscribing', () => {
  it('opens the store once on a double tap', async () => {
    const { runtime, billing } = await renderPremium();
    stubApi(runtime, 'createPurchase', subscriber);

    await pressButtonRepeatedly(SUBSCRIBE, 2);

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('activates the subscription with the receipt', async () => {
    const { runtime } = await renderPremium();
    const createPurchase = stubApi(runtime, 'createPurchase', subscriber);

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText('Subscription active')).toBeOnTheScreen();
    expect(createPurchase).toHaveBeenCalledWith({ body: { receipt: 'receipt-1' } });
  });

  it.each([
    ['cancelled', /Purchase cancelled/],
    ['failed', /couldn’t complete the purchase/],
    ['unavailable', /Subscriptions are unavailable/],
  ])('explains a purchase that is %s', async (type, expectedMessage) => {
    const { billing } = await renderPremium();
    billing.purchase.mockResolvedValue({ type });

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers no second purchase while a receipt awaits the server', async () => {
    await renderPremium();

    await pressButton(SUBSCRIBE);

    await screen.findByText(/Saved on this phone/);
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
  });

  it('does not charge a member who has subscribed on another phone', async () => {
    const { runtime, billing } = await renderPremium();
    stubApi(runtime, 'getMe', subscriber);

    await pressButton(SUBSCRIBE);

    await screen.findByText('You already have a subscription.');
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('asks for a new sign-in when the session expires during the purchase', async () => {
    const { runtime, billing } = await renderPremium();
    billing.purchase.mockImplementation(async () => {
      await runtime.sessionActions.expireSession();
      return { type: 'purchased', receipt: 'receipt-1' };
    });

    await pressButton(SUBSCRIBE);

    await screen.findByText('You were signed out. Please sign in again.');
    expect(runtime.purchaseStore.getState().pendingClaims).toHaveLength(1);
  });

  it('shows the refusal of a receipt', async () => {
    const { runtime } = await renderPremium();
    stubApiError(runtime, 'createPurchase', new RequestError({ code: 'RECEIPT_IN_USE', message: '' }));

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText(/belongs to another account/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderPremium({ isOffline: true });

    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
  });
});

describe('restoring', () => {
  it('moves the subscription to this account', async () => {
    const { runtime } = await renderPremium();
    const createPurchase = stubApi(runtime, 'createPurchase', subscriber);

    await pressButton('Restore purchase');

    await screen.findByText('Your subscription is restored.');
    expect(createPurchase).toHaveBeenCalledWith({ body: { receipt: 'receipt-1', isRestore: true } });
  });

  it('says when there is nothing to restore', async () => {
    const { billing } = await renderPremium();
    billing.restore.mockResolvedValue({ type: 'notFound' });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
  });
});

describe('the reward pass', () => {
  it("shows at most 24 hours although the app's clock lags", async () => {
    const { runtime } = await renderPremium();
    stubApi(runtime, 'claimReward', createPassHolder('2027-01-10T20:14:08'));

    await pressButton(WATCH_AD);

    expect(await screen.findByText('24 h left')).toBeOnTheScreen();
  });

  it('shows no ad to a member whose cooldown began on another phone', async () => {
    const { runtime, rewardAds } = await renderPremium();
    stubApi(runtime, 'getMe', createPassHolder('2027-01-09T22:14:00'));

    await pressButton(WATCH_AD);

    await screen.findByText('One pass per 24 hours. The next one is available in 2 h.');
    expect(rewardAds.load).not.toHaveBeenCalled();
  });

  it('says when no ad loads', async () => {
    const { rewardAds } = await renderPremium();
    rewardAds.load.mockResolvedValue(false);

    await pressButton(WATCH_AD);

    expect(await screen.findByText('No ad available, try later')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /Watch the ad to the end/],
    ['failed', /ad couldn’t be played/],
  ])('explains an ad that is %s', async (type, expectedMessage) => {
    const { rewardAds } = await renderPremium();
    rewardAds.show.mockResolvedValue({ type });

    await pressButton(WATCH_AD);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-09T23:59:00', 'Next pass available today at 23:59'],
    ['2027-01-10T00:00:00', 'Next pass available tomorrow at 00:00'],
  ])('names the end of a cooldown at %s', async (endsAt, expectedMessage) => {
    await renderPremium({ user: createPassHolder(endsAt) });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers the ad again when the cooldown ends', async () => {
    const { runtime } = await renderPremium({ user: createPassHolder('2027-01-09T20:15:00') });

    act(() => runtime.clockStore.setState({ nowMs: NOW_MS + 60_000 }));

    expect(screen.getByRole('button', { name: WATCH_AD })).toBeEnabled();
  });
});

it('offers nothing and says so without a store and an ad vendor', async () => {
  renderWithRuntime(<PremiumContent />, createTestRuntime({ user: createUser() }));

  expect(await screen.findByText('Subscriptions are unavailable right now.')).toBeOnTheScreen();
  expect(screen.getByText('The 24-hour ad pass is unavailable right now.')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});
