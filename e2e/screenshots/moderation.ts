import { randomUUID } from 'node:crypto';

import { CHAT_PATH, chooseMenuItem } from '../support/chat';
import { expect } from '../support/fixtures';
import { reportPostAs } from '../support/moderation';
import { defineScene, WITHOUT_SAMPLE_DATA } from '../support/scenes';
import type { ServerClient } from '../support/serverClient';

async function createReportedContent(server: ServerClient) {
  const [spamAuthor, closureAuthor, reporter] = [
    await server.signIn('tyre_deals'),
    await server.signIn('night_run'),
    await server.signIn('Sho'),
  ];
  const spam = await spamAuthor.createChatPost('daikoku', { text: 'Cheap wheels tonight only, message me' });
  await reportPostAs(server, spam.id, ['Sho', 'Yui']);
  await reportPostAs(server, spam.id, ['Ren'], { reason: 'other', note: '同じ宣伝を何度も投稿しています' });

  const photoUrl = await closureAuthor.uploadPhoto();
  const closure = await closureAuthor.createStatusPost('tatsumi-1', { openState: 'closed', text: 'Go home', photoUrl });
  await reportPostAs(server, closure.id, ['Sho', 'Yui'], { reason: 'falseInformation' });

  const body = { text: 'Whose white coupe is blocking bay 12?', idempotencyKey: randomUUID() };
  const { data: comment } = await spamAuthor.api.createComment({ path: { id: closure.id }, body });
  await reporter.api.reportComment({ path: { id: comment.id }, body: { reason: 'personalInfo' } });
  await server.advanceMinutes(14);
  return { spamAuthor, closureAuthor };
}

defineScene(
  'report-post',
  async ({ server, openPhone, t, captureScreen }) => {
    const [member, author] = [await server.signIn('Mio'), await server.signIn('tyre_deals')];
    const post = await author.createChatPost('daikoku', { text: 'Cheap wheels tonight only, message me' });
    const { page } = await openPhone({ member, path: CHAT_PATH });
    await chooseMenuItem(page.getByText(post.text), t('posts.report'));
    await page.getByRole('radio', { name: t('moderation.reasons.spam.label') }).click();
    await captureScreen(page);

    await reportPostAs(server, post.id, ['Mio']);
    await page.getByLabel(t('moderation.note')).fill(post.text);
    await page.getByRole('button', { name: t('moderation.submit') }).click();
    await expect(page.getByText(t('errors.ALREADY_REPORTED'))).toBeVisible();
    await captureScreen(page, 'refused');

    const admin = await server.signIn('admin');
    await admin.api.restrictUser({ path: { id: member.user.id }, body: { durationDays: null } });
    await page.reload();
    await expect(page.getByText(t('errors.restrictedPermanently'))).toBeVisible();
    await captureScreen(page, 'restricted');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'admin',
  async ({ server, openPhone, t, captureScreen }) => {
    const memberPhone = await openPhone({ member: await server.signIn('Mio'), path: '/admin/reports' });
    await expect(memberPhone.page.getByText(t('admin.gate.title'))).toBeVisible();
    await captureScreen(memberPhone.page, 'forbidden');

    const admin = await server.signIn('admin');
    const { page } = await openPhone({ member: admin, path: '/admin/restrictions' });
    await expect(page.getByText(t('admin.restrictions.emptyTitle'))).toBeVisible();
    await captureScreen(page, 'restrictions-empty');
    await page.goto('/admin/reports');
    await expect(page.getByText(t('admin.queue.emptyTitle'))).toBeVisible();
    await captureScreen(page, 'queue-empty');

    const { spamAuthor, closureAuthor } = await createReportedContent(server);
    await page.reload();
    await page.waitForLoadState('networkidle');
    const spamCard = page.getByRole('article').filter({ hasText: 'Cheap wheels' });
    await expect(spamCard).toBeVisible();
    await captureScreen(page, 'queue');

    for (const [state, button] of [
      ['dismiss', spamCard.getByRole('button', { name: t('admin.dismiss.label') })],
      ['restrict', spamCard.getByRole('button', { name: t('admin.restrict.title', { nickname: 'tyre_deals' }) })],
      ['photo', page.getByRole('button', { name: t('admin.queue.photo') })],
    ] as const) {
      await button.click();
      await captureScreen(page, state);
      await page.reload();
    }

    await admin.api.restrictUser({ path: { id: spamAuthor.user.id }, body: { durationDays: null } });
    await admin.api.restrictUser({ path: { id: closureAuthor.user.id }, body: { durationDays: 7 } });
    await page.reload();
    await spamCard.getByText(t('admin.queue.reportersAndNotes', { count: 1 })).click();
    await captureScreen(page, 'queue-expanded');
    await page
      .getByRole('button', { name: t('admin.restrict.title', { nickname: 'tyre_deals' }) })
      .first()
      .click();
    await captureScreen(page, 'restrict-again');
    await page.goto('/admin/restrictions');
    await expect(page.getByText('night_run')).toBeVisible();
    await captureScreen(page, 'restrictions');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'rest-area-editor',
  async ({ server, openPhone, t, captureScreen }) => {
    const { page } = await openPhone({ member: await server.signIn('admin'), path: '/admin/rest-areas' });
    const saveButton = page.getByRole('button', { name: t('common.save') });
    await page.getByRole('button', { name: 'Tatsumi No. 2' }).click();
    await expect(saveButton).toBeVisible();
    await captureScreen(page);

    await page.getByRole('switch').click();
    await captureScreen(page, 'inactive');
    await saveButton.click();
    await expect(page.getByText(t('admin.editor.saved'))).toBeVisible();
    await expect(page.getByText(t('admin.editor.saved'))).toBeHidden();
    await captureScreen(page, 'list');

    await page.getByRole('button', { name: t('admin.editor.newTitle') }).click();
    await saveButton.click();
    await captureScreen(page, 'invalid');
    await page.getByText(t('admin.editor.errors.id')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'invalid-scrolled');
  },
  WITHOUT_SAMPLE_DATA,
);
