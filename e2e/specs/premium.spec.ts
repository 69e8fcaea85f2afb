import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

const SUBSCRIBE = { name: 'Subscribe · ¥300 / month' };

test('subscribing removes the banner from the list', async ({ server, openPhone }) => {
  const { page, pressSheetButton } = await openPhone({ member: await server.signIn('Mio') });
  await expect(page.getByTestId('banner-ad')).toBeVisible();

  await page.getByRole('tab', { name: 'Premium' }).click();
  await page.getByRole('button', SUBSCRIBE).click();
  await pressSheetButton('Confirm the purchase');

  await expect(page.getByText('Subscription active')).toBeVisible();
  await expect(page.getByTestId('banner-ad')).toHaveCount(0);
});

test('a guest who subscribes signs in first', async ({ server, openPhone }) => {
  await server.signIn('Mio');
  const { page, pressSheetButton } = await openPhone({ path: '/premium' });

  await page.getByRole('button', SUBSCRIBE).click();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Mio');
  await pressSheetButton('Confirm the purchase');

  await expect(page.getByText('Subscription active')).toBeVisible();
});

test('a purchase survives a lost connection and a restart', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await server.signIn('Mio'), path: '/premium' });
  const { page } = phone;
  await page.getByRole('button', SUBSCRIBE).click();
  await expect(page.getByText('Test store')).toBeVisible();
  await phone.goOffline();
  await phone.pressSheetButton('Confirm the purchase');
  await expect(page.getByText('Saved on this phone.')).toBeVisible();

  await page.reload();
  await phone.goOnline();

  await expect(page.getByText('Subscription active')).toBeVisible();
});

test('Restore moves a subscription and locks the previous account’s open calendar', async ({ server, openPhone }) => {
  const receipt = `dev-receipt:${randomUUID()}`;
  const previousOwner = await server.signIn('Kenta');
  await previousOwner.api.createPurchase({ body: { receipt } });
  const previousPhone = await openPhone({ member: previousOwner, path: '/rest-areas/daikoku/calendar' });
  const unlockButton = previousPhone.page.getByRole('button', { name: 'Unlock with Premium' });
  await expect(previousPhone.page.getByRole('button', { name: /^Today, / })).toBeVisible();
  await expect(unlockButton).toBeHidden();
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: '/premium', devSettings: { receipt } });

  await page.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(page.getByText('Subscription active')).toBeVisible();
  await expect(unlockButton).toBeVisible();
});

test('an ad that fails to load grants nothing', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const { page } = await openPhone({ member, path: '/premium', devSettings: { hasRewardAd: false } });

  await page.getByRole('button', { name: 'Watch ad for 24 h' }).click();

  await expect(page.getByText('No ad available, try later')).toBeVisible();
  expect((await member.api.getMe()).data.premiumUntil).toBeNull();
});
