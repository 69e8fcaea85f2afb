import type { Page } from '@playwright/test';

import {
  CHAT_PATH,
  getMessage,
  getMessageInput,
  getSendButton,
  interceptSocket,
  listServerPosts,
  sendText,
} from '../support/chat';
import { expect, test as baseTest } from '../support/fixtures';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const ACK_TIMEOUT_OPTIONS = { timeout: 20_000 };

/** `page` is a member's open chat. */
const test = baseTest.extend<{ page: Page }>({
  async page({ server, openPhone }, use) {
    await use((await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH })).page);
  },
});

test('three taps on a slow connection send one message', async ({ page, server }) => {
  const socketControl = await interceptSocket(page);
  await getMessageInput(page).fill('On my way');
  socketControl.isDroppingIncoming = true;

  await getSendButton(page).click({ clickCount: 3 });

  await expect.poll(() => listServerPosts(server)).toMatchObject([{ text: 'On my way' }]);
  expect(socketControl.sentFrames.filter((frame) => frame.includes('message:send'))).toHaveLength(1);
});

test('a lost acknowledgement is recovered by the next sync', async ({ page, server }) => {
  const socketControl = await interceptSocket(page);
  socketControl.isDroppingIncoming = true;

  await sendText(page, 'On my way');

  await expect(getMessage(page, 'On my way')).toHaveCount(1, ACK_TIMEOUT_OPTIONS);
  await expect(getMessageInput(page)).toHaveValue('');
  await expect(page.getByText(/^Not sent/)).toHaveCount(0);
  expect(await listServerPosts(server)).toHaveLength(1);
});

test('a retry after a lost acknowledgement leaves one message', async ({ page, server }) => {
  const socketControl = await interceptSocket(page);
  await page.route(/daikoku\/posts/, () => {});
  socketControl.isDroppingIncoming = true;
  await sendText(page, 'On my way');

  await page.getByRole('button', { name: 'Retry' }).click(ACK_TIMEOUT_OPTIONS);

  await expect(getMessageInput(page)).toHaveValue('');
  await expect(getMessage(page, 'On my way')).toHaveCount(1);
  expect(await listServerPosts(server)).toHaveLength(1);
});

test('text sent on a half-open connection is still there after a restart', async ({ page, server }) => {
  const socketControl = await interceptSocket(page);
  socketControl.isDroppingOutgoing = true;
  await sendText(page, 'In the tunnel');

  await page.reload();

  await expect(getMessageInput(page)).toHaveValue('In the tunnel');
  expect(await listServerPosts(server)).toEqual([]);
});

test('an unconfirmed Japanese conversion is sent whole and once', async ({ page, server }) => {
  await getMessageInput(page).fill('大黒は');
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', { text: 'まんしゃ', selectionStart: 4, selectionEnd: 4 });

  await getSendButton(page).click();

  await expect(getMessageInput(page)).toHaveValue('');
  expect(await listServerPosts(server)).toMatchObject([{ text: '大黒はまんしゃ' }]);
});

test('500 family emoji are accepted', async ({ page, server }) => {
  await sendText(page, FAMILY_EMOJI.repeat(500));

  await expect.poll(() => listServerPosts(server)).toMatchObject([{ text: FAMILY_EMOJI.repeat(500) }]);
});

test('501 family emoji are refused with the limit', async ({ page }) => {
  await getMessageInput(page).fill(FAMILY_EMOJI.repeat(501));

  await expect(page.getByText('That’s too long. The limit is 500 characters.')).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();
});

test('three ideographic spaces cannot be sent', async ({ page }) => {
  await getMessageInput(page).fill('a');
  await expect(getSendButton(page)).toBeEnabled();

  await getMessageInput(page).fill('\u3000\u3000\u3000');

  await expect(getSendButton(page)).toBeDisabled();
});

test('the 31st message of an hour is refused with the wait and keeps its text', async ({ page, server }) => {
  const member = await server.signIn('Mio');
  for (let index = 0; index < 30; index++) await member.createChatPost('umihotaru', { text: 'Hello' });

  await sendText(page, 'One more');

  await expect(page.getByText(/^Not sent\. .*Try again in 1 h\.$/)).toBeVisible();
  await expect(getMessageInput(page)).toHaveValue('One more');
});
