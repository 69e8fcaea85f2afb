import { CHAT_PATH, chooseMenuItem, getMessage, sendText } from '../../support/chat';
import { expect, test } from '../../support/fixtures';
import { pressAndConfirm, reportPostAs } from '../../support/moderation';

const SPAM = 'Cheap wheels tonight only';

test('6. auto-hide: three reports hide a post for a fourth member and queue it', async ({ server, openPhone }) => {
  const post = await (await server.signIn('Dealer')).createChatPost('daikoku', { text: SPAM });
  await reportPostAs(server, post.id, ['Sho', 'Yui']);
  const fourthMember = await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH });
  await expect(getMessage(fourthMember.page, SPAM)).toBeVisible();
  const { page } = await openPhone({ member: await server.signIn('Ren'), path: CHAT_PATH });

  await chooseMenuItem(page.getByText(SPAM), 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(getMessage(fourthMember.page, SPAM)).toHaveCount(0);
  const admin = await openPhone({ member: await server.signIn('admin'), path: '/profile' });
  await admin.page.getByRole('button', { name: 'Report queue' }).click();
  await expect(admin.page.getByRole('article')).toHaveText(new RegExp(`3 reports.*Auto-hidden.*${SPAM}`));
});

test('7. admin restriction: a member restricted for 1 day cannot send', async ({ server, openPhone }) => {
  await server.advanceToJapanTime('20:00');
  const member = await server.signIn('Dealer');
  await reportPostAs(server, (await member.createChatPost('daikoku', { text: SPAM })).id, ['Sho']);
  const { page } = await openPhone({ member, path: CHAT_PATH });
  await expect(getMessage(page, SPAM)).toBeVisible();
  // The phone is kept from learning of the restriction in advance, so that the server refuses the send itself.
  await page.route('**/me', (route) => route.abort());
  const admin = await openPhone({ member: await server.signIn('admin'), path: '/admin/reports' });

  await admin.page.getByRole('button', { name: 'Restrict Dealer' }).click();
  await admin.page.getByRole('button', { name: 'Restrict for 1 day' }).click();
  await expect(admin.page.getByText('Author restricted')).toBeVisible();
  await sendText(page, 'Last chance');

  await expect(page.getByText(/Your account is restricted until \d+ \w+( \d{4})? 20:0\d/)).toBeVisible();
  await expect(getMessage(page, 'Last chance')).toHaveCount(0);
});

test('12. account deletion: the member is signed out and shown as "Deleted user"', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.createChatPost('daikoku', { text: 'Heading home' });
  const guest = await openPhone({ path: CHAT_PATH });
  await expect(getMessage(guest.page, 'Heading home')).toContainText('Mio');
  const { page } = await openPhone({ member, path: '/profile' });

  await pressAndConfirm(page, 'Delete account');

  await expect(page.getByText('Browsing as a guest')).toBeVisible();
  await expect(getMessage(guest.page, 'Heading home')).toContainText('Deleted user');
  await page.goto(CHAT_PATH);
  await expect(getMessage(page, 'Heading home')).toContainText('Deleted user');
  await expect(page.getByText('Sign in to chat')).toBeVisible();
});
