import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

/** Both taps arrive before the app renders, as they do on a busy phone. */
async function doubleTap(control: Locator) {
  await control.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

function pressBack(page: Page) {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('a double tap opens a screen once', async ({ openPhone }) => {
  const { page } = await openPhone();
  await doubleTap(page.getByRole('button', { name: /^Daikoku/ }));

  await pressBack(page);

  await expect(page).toHaveURL('/');
});

test('a double tap on a member’s action opens Sign in once', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await doubleTap(page.getByRole('button', { name: 'Report status' }));

  await page.getByRole('button', { name: 'Keep browsing as a guest' }).click();

  await expect(page).toHaveURL('/rest-areas/daikoku');
});

test('a double tap on Back closes one screen', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await page.getByRole('button', { name: 'Chat' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();

  await doubleTap(page.getByRole('button', { name: 'Back', exact: true }));

  await expect(page.getByTestId('status-card')).toBeVisible();
});

test('Back returns from a nearby rest area to the one that suggested it', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.createStatusPost('daikoku', { congestion: 'full' });
  await member.createStatusPost('umihotaru', { congestion: 'empty' });
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await page.getByRole('button', { name: /^Umihotaru/ }).click();
  await expect(page).toHaveURL('/rest-areas/umihotaru');

  await pressBack(page);

  await expect(page).toHaveURL('/rest-areas/daikoku');
});

test('Back leads to the list from every screen that a link opens', async ({ server, openPhone }) => {
  const post = await (await server.signIn('Mio')).createChatPost('daikoku', { text: 'Hello' });
  const { page } = await openPhone({ member: await server.signIn('admin') });
  const paths = [
    ...['', '/chat', '/calendar', '/report'].map((screen) => `/rest-areas/daikoku${screen}`),
    ...['', '/photo', '/report'].map((screen) => `/posts/${post.id}${screen}`),
    ...['edit', 'posts', 'hidden-posts', 'blocked-members'].map((screen) => `/profile/${screen}`),
    ...['reports', 'restrictions', 'rest-areas', 'rest-areas/daikoku'].map((screen) => `/admin/${screen}`),
    ...['/admin/new-rest-area', '/about', '/rules', '/privacy', '/unlock'],
  ];

  for (const path of paths) {
    await page.goto(path);
    await pressBack(page);
    await expect(page, `Back from ${path}`).toHaveURL('/');
  }
});

test('discarding an edited nickname in Profile setup still resumes the guest’s action', async ({ openPhone }) => {
  const { page, pressSheetButton } = await openPhone({ path: '/rest-areas/daikoku' });
  await page.getByRole('button', { name: 'Report status' }).click();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Mio');
  await page.getByLabel('Nickname').fill('みお');

  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: 'Post report' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/rest-areas/daikoku');
});

test('a returning member goes from Sign in straight to the report form', async ({ server, openPhone }) => {
  await server.signIn('kenta');
  const { page, pressSheetButton } = await openPhone({ path: '/rest-areas/daikoku' });

  await page.getByRole('button', { name: 'Report status' }).click();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Kenta');

  await expect(page.getByRole('button', { name: 'Post report' })).toBeVisible();
});
