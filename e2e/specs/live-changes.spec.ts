import { CHAT_PATH, chooseMenuItem, getMessage, getMessageInput } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { createFalseClosure, FALSE_CLOSURE, reportUntilUnderReview } from '../support/moderation';
import type { ServerClient } from '../support/serverClient';

async function deactivateDaikoku(server: ServerClient) {
  const { api } = await server.signIn('admin');
  const { data: restArea } = await api.getRestArea({ path: { id: 'daikoku' } });
  await api.updateRestArea({ path: { id: 'daikoku' }, body: { ...restArea, active: false } });
}

test('a new nickname reaches an open chat', async ({ server, openPhone }) => {
  const author = await server.signIn('Ren');
  await author.createChatPost('daikoku', { text: 'Hello' });
  const message = getMessage((await openPhone({ path: CHAT_PATH })).page, 'Hello');
  await expect(message).toContainText('Ren');

  await author.api.updateMe({ body: { nickname: 'Wangan Ace' } });

  await expect(message).toContainText('Wangan Ace');
});

test('a revoked session is announced, and its draft returns after signing in', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const { page, pressSheetButton } = await openPhone({ member, path: CHAT_PATH });
  await getMessageInput(page).fill('Half a message');

  await member.api.signOut();

  await expect(page.getByText('You were signed out. Please sign in again.')).toBeVisible();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Mio');
  await expect(getMessageInput(page)).toHaveValue('Half a message');
});

test('an open rest area says that it was taken off the list', async ({ server, openPhone }) => {
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await expect(page.getByTestId('status-card')).toBeVisible();

  await deactivateDaikoku(server);

  await expect(page.getByText('This rest area isn’t listed')).toBeVisible();
});

test('a deactivated rest area resumes a paused follow', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  for (const restAreaId of ['daikoku', 'umihotaru', 'shibaura']) {
    await member.api.followRestArea({ path: { restAreaId }, body: {} });
  }
  const pausedNotice = (await openPhone({ member, path: '/alerts' })).page.getByText(/^Paused/);
  await expect(pausedNotice).toBeVisible();

  await deactivateDaikoku(server);

  await expect(pausedNotice).toHaveCount(0);
});

test('an open thread follows a review and its dismissal', async ({ server, openPhone }) => {
  const { post } = await createFalseClosure(server);
  const postText = (await openPhone({ path: `/posts/${post.id}` })).page.getByText(FALSE_CLOSURE);
  await expect(postText).toBeVisible();
  await reportUntilUnderReview(server, post.id);
  await expect(postText).toHaveCount(0);

  await (await server.signIn('admin')).api.dismissReports({ path: { targetType: 'post', targetId: post.id } });

  await expect(postText).toBeVisible();
});

test('a photo that a link opened leaves the viewer when its post goes under review', async ({ server, openPhone }) => {
  const { post } = await createFalseClosure(server);
  const { page } = await openPhone({ path: `/posts/${post.id}/photo` });
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();

  await reportUntilUnderReview(server, post.id);

  await expect(page.getByRole('img', { name: 'Photo' })).toHaveCount(0);
});

test('an administrator restricts the author of a false closure from its note', async ({ server, openPhone }) => {
  await createFalseClosure(server);
  const guestCard = (await openPhone({ path: '/rest-areas/daikoku' })).page.getByTestId('status-card');
  await expect(guestCard).toContainText(FALSE_CLOSURE);
  const { page } = await openPhone({ member: await server.signIn('admin'), path: '/rest-areas/daikoku' });

  await page.getByRole('button', { name: FALSE_CLOSURE }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Restrict Prankster' }).click();
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Restrict for 1 day' }).click();

  await expect(guestCard).toContainText('Unknown');
  await expect(guestCard).not.toContainText(FALSE_CLOSURE);
});

test('an administrator deletes a post that nobody has reported', async ({ server, openPhone }) => {
  await createFalseClosure(server);
  const { page } = await openPhone({ member: await server.signIn('admin'), path: CHAT_PATH });

  await chooseMenuItem(page.getByText(FALSE_CLOSURE), 'Delete post');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete post' }).click();

  await expect(getMessage(page, 'Removed')).toBeVisible();
});
