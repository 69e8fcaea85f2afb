import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { CHAT_PATH, getSendButton, listServerPosts } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { reportUntilUnderReview } from '../support/moderation';
import type { Phone } from '../support/phone';
import { createJpeg } from '../support/photos';
import type { ServerClient } from '../support/serverClient';

const UPLOAD_LIMIT_BYTES = 2 * 1024 * 1024;

async function attachPhoto({ page, pickPhoto }: Phone, content?: Buffer) {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Library' }), content);
}

async function sendPhotoAndReadMetadata(phone: Phone, server: ServerClient, content: Buffer) {
  await attachPhoto(phone, content);
  await getSendButton(phone.page).click();
  await expect(phone.page.getByTestId('message')).toBeVisible();
  const [post] = await listServerPosts(server);
  const response = await fetch(`${server.url}${post?.photoUrl}`);
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

async function openViewerOfTwoPhotos(page: Page, server: ServerClient) {
  const member = await server.signIn('Kenta');
  for (const text of ['First', 'Second']) {
    await member.createChatPost('daikoku', { text, photoUrl: await member.uploadPhoto() });
  }
  await page
    .getByRole('button', { name: /^Open photo/ })
    .nth(1)
    .click();
  await expect(page.getByText('2 of 2')).toBeVisible();
}

test('a camera photo over the upload limit is accepted when picked in the app', async ({ server, openPhone }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const content = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
  expect(content.length).toBeGreaterThan(UPLOAD_LIMIT_BYTES);
  const phone = await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH });

  expect(await sendPhotoAndReadMetadata(phone, server, content)).toMatchObject({ width: 1600, height: 1200 });
});

test('a rotated photo is posted upright', async ({ server, openPhone }) => {
  const content = await sharp(await createJpeg({ width: 800, height: 600 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const phone = await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH });

  expect(await sendPhotoAndReadMetadata(phone, server, content)).toMatchObject({ width: 600, height: 800 });
});

test('a text file named .jpg is refused with an explanation', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH });

  await attachPhoto(phone, Buffer.from('not an image'));

  await expect(phone.page.getByText('That photo couldn’t be opened. Try another one.')).toBeVisible();
});

test('a failed upload keeps the draft and succeeds on Retry', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH });
  const { page } = phone;
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await attachPhoto(phone);
  await getSendButton(page).click();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('message').getByRole('button', { name: 'Photo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove photo' })).toHaveCount(0);
});

test('the chat loads thumbnails only', async ({ server, openPhone }) => {
  const member = await server.signIn('Kenta');
  const post = await member.createChatPost('daikoku', { photoUrl: await member.uploadPhoto() });

  const { page } = await openPhone({ path: CHAT_PATH });

  const image = page.getByTestId('message').locator('img');
  await expect.poll(() => image.getAttribute('src')).toContain(post.thumbnailUrl);
});

test('a swipe in the viewer shows the previous photo', async ({ server, openPhone }) => {
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await openViewerOfTwoPhotos(page, server);

  await page.mouse.move(80, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('1 of 2')).toBeVisible();
});

test('a pinch in the viewer zooms the photo', async ({ server, openPhone }) => {
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await openViewerOfTwoPhotos(page, server);
  const session = await page.context().newCDPSession(page);

  for (let spread = 20; spread <= 120; spread += 10) {
    const touchPoints = [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 }));
    await session.send('Input.dispatchTouchEvent', { type: spread === 20 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
});

test('the author of a post under review still sees its photo', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const post = await member.createChatPost('daikoku', { photoUrl: await member.uploadPhoto() });
  await reportUntilUnderReview(server, post.id);

  const { page } = await openPhone({ member, path: CHAT_PATH });

  const image = page.getByTestId('message').locator('img').last();
  await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
});
