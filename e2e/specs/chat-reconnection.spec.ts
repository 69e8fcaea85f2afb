import { CHAT_PATH, createNumberedPosts, getMessage, waitUntilCached } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('messages posted during a disconnection appear in order', async ({ server, openPhone }) => {
  const member = await server.signIn('Kenta');
  const { page, goOffline, goOnline } = await openPhone({ path: CHAT_PATH });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await goOffline();
  for (const text of ['Alpha', 'Bravo', 'Charlie']) await member.createChatPost('daikoku', { text });

  await goOnline();

  await expect(page.getByTestId('message')).toHaveCount(3);
  const boxes = await Promise.all(['Alpha', 'Bravo', 'Charlie'].map((text) => getMessage(page, text).boundingBox()));
  const offsets = boxes.map((box) => box?.y ?? NaN);
  expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
});

test('an edit and a deletion during a disconnection correct the open chat', async ({ server, openPhone }) => {
  const member = await server.signIn('Kenta');
  const editedPost = await member.createChatPost('daikoku', { text: 'Ten spaces' });
  const deletedPost = await member.createChatPost('daikoku', { text: 'Wrong room' });
  const { page, goOffline, goOnline } = await openPhone({ path: CHAT_PATH });
  await expect(getMessage(page, 'Wrong room')).toBeVisible();
  await goOffline();
  await member.api.updatePost({ path: { id: editedPost.id }, body: { text: 'Two spaces' } });
  await member.api.deletePost({ path: { id: deletedPost.id } });

  await goOnline();

  await expect(getMessage(page, 'Two spaces')).toContainText('edited');
  await expect(getMessage(page, 'Removed')).toBeVisible();
  await expect(page.getByText('Wrong room')).toHaveCount(0);
});

test('a deletion while the chat is closed corrects the cached copy', async ({ server, openPhone }) => {
  const member = await server.signIn('Kenta');
  const post = await member.createChatPost('daikoku', { text: 'Wrong room' });
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await waitUntilCached(page, 'Wrong room');
  await member.api.deletePost({ path: { id: post.id } });

  await page.getByRole('button', { name: 'Chat' }).click();

  await expect(getMessage(page, 'Removed')).toBeVisible();
  await waitUntilCached(page, '"state":"deleted"');
});

test('a chat that has fallen far behind opens at the latest message', async ({ server, openPhone }) => {
  await (await server.signIn('Kenta')).createChatPost('daikoku', { text: 'Last week' });
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await waitUntilCached(page, 'Last week');
  await createNumberedPosts(server, 200);

  await page.getByRole('button', { name: 'Chat' }).click();

  await expect(page.getByText('Message 200')).toBeInViewport();
});
