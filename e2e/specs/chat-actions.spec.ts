import type { Route } from '@playwright/test';

import { CHAT_PATH, chooseMenuItem, createNumberedPosts, getMessage, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { reportUntilUnderReview } from '../support/moderation';

test('a message and its like reach another phone live', async ({ server, openPhone }) => {
  const sender = await openPhone({ member: await server.signIn('Kenta'), path: CHAT_PATH });
  const reader = await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH });

  await sendText(sender.page, 'Any space left?');
  await reader.page.getByRole('button', { name: 'Like, 0 likes' }).click();

  await expect(reader.page.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  await expect(sender.page.getByRole('button', { name: 'Like, 1 like', exact: true })).toBeVisible();
});

test('a guest who taps Like signs in and comes back to the liked message', async ({ server, openPhone }) => {
  await (await server.signIn('Kenta')).createChatPost('daikoku', { text: 'Any space left?' });
  await server.signIn('Mio');
  const { page, pressSheetButton } = await openPhone({ path: CHAT_PATH });

  await page.getByRole('button', { name: 'Like, 0 likes' }).click();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Mio');

  await expect(page.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
});

test('a guest who signs in from the chat can send without a restart', async ({ server, openPhone }) => {
  await server.signIn('Mio');
  const { page, pressSheetButton } = await openPhone({ path: CHAT_PATH });
  await page.getByRole('button', { name: 'Sign in to chat' }).click();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Mio');

  await sendText(page, 'A few');

  await expect(getMessage(page, 'A few')).toBeVisible();
});

test('an author edits a message', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.createChatPost('daikoku', { text: 'Ten spaces' });
  const { page } = await openPhone({ member, path: CHAT_PATH });

  await chooseMenuItem(page.getByText('Ten spaces'), 'Edit');
  await page.getByRole('textbox', { name: 'Text' }).fill('Two spaces');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getMessage(page, 'Two spaces')).toContainText('edited');
});

test('Undo brings a hidden message back', async ({ server, openPhone }) => {
  await (await server.signIn('Kenta')).createChatPost('daikoku', { text: 'Any space left?' });
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH });
  await chooseMenuItem(page.getByText('Any space left?'), 'Hide');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getMessage(page, 'Any space left?')).toBeVisible();
});

test('the author of a post under review still reads it', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const post = await member.createChatPost('daikoku', { text: 'Closed, honest' });
  const { page } = await openPhone({ member, path: CHAT_PATH });
  await expect(getMessage(page, 'Closed, honest')).toBeVisible();

  await reportUntilUnderReview(server, post.id);

  await expect(getMessage(page, 'Closed, honest')).toContainText('Under review');
});

test('an older page loads without moving the messages on screen', async ({ server, openPhone }) => {
  await createNumberedPosts(server, 120);
  const { page } = await openPhone({ path: CHAT_PATH });
  await expect(page.getByText('Message 120')).toBeInViewport();
  const olderPageRoute = new Promise<Route>((resolve) => void page.route(/before=/, resolve));
  await page.getByTestId('message-list').evaluate((list) => list.scrollTo({ top: 0 }));
  const oldestMessage = page.getByText('Message 71', { exact: true });
  await oldestMessage.click({ trial: true });
  const offsetBefore = (await oldestMessage.boundingBox())?.y ?? NaN;

  await (await olderPageRoute).continue();

  await expect(page.getByText('Message 70', { exact: true })).toBeVisible();
  await expect.poll(async () => (await oldestMessage.boundingBox())?.y).toBeCloseTo(offsetBefore, -1);
});

test('a reader who has scrolled up is offered the new messages', async ({ server, openPhone }) => {
  await createNumberedPosts(server, 30);
  const { page } = await openPhone({ path: CHAT_PATH });
  await expect(page.getByText('Message 30')).toBeInViewport();
  await page.getByTestId('message-list').evaluate((list) => list.scrollTo({ top: 0 }));
  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();

  await (await server.signIn('Kenta')).createChatPost('daikoku', { text: 'Just closed' });
  await page.getByRole('button', { name: '1 new message' }).click();

  await expect(page.getByText('Just closed')).toBeInViewport();
});

test('the chat follows a burst of messages while the reader is at the bottom', async ({ server, openPhone }) => {
  const { page } = await openPhone({ path: CHAT_PATH });
  await expect(page.getByText('No messages yet')).toBeVisible();

  await createNumberedPosts(server, 40);

  await expect(page.getByText('Message 40')).toBeInViewport();
});

test('the chat keeps its position while a thread covers it', async ({ server, openPhone }) => {
  await createNumberedPosts(server, 30);
  const { page } = await openPhone({ path: CHAT_PATH });
  await expect(page.getByText('Message 30')).toBeInViewport();
  await page.getByTestId('message-list').evaluate((list) => list.scrollTo({ top: 1000 }));
  await getMessage(page, 'Message 13').getByRole('button', { name: '0 comments' }).click();
  await expect(page.getByText('No comments yet')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getMessage(page, 'Message 13')).toBeInViewport();
});
