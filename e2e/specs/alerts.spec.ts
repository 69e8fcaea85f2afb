import { reportClosure } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import type { ServerClient } from '../support/serverClient';

async function signInFollower(server: ServerClient, restAreaIds = ['daikoku']) {
  const member = await server.signIn('Mio');
  for (const restAreaId of restAreaIds) {
    await member.api.followRestArea({ path: { restAreaId }, body: {} });
  }
  return member;
}

test('a guest who taps Follow signs in and then follows', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const { page, pressSheetButton } = await openPhone({ path: '/rest-areas/daikoku' });

  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Mio');
  await pressSheetButton('Allow');

  await expect(page.getByRole('button', { name: 'Following' })).toBeVisible();
  await expect.poll(async () => (await member.api.listFollows()).data.follows).toHaveLength(1);
});

test('allowing notifications in the settings lets an alert open its rest area', async ({ server, openPhone }) => {
  const member = await signInFollower(server);
  const phone = await openPhone({ member, path: '/alerts', devSettings: { pushPermission: 'denied' } });
  const { page } = phone;

  await page.getByRole('button', { name: 'Open settings' }).click();
  await page.getByRole('switch', { name: 'Allow notifications' }).click();
  const registration = page.waitForResponse((response) => response.request().method() === 'PUT');
  await phone.pressSheetButton('Done');
  await registration;
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeHidden();
  await reportClosure(server, 'daikoku');
  await page.getByRole('button', { name: 'View' }).click();

  await expect(page).toHaveURL('/rest-areas/daikoku');
});

test('revoking the permission in the settings stops the alerts', async ({ server, openPhone }) => {
  const member = await signInFollower(server);
  const phone = await openPhone({ member, devSettings: { pushPermission: 'granted' } });
  const { page } = phone;

  await page.getByTestId('banner-ad').click();
  await page.getByRole('switch', { name: 'Allow notifications' }).click();
  const removal = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await phone.pressSheetButton('Done');
  await removal;
  await reportClosure(server, 'daikoku');

  expect(await server.listPushes()).toEqual([]);
});

test('the time picker changes the quiet hours', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const { page } = await openPhone({ member, path: '/alerts' });

  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('button', { name: 'Until 07:00' }).click();
  await page.getByTestId('time-input').fill('05:30');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await member.api.getNotificationPrefs()).data)
    .toMatchObject({ quietStart: '22:00', quietEnd: '05:30' });
});

test('a toggle that cannot be saved is rolled back', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await signInFollower(server), path: '/alerts' });
  const toggle = phone.page.getByRole('switch', { name: 'Daikoku: Returns to Open' });
  await expect(toggle).toBeChecked();
  await phone.goOffline();

  await toggle.click();

  await expect(phone.page.getByText('Can’t reach Aiteru')).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('unfollowing a rest area resumes a paused follow', async ({ server, openPhone }) => {
  const member = await signInFollower(server, ['daikoku', 'shibaura', 'hakozaki']);
  const { page } = await openPhone({ member, path: '/alerts' });
  await expect(page.getByText(/^Paused\./)).toBeVisible();

  await page.getByRole('button', { name: 'Unfollow Daikoku' }).click();

  await expect(page.getByRole('switch', { name: 'Hakozaki: Returns to Open' })).toBeEnabled();
});

test('the message about a paused follow leads to Premium', async ({ server, openPhone }) => {
  const member = await signInFollower(server, ['shibaura', 'hakozaki']);
  const { page } = await openPhone({ member, path: '/rest-areas/daikoku', devSettings: { pushPermission: 'granted' } });

  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await page.getByRole('button', { name: 'Premium' }).click();

  await expect(page.getByText('Alerts for every rest area')).toBeVisible();
});
