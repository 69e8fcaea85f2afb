import type { Locator, Page } from '@playwright/test';

import type { Post } from '@/api/generated';

import { expect } from './fixtures';
import type { ServerClient } from './serverClient';

export const CHAT_PATH = '/rest-areas/daikoku/chat';

const HOURLY_MESSAGE_LIMIT = 30;

export function getMessage(page: Page, text: string) {
  return page.getByTestId('message').filter({ hasText: text });
}

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getSendButton(page: Page) {
  return page.getByRole('button', { name: 'Send', exact: true });
}

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await getSendButton(page).click();
}

/** Opens a bubble's menu with a long press and chooses an item. */
export async function chooseMenuItem(bubbleText: Locator, itemName: string) {
  await bubbleText.click({ delay: 700 });
  await bubbleText.page().getByRole('dialog').getByRole('button', { name: itemName, exact: true }).click();
}

export async function listServerPosts(server: ServerClient) {
  return (await server.guestApi.listPosts({ path: { id: 'daikoku' } })).data.posts;
}

/** Posts "Message 1" to "Message <count>" in order, from as many members as the hourly limit requires. */
export async function createNumberedPosts(server: ServerClient, count: number) {
  const posts: Post[] = [];
  while (posts.length < count) {
    const member = await server.signIn(`Writer${posts.length}`);
    for (let index = 0; index < HOURLY_MESSAGE_LIMIT && posts.length < count; index++) {
      posts.push(await member.createChatPost('daikoku', { text: `Message ${posts.length + 1}` }));
    }
  }
  return posts;
}

export async function waitUntilCached(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('aiteru.posts.daikoku'))).toContain(text);
}

/**
 * Reloads the page with its WebSocket under the test's control. While a flag is set, the current connection loses its
 * frames in that direction without closing; a new connection clears both flags.
 */
export async function interceptSocket(page: Page) {
  const socketControl = { isDroppingOutgoing: false, isDroppingIncoming: false, sentFrames: [] as string[] };
  await page.routeWebSocket(/socket\.io/, (pageSocket) => {
    Object.assign(socketControl, { isDroppingOutgoing: false, isDroppingIncoming: false });
    const serverSocket = pageSocket.connectToServer();
    pageSocket.onMessage((frame) => {
      socketControl.sentFrames.push(String(frame));
      if (!socketControl.isDroppingOutgoing) serverSocket.send(frame);
    });
    serverSocket.onMessage((frame) => {
      if (!socketControl.isDroppingIncoming) pageSocket.send(frame);
    });
  });
  await page.reload();
  await page.waitForResponse(/daikoku\/posts/);
  return socketControl;
}
