import { expect } from '../support/fixtures';
import { defineScene, WITHOUT_SAMPLE_DATA } from '../support/scenes';

defineScene(
  'premium',
  async ({ server, openPhone, t, captureScreen }) => {
    const phone = await openPhone({ member: await server.signIn('Mio'), path: '/premium' });
    const { page } = phone;
    const subscribeButton = page.getByRole('button', { name: '¥300' });
    await expect(subscribeButton).toBeVisible();
    await captureScreen(page);

    await subscribeButton.click();
    await phone.pressSheetButton('Cancel');
    await expect(page.getByText(t('premium.purchase.cancelled'))).toBeVisible();
    await captureScreen(page, 'cancelled');

    await page.getByRole('button', { name: t('premium.ad.action') }).click();
    await phone.pressSheetButton('Watch to the end');
    await expect(page.getByText(t('premium.plans.pass.label'))).toBeVisible();
    await server.advanceMinutes(378);
    await page.goto('/unlock?from=calendar');
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '74');
    await captureScreen(page, 'pass');

    await page.goto('/premium');
    await page.route('**/purchases', (route) => route.abort());
    await subscribeButton.click();
    await phone.pressSheetButton('Confirm the purchase');
    await captureScreen(page, 'pending', page.getByText(t('premium.outcomes.pending')));

    await page.unroute('**/purchases');
    await page.reload();
    await expect(page.getByText(t('premium.plans.subscription.label'))).toBeVisible();
    await captureScreen(page, 'subscribed');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'premium-unavailable',
  async ({ server, openPhone, t, captureScreen }) => {
    const member = await server.signIn('Mio');
    const devSettings = { isStoreAvailable: false, hasAdVendor: false };
    const withoutVendors = await openPhone({ member, path: '/premium', devSettings });
    await expect(withoutVendors.page.getByText(t('premium.purchase.unavailable'))).toBeVisible();
    await captureScreen(withoutVendors.page, 'no-vendor');

    const { page, goOffline } = await openPhone({ member, path: '/premium', devSettings: { hasRewardAd: false } });
    await page.getByRole('button', { name: t('premium.ad.action') }).click();
    await expect(page.getByText(t('premium.ad.noAd'))).toBeVisible();
    await captureScreen(page, 'no-ad');

    await goOffline();
    await expect(page.getByText(t('premium.ad.noAd'))).toBeHidden();
    await captureScreen(page, 'offline');
  },
  WITHOUT_SAMPLE_DATA,
);
