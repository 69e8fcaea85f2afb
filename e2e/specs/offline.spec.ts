import { expect, test } from '../support/fixtures';

test('the rest area’s screen says what waits for a connection, and recovers by itself', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await expect(page.getByText('Daikoku')).toBeVisible();
  await phone.goOffline();

  await page.goto('/rest-areas/daikoku');

  await expect(page.getByText('Today’s estimate will appear when you’re back online.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Follow' })).toBeDisabled();
  await phone.goOnline();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a photo that failed to load appears when the connection returns', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.createStatusPost('daikoku', { congestion: 'full', photoUrl: await member.uploadPhoto() });
  const phone = await openPhone();
  const { page } = phone;
  await expect(page.getByText('Daikoku')).toBeVisible();
  await phone.goOffline();
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('/media/')),
    page.reload(),
  ]);

  await phone.goOnline();

  const thumbnail = page.locator('img[src*="/media/"]');
  await expect.poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
});
