import { expect } from '../support/fixtures';
import { defineScene, WITHOUT_SAMPLE_DATA } from '../support/scenes';

defineScene(
  'first-launch',
  async ({ openPhone, t, captureScreen }) => {
    const { page, pressSheetButton } = await openPhone({ path: '/sign-in', settings: { hasSeenWelcome: false } });
    const acceptButton = page.getByRole('button', { name: t('auth.welcome.accept') });
    await expect(acceptButton).toBeVisible();
    await captureScreen(page, 'welcome');

    await acceptButton.click();
    await captureScreen(page, 'sign-in');

    const googleButton = page.getByRole('button', { name: t('auth.google') });
    await googleButton.click();
    await pressSheetButton('Cancel');
    await expect(page.getByText(t('auth.cancelled'))).toBeVisible();
    await captureScreen(page, 'sign-in-cancelled');

    await googleButton.click();
    await pressSheetButton('Mio');
    await expect(page.getByText(t('auth.setup.title'))).toBeVisible();
    await captureScreen(page, 'profile-setup');
  },
  WITHOUT_SAMPLE_DATA,
);
