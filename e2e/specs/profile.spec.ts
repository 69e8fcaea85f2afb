import {
  CHAT_PATH,
  createNumberedPosts,
  getMessage,
  getMessageInput,
  listServerPosts,
  waitUntilCached,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { pressAndConfirm } from '../support/moderation';

test('a new nickname and avatar reach the server and the header', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const { page, pickPhoto } = await openPhone({ member, path: '/profile' });

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Library' }));
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByLabel('Nickname').fill('\u3000みお🚗');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'みお🚗' })).toBeVisible();
  expect((await member.api.getMe()).data).toMatchObject({ nickname: 'みお🚗', avatarUrl: expect.any(String) });
});

test('My posts shows an edit', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.createChatPost('daikoku', { text: 'Two spaces left' });
  const { page } = await openPhone({ member, path: '/profile/posts' });

  await page.getByRole('button', { name: 'Edit or delete' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox').fill('Three spaces left');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Three spaces left.*edited/ })).toBeVisible();
});

test('the count on Profile follows a deletion in My posts', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.createChatPost('daikoku', { text: 'Two spaces left' });
  const { page } = await openPhone({ member, path: '/profile' });

  await page.getByRole('button', { name: 'My posts 1' }).click();
  await page.getByRole('button', { name: 'Edit or delete' }).click();
  await pressAndConfirm(page, 'Delete');
  await expect(page.getByText('No posts yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'My posts 0' })).toBeVisible();
});

test('Hidden posts pages back to the oldest post', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  for (const post of await createNumberedPosts(server, 55)) await member.api.hidePost({ path: { id: post.id } });
  const { page } = await openPhone({ member, path: '/profile/hidden-posts' });
  await page.getByText('Message 55', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("Unblock brings a member's messages back, also if the app closes at once", async ({ server, openPhone }) => {
  const [member, author] = [await server.signIn('Mio'), await server.signIn('Kenta')];
  await author.createChatPost('daikoku', { text: 'Anyone here?' });
  await member.createChatPost('daikoku', { text: 'Just arrived' });
  await member.api.blockUser({ path: { userId: author.user.id } });
  const { page } = await openPhone({ member, path: '/profile/blocked-members' });
  await waitUntilCached(page, 'Just arrived');

  await page.getByRole('button', { name: 'Unblock Kenta' }).click();

  await expect(page.getByText('No one is blocked')).toBeVisible();
  await page.goto(CHAT_PATH);
  await expect(getMessage(page, 'Anyone here?')).toBeVisible();
});

test('the language and the appearance survive a restart', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/profile' });
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'テーマ ダーク' })).toBeVisible();
});

test("a second member on the phone gets none of the first one's drafts or hides", async ({ server, openPhone }) => {
  const [firstMember, secondMember] = [await server.signIn('Mio'), await server.signIn('Kenta')];
  const post = await secondMember.createChatPost('daikoku', { text: 'Hidden by the first member' });
  await firstMember.api.hidePost({ path: { id: post.id } });
  const { page, pressSheetButton } = await openPhone({ member: firstMember, path: CHAT_PATH });
  await getMessageInput(page).fill('A private draft');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Hidden posts 1' }).click();
  await expect(page.getByText(post.text)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await pressAndConfirm(page, 'Sign out');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Kenta');

  await page.getByRole('button', { name: 'Hidden posts 0' }).click();
  await expect(page.getByText('Nothing is hidden')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Rest areas' }).click();
  await page.getByRole('button', { name: /^Daikoku,/ }).click();
  await page.getByRole('button', { name: 'Chat', exact: true }).click();
  await expect(getMessage(page, post.text)).toBeVisible();
  await expect(getMessageInput(page)).toHaveValue('');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('A private draft');
});

test('an offline sign-out revokes the session on the next connection', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const { page, goOffline, goOnline } = await openPhone({ member, path: '/profile' });
  await expect(page.getByRole('heading', { name: 'Mio' })).toBeVisible();
  await goOffline();
  await pressAndConfirm(page, 'Sign out');
  await expect(page.getByText('Browsing as a guest')).toBeVisible();

  await goOnline();

  await expect(() => expect(member.api.getMe()).rejects.toThrow('UNAUTHENTICATED')).toPass();
});

test('"Also delete my messages" removes the messages with the account', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.createChatPost('daikoku', { text: 'Heading home' });
  const { page } = await openPhone({ member, path: '/profile' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('switch', { name: 'Also delete my messages' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect(await listServerPosts(server)).toMatchObject([{ state: 'deleted', text: '', author: null }]);
});

test("deleting the account signs out the member's other phone", async ({ server, openPhone }) => {
  const otherPhone = await openPhone({ member: await server.signIn('Mio'), path: '/profile' });
  await expect(otherPhone.page.getByRole('heading', { name: 'Mio' })).toBeVisible();
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: '/profile' });

  await pressAndConfirm(page, 'Delete account');

  await expect(otherPhone.page.getByText('Browsing as a guest')).toBeVisible();
});
