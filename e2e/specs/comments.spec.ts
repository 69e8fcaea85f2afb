import { CHAT_PATH, chooseMenuItem, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('a comment reaches an open thread and the count in the chat', async ({ server, openPhone }) => {
  const post = await (await server.signIn('Kenta')).createChatPost('daikoku', { text: 'Any space left?' });
  const chat = await openPhone({ path: CHAT_PATH });
  const thread = await openPhone({ path: `/posts/${post.id}` });
  const writer = await openPhone({ member: await server.signIn('Mio'), path: `/posts/${post.id}` });

  await sendText(writer.page, 'A few at the back');

  await expect(thread.page.getByTestId('comment')).toContainText('A few at the back');
  await expect(chat.page.getByRole('button', { name: '1 comment' })).toBeVisible();
});

test('a deleted comment shows as Removed', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const post = await member.createChatPost('daikoku', { text: 'Any space left?' });
  const { page } = await openPhone({ member, path: `/posts/${post.id}` });
  await sendText(page, 'Never mind');

  await chooseMenuItem(page.getByTestId('comment').getByText('Never mind'), 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByTestId('comment')).toContainText('Removed');
});

test('a comment posted during a disconnection appears afterwards', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const post = await member.createChatPost('daikoku', { text: 'Any space left?' });
  const { page, goOffline, goOnline } = await openPhone({ path: `/posts/${post.id}` });
  await expect(page.getByText('No comments yet')).toBeVisible();
  await goOffline();
  await member.api.createComment({ path: { id: post.id }, body: { text: 'Found one', idempotencyKey: 'comment-key' } });

  await goOnline();

  await expect(page.getByTestId('comment')).toContainText('Found one');
});

test('a link to an unknown post shows the not-found screen', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/posts/unknown' });

  await expect(page.getByText('This road goes nowhere')).toBeVisible();
});
