import { CHAT_PATH, createNumberedPosts, interceptSocket } from '../support/chat';
import { createConversation } from '../support/conversation';
import { expect } from '../support/fixtures';
import { reportUntilUnderReview } from '../support/moderation';
import { defineScene, WITHOUT_SAMPLE_DATA } from '../support/scenes';

defineScene(
  'chat',
  async ({ server, openPhone, t, language, captureScreen }) => {
    const { member, ownPost, question } = await createConversation(server, language);
    const { page, goOffline } = await openPhone({ member, path: CHAT_PATH });
    await expect(page.getByText(ownPost.text)).toBeVisible();
    await captureScreen(page);

    const closeButton = page.getByRole('button', { name: t('common.close') });
    const pressItem = (name: string) => page.getByRole('dialog').getByRole('button', { name }).click();
    await page.getByText(question.text).click({ delay: 700 });
    await captureScreen(page, 'menu');
    await pressItem(t('posts.block', { nickname: question.author?.nickname }));
    await captureScreen(page, 'block');
    await page.getByRole('button', { name: t('common.cancel') }).click();

    await page.getByText(ownPost.text).click({ delay: 700 });
    await captureScreen(page, 'own-menu');
    await pressItem(t('posts.edit'));
    await captureScreen(page, 'edit');
    await closeButton.click({ position: { x: 10, y: 10 } });

    await page.getByText(question.text).click({ delay: 700 });
    await pressItem(t('posts.hide'));
    await expect(page.getByText(t('posts.hidden'))).toBeVisible();
    await captureScreen(page, 'hidden');

    await expect(page.getByText(t('posts.hidden'))).toBeHidden();
    await goOffline();
    await expect(page.getByRole('alert').getByText(t('common.offline'))).toBeVisible();
    await captureScreen(page, 'offline');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'chat-composer',
  async ({ server, openPhone, t, language, captureScreen }) => {
    const { member, ownPost, question } = await createConversation(server, language);
    const phone = await openPhone({ member, path: CHAT_PATH });
    const { page } = phone;
    const socketControl = await interceptSocket(page);
    await page.getByRole('textbox').fill(ownPost.text.repeat(40));
    await captureScreen(page, 'too-long');

    await page.getByRole('textbox').fill(question.text);
    await page.getByRole('button', { name: t('photos.add') }).click();
    await phone.pickPhoto(page.getByRole('button', { name: t('photos.library') }));
    await expect(page.getByRole('button', { name: t('photos.remove') })).toBeVisible();
    socketControl.isDroppingOutgoing = true;
    await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
    await captureScreen(page, 'sending');
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible({ timeout: 20_000 });
    await captureScreen(page, 'failed');

    await page.getByRole('button', { name: t('photos.remove') }).click();
    await reportUntilUnderReview(server, ownPost.id);
    await (await server.signIn('Kenta')).api.deletePost({ path: { id: question.id } });
    await (await server.signIn('admin')).api.restrictUser({ path: { id: member.user.id }, body: { durationDays: 7 } });
    await expect(page.getByRole('button', { name: t('photos.add') })).toBeDisabled();
    await captureScreen(page, 'restricted');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'chat-guest',
  async ({ server, openPhone, t, captureScreen }) => {
    const { page } = await openPhone({ path: CHAT_PATH });
    await expect(page.getByText(t('chat.empty.title'))).toBeVisible();
    await captureScreen(page, 'empty');

    await createNumberedPosts(server, 20);
    await expect(page.getByText('Message 20')).toBeInViewport();
    await page.getByTestId('message-list').evaluate((list) => list.scrollTo({ top: 0 }));
    await expect(page.getByRole('button', { name: t('chat.scrollToLatest') })).toBeVisible();
    await (await server.signIn('Kenta')).createChatPost('daikoku', { text: 'Message 21' });
    await expect(page.getByText(t('chat.newMessages', { count: 1 }))).toBeVisible();
    await captureScreen(page, 'new-messages');

    await page.route(/\/posts/, (route) => route.abort());
    await page.reload();
    await expect(page.getByText(t('chat.syncFailed'))).toBeVisible();
    await captureScreen(page, 'sync-failed');

    await page.addInitScript(() => localStorage.removeItem('aiteru.posts.daikoku'));
    await page.reload();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(page, 'error');

    await page.route(/\/posts/, () => {});
    await page.reload();
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await captureScreen(page, 'loading');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'comments',
  async ({ server, openPhone, t, language, captureScreen }) => {
    const { member, report, question, ownPost } = await createConversation(server, language);
    const { page, goOffline } = await openPhone({ member, path: `/posts/${report.id}` });
    await expect(page.getByTestId('comment')).toHaveCount(3);
    await captureScreen(page);

    await page.goto(`/posts/${ownPost.id}`);
    await expect(page.getByText(t('comments.empty.title'))).toBeVisible();
    await captureScreen(page, 'empty');

    await member.api.deletePost({ path: { id: ownPost.id } });
    await expect(page.getByText(t('comments.closed'))).toBeVisible();
    await captureScreen(page, 'removed');

    await member.api.hidePost({ path: { id: question.id } });
    await page.goto(`/posts/${question.id}`);
    await expect(page.getByText(t('comments.hidden.title'))).toBeVisible();
    await captureScreen(page, 'hidden');

    await goOffline();
    await page.goto(`/posts/${report.id}`);
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(page, 'offline');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'photo-viewer',
  async ({ server, openPhone, t, language, captureScreen }) => {
    const { member, question } = await createConversation(server, language);
    await member.createChatPost('daikoku', { photoUrl: await member.uploadPhoto() });
    const { page } = await openPhone({ path: '/rest-areas/daikoku' });
    await page.getByRole('button', { name: t('photos.open', { age: t('time.justNow') }) }).click();
    await expect(page.getByRole('button', { name: t('photos.next') })).toBeVisible();
    await captureScreen(page);

    await page.route(/\/media\/[^?]+$/, (route) => route.abort());
    await page.getByRole('button', { name: t('photos.next') }).click();
    await expect(page.getByText(t('photos.loadFailed'))).toBeVisible();
    await captureScreen(page, 'failed');

    await page.goto(`/posts/${question.id}/photo`);
    await expect(page.getByText(t('photos.unavailable'))).toBeVisible();
    await captureScreen(page, 'unavailable');
  },
  WITHOUT_SAMPLE_DATA,
);
