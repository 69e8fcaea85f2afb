import type { Page } from '@playwright/test';

import { expect, test } from '../../support/fixtures';

async function submitReport(page: Page, value: string) {
  await page.getByRole('button', { name: 'Report status' }).click();
  await page.getByRole('radio', { name: value }).click();
  await page.getByRole('button', { name: 'Post report' }).click();
}

test('1. empty history: every rest area is Unknown and has no thumbnail', async ({ openPhone }) => {
  const { page } = await openPhone({ settings: { hasSeenWelcome: false } });

  await page.getByRole('button', { name: 'I understand' }).click();

  await expect(page.getByRole('button', { name: /, Unknown, No recent reports/ })).toHaveCount(10);
  await expect(page.getByTestId('rest-area-thumbnail')).toHaveCount(0);
});

test('2. first report: Full reaches the detail screen and another phone’s list', async ({ server, openPhone }) => {
  const guest = await openPhone();
  await expect(guest.page.getByRole('button', { name: /^Daikoku, Unknown/ })).toBeVisible();
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: '/rest-areas/daikoku' });

  await submitReport(page, 'Full');

  await expect(guest.page.getByRole('button', { name: /^Daikoku, Full, just now/ })).toBeVisible();
  await expect(page.getByTestId('status-card')).toContainText('1 report in 5 min');
});

test('3. severity over time: a newer Open report outweighs an older Full one', async ({ server, openPhone }) => {
  await (await server.signIn('Mio')).createStatusPost('daikoku', { congestion: 'full' });
  await server.advanceMinutes(15);
  await (await server.signIn('Kenta')).createStatusPost('daikoku', { openState: 'open' });
  await server.advanceMinutes(5);

  const { page } = await openPhone();

  await expect(page.getByRole('button', { name: /^Daikoku, Open,/ })).toBeVisible();
});

test('4. rate limit: a second report after 5 minutes is refused with the wait', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.createStatusPost('daikoku', { congestion: 'full' });
  await server.advanceMinutes(5);
  const { page } = await openPhone({ member, path: '/rest-areas/daikoku' });

  await submitReport(page, 'Crowded');

  await expect(page.getByText('You can report here again in 5 min')).toBeVisible();
});

test('5. guest restrictions: a guest signs in and returns to the report form', async ({ openPhone }) => {
  const { page, pressSheetButton } = await openPhone({ path: '/rest-areas/daikoku' });

  await page.getByRole('button', { name: 'Report status' }).click();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Mio');
  await page.getByLabel('Nickname').fill('みお');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Post report' })).toBeVisible();
  await expect(page).toHaveURL('/rest-areas/daikoku/report');
});
