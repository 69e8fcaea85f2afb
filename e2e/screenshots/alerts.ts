import { reportClosure } from '../support/alerts';
import { expect } from '../support/fixtures';
import { defineScene, WITHOUT_SAMPLE_DATA } from '../support/scenes';

defineScene('alerts', async ({ server, openPhone, t, captureScreen }) => {
  const member = await server.signIn('Hana');
  for (const restAreaId of ['daikoku', 'umihotaru']) {
    await member.api.followRestArea({ path: { restAreaId }, body: { notifyFull: restAreaId === 'daikoku' } });
  }
  await member.api.updateNotificationPrefs({ body: { enabled: true, quietStart: '22:00', quietEnd: '07:00' } });
  const { page } = await openPhone({ member, path: '/alerts', devSettings: { pushPermission: 'granted' } });
  await expect(page.getByText(t('alerts.enabled'))).toBeVisible();
  await captureScreen(page);

  await page.getByRole('button', { name: '22:00' }).click();
  await captureScreen(page, 'time-picker');

  await member.api.followRestArea({ path: { restAreaId: 'heiwajima-outbound' }, body: {} });
  await page.reload();
  await captureScreen(page, 'paused', page.getByText(t('alerts.paused')));

  await member.api.updateNotificationPrefs({ body: { enabled: false, quietStart: null, quietEnd: null } });
  const deniedPhone = await openPhone({ member, path: '/alerts', devSettings: { pushPermission: 'denied' } });
  await expect(deniedPhone.page.getByText(t('alerts.problems.denied'))).toBeVisible();
  await captureScreen(deniedPhone.page, 'denied');
});

defineScene(
  'alerts-without-follows',
  async ({ server, openPhone, t, captureScreen }) => {
    const guest = await openPhone({ path: '/alerts' });
    await expect(guest.page.getByText(t('alerts.guestMessage'))).toBeVisible();
    await captureScreen(guest.page, 'guest');

    const { page } = await openPhone({ member: await server.signIn('Mio'), path: '/alerts' });
    await expect(page.getByText(t('alerts.empty.title'))).toBeVisible();
    await captureScreen(page, 'empty');

    await page.route('**/me/follows', () => {});
    await page.reload();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'loading');

    await page.route('**/me/follows', (route) => route.abort());
    await page.reload();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(page, 'error');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene(
  'alert-received',
  async ({ server, openPhone, t, captureScreen }) => {
    const { page, pressSheetButton } = await openPhone({
      member: await server.signIn('Mio'),
      path: '/rest-areas/daikoku',
    });
    await page.getByRole('button', { name: t('alerts.follow.action'), exact: true }).click();
    const registration = page.waitForResponse('**/me/push-token');
    await pressSheetButton('Allow');
    await registration;
    await reportClosure(server, 'daikoku');
    await expect(page.getByRole('button', { name: t('alerts.view'), exact: true })).toBeVisible();
    await captureScreen(page);
  },
  WITHOUT_SAMPLE_DATA,
);
