import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import { reportPostAs } from '../support/moderation';
import { defineScene, WITHOUT_SAMPLE_DATA } from '../support/scenes';

const LONGEST_NICKNAME = '湾岸線を毎晩走っている長距離ドライバー🚚';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

defineScene(
  'profile',
  async ({ server, openPhone, t, captureScreen }) => {
    const guest = await openPhone({ path: '/profile' });
    await expect(guest.page.getByText(t('profile.guest.heading'))).toBeVisible();
    await captureScreen(guest.page, 'guest');
    await pressButton(guest.page, t('profile.language.title'));
    await captureScreen(guest.page, 'language');

    const [member, admin] = [await server.signIn('Mio'), await server.signIn('admin')];
    await member.createChatPost('daikoku', { text: 'Just arrived' });
    const adminPhone = await openPhone({ member: admin, path: '/profile' });
    await expect(adminPhone.page.getByRole('button', { name: `${t('admin.queue.title')} 0` })).toBeVisible();
    await captureScreen(adminPhone.page, 'admin');

    const { page, goOffline } = await openPhone({ member, path: '/profile' });
    await expect(page.getByRole('button', { name: `${t('profile.myPosts.title')} 1` })).toBeVisible();
    await captureScreen(page);
    await pressButton(page, t('profile.signOut.label'));
    await captureScreen(page, 'sign-out');
    await pressButton(page, t('common.cancel'));
    await pressButton(page, t('profile.deleteAccount.label'));
    await captureScreen(page, 'delete-account');

    await member.api.updateMe({ body: { nickname: LONGEST_NICKNAME, avatarUrl: await member.uploadPhoto() } });
    await admin.api.restrictUser({ path: { id: member.user.id }, body: { durationDays: 7 } });
    await page.reload();
    await expect(page.getByText(LONGEST_NICKNAME)).toBeVisible();
    await page.waitForLoadState('networkidle');
    await goOffline();
    await captureScreen(page, 'restricted-offline');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'edit-profile',
  async ({ server, openPhone, t, captureScreen }) => {
    const { page, pickPhoto } = await openPhone({ member: await server.signIn('Mio'), path: '/profile/edit' });
    const nicknameField = page.getByLabel(t('profile.form.nickname'));
    await expect(nicknameField).toBeVisible();
    await captureScreen(page);

    await pressButton(page, t('photos.add'));
    await pickPhoto(page.getByRole('button', { name: t('photos.library') }));
    await expect(page.getByText(t('profile.form.changePhoto'))).toBeVisible();
    await nicknameField.fill('M');
    await pressButton(page, t('common.save'));
    await captureScreen(page, 'invalid');

    await page.route('**/media', (route) => route.abort());
    await nicknameField.fill('Mio');
    await pressButton(page, t('common.save'));
    await expect(page.getByText(t('errors.network'))).toBeVisible();
    await captureScreen(page, 'failed');
    await pressButton(page, t('common.back'));
    await captureScreen(page, 'discard');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'profile-lists',
  async ({ server, openPhone, t, captureScreen }) => {
    const [member, author] = [await server.signIn('Mio'), await server.signIn('Kenta')];
    const { page } = await openPhone({ member });
    async function captureList(route: string, expectedText: string, state: string) {
      await page.goto(`/profile/${route}`);
      await expect(page.getByText(expectedText).first()).toBeVisible();
      await captureScreen(page, state);
    }
    await captureList('posts', t('profile.myPosts.emptyTitle'), 'posts-empty');
    await captureList('hidden-posts', t('profile.hiddenPosts.emptyTitle'), 'hidden-empty');
    await captureList('blocked-members', t('profile.blockedUsers.emptyTitle'), 'blocked-empty');

    const reportedPost = await member.createChatPost('shibaura', { text: 'レインボーブリッジがきれいに見えます' });
    await reportPostAs(server, reportedPost.id, ['Sho', 'Yui', 'Ren']);
    const photoUrl = await member.uploadPhoto();
    await member.createStatusPost('daikoku', { congestion: 'full', text: 'Queue is back to the loop.', photoUrl });
    const hiddenPost = await author.createChatPost('daikoku', { text: 'Anyone selling a set of winter tyres?' });
    await member.api.hidePost({ path: { id: hiddenPost.id } });
    await captureList('posts', t('profile.myPosts.options'), 'posts');
    await captureList('hidden-posts', hiddenPost.text, 'hidden');

    const otherMember = await server.signIn('Sho');
    await otherMember.api.updateMe({ body: { nickname: LONGEST_NICKNAME } });
    for (const { user } of [author, otherMember]) await member.api.blockUser({ path: { userId: user.id } });
    await captureList('blocked-members', 'Kenta', 'blocked');

    await page.route('**/me/posts*', () => {});
    await captureList('posts', t('profile.myPosts.title'), 'loading');
    await page.route('**/me/posts*', (route) => route.abort());
    await captureList('posts', t('common.loadFailed'), 'error');
    await member.api.signOut();
    await captureList('posts', t('common.signInRequired'), 'guest');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'legal',
  async ({ server, openPhone, t, captureScreen }) => {
    const { page } = await openPhone({ member: await server.signIn('Mio') });
    for (const name of ['rules', 'privacy', 'about'] as const) {
      await page.goto(`/${name}`);
      await expect(page.getByText(t('legal.contact.memberId'))).toBeAttached();
      await captureScreen(page, name);
    }
    await page.getByText(t('legal.about.credits.holidays.source')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'about-scrolled');
  },
  WITHOUT_SAMPLE_DATA,
);
