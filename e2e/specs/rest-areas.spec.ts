import { expect, test } from '../support/fixtures';

test('a status that expires turns Unknown on an open list', async ({ server, openPhone }) => {
  await (await server.signIn('Mio')).createStatusPost('daikoku', { congestion: 'full' });
  const { page } = await openPhone();
  await expect(page.getByRole('button', { name: /^Daikoku, Full/ })).toBeVisible();

  await server.advanceMinutes(61);

  await expect(page.getByRole('button', { name: /^Daikoku, Unknown/ })).toBeVisible();
});

test('the list shows a report made while the phone was offline', async ({ server, openPhone }) => {
  const phone = await openPhone();
  await expect(phone.page.getByRole('button', { name: /^Daikoku, Unknown/ })).toBeVisible();
  await phone.goOffline();
  await (await server.signIn('Mio')).createStatusPost('daikoku', { openState: 'closed' });

  await phone.goOnline();

  await expect(phone.page.getByRole('button', { name: /^Daikoku, Closed/ })).toBeVisible();
});

test('"Yes, still full" adds a report in one tap', async ({ server, openPhone }) => {
  await (await server.signIn('Kenta')).createStatusPost('daikoku', { congestion: 'full' });
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: '/rest-areas/daikoku' });

  await page.getByRole('button', { name: 'Yes, still full' }).click();

  await expect(page.getByTestId('status-card')).toContainText('2 reports in 5 min');
});

test('a photo in a status report becomes the thumbnail on the list', async ({ server, openPhone }) => {
  const { page, pickPhoto } = await openPhone({
    member: await server.signIn('Mio'),
    path: '/rest-areas/daikoku/report',
  });

  await page.getByRole('radio', { name: 'Crowded' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Library' }));
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Post report' }).click();

  await expect(page.getByTestId('rest-area-thumbnail')).toBeVisible();
});

test('the note of a status report survives a restart', async ({ server, openPhone }) => {
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: '/rest-areas/daikoku/report' });
  await page.getByLabel('Note (optional)').fill('入口で渋滞');

  await page.reload();

  await expect(page.getByLabel('Note (optional)')).toHaveValue('入口で渋滞');
});

test('a revoked session returns the app to guest mode', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const { page } = await openPhone({ member, path: '/rest-areas/daikoku/report' });
  await expect(page.getByRole('button', { name: 'Post report' })).toBeVisible();

  await member.api.signOut();

  await expect(page.getByText('Sign in to continue')).toBeVisible();
});

test('Back leads to the list from a rest area that a link opened', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Umihotaru/ })).toBeVisible();
});

for (const path of ['/no/such/page', '/rest-areas/no-such-rest-area']) {
  test(`the link ${path} shows the not-found screen, which leads to the list`, async ({ openPhone }) => {
    const { page } = await openPhone({ path });

    await page.getByRole('button', { name: 'Go to rest areas' }).click();

    await expect(page.getByRole('button', { name: /^Umihotaru/ })).toBeVisible();
  });
}
