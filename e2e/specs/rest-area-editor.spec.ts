import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function addRestArea(page: Page, id: string) {
  await page.getByRole('button', { name: 'Add a rest area' }).click();
  await page.getByLabel('English name').fill('Yoyogi');
  await page.getByLabel('Japanese name').fill('代々木');
  await page.getByLabel('Reading in kana').fill('よよぎ');
  await page.getByLabel('Latitude').fill('３５．６８１２');
  await page.getByLabel('Longitude').fill('１３９．６９８３');
  await page.getByLabel('ID for links').fill(id);
  await page.getByRole('button', { name: 'Save' }).click();
}

test("an added rest area appears on a guest's open list", async ({ server, openPhone }) => {
  const guest = await openPhone();
  await guest.page.setViewportSize({ width: 390, height: 1400 });
  const { page } = await openPhone({ member: await server.signIn('admin'), path: '/admin/rest-areas' });

  await addRestArea(page, 'yoyogi');

  await expect(guest.page.getByRole('button', { name: /^Yoyogi,/ })).toBeVisible();
  expect((await server.guestApi.getRestArea({ path: { id: 'yoyogi' } })).data).toMatchObject({ lat: 35.6812 });
});

test('a taken id is refused at its field', async ({ server, openPhone }) => {
  const { page } = await openPhone({ member: await server.signIn('admin'), path: '/admin/rest-areas' });

  await addRestArea(page, 'daikoku');

  await expect(page.getByText('A rest area with this ID already exists.')).toBeVisible();
  await expect(page.getByLabel('ID for links')).toBeFocused();
});

test('the editor list shows a new name on return', async ({ server, openPhone }) => {
  const { page } = await openPhone({ member: await server.signIn('admin'), path: '/admin/rest-areas' });

  await page.getByRole('button', { name: 'Daikoku' }).click();
  await page.getByLabel('English name').fill('Daikoku Futo');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Daikoku Futo' })).toBeVisible();
});

test("a deactivated rest area leaves a guest's open list", async ({ server, openPhone }) => {
  const row = (await openPhone()).page.getByRole('button', { name: /^Daikoku,/ });
  await expect(row).toBeVisible();
  const { page } = await openPhone({ member: await server.signIn('admin'), path: '/admin/rest-areas/daikoku' });

  await page.getByRole('switch', { name: 'Active' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(row).toHaveCount(0);
});
