import { expect } from '../support/fixtures';
import { defineScene } from '../support/scenes';

defineScene(
  'first-launch',
  async ({ openPhone, t, capture }) => {
    const { page, pressSheetButton } = await openPhone({ path: '/sign-in', settings: { hasSeenWelcome: false } });
    const acceptButton = page.getByRole('button', { name: t('auth.welcome.accept') });
    await expect(acceptButton).toBeVisible();
    await capture(page, 'welcome');

    await acceptButton.click();
    await capture(page, 'sign-in');

    const googleButton = page.getByRole('button', { name: t('auth.google') });
    await googleButton.click();
    await pressSheetButton('Cancel');
    await expect(page.getByText(t('auth.cancelled'))).toBeVisible();
    await capture(page, 'sign-in-cancelled');

    await googleButton.click();
    await pressSheetButton('Mio');
    await expect(page.getByText(t('auth.setup.title'))).toBeVisible();
    await capture(page, 'profile-setup');
  },
  { hasSampleData: false },
);
