import { expect } from '../support/fixtures';
import { defineScene, WITHOUT_SAMPLE_DATA } from '../support/scenes';

const DAIKOKU_ROW = { name: /^(Daikoku|大黒),/ };
const NEAR_SHIBAURA = { latitude: 35.658, longitude: 139.745 };

defineScene('list', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone({ location: NEAR_SHIBAURA });
  const { page } = phone;
  await expect(page.getByRole('button', DAIKOKU_ROW)).toBeVisible();
  await captureScreen(page);

  await page.getByRole('button', { name: t('restAreas.sort.featured') }).click();
  await captureScreen(page, 'sort-menu');

  await page.getByRole('radio', { name: t('restAreas.sort.distance') }).click();
  await expect(page.getByText(/ km$/).first()).toBeVisible();
  await captureScreen(page, 'nearest');

  await phone.goOffline();
  await page.clock.setSystemTime(Date.now() + 45 * 60_000);
  await page.reload();
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await captureScreen(page, 'offline');
});

defineScene(
  'list-without-data',
  async ({ openPhone, t, captureScreen }) => {
    const { page } = await openPhone({ settings: { sortMode: 'distance' } });
    await expect(page.getByText(t('restAreas.sort.denied'))).toBeVisible();
    await captureScreen(page, 'location-denied');

    await page.route('**/rest-areas', () => {});
    await page.evaluate(() => localStorage.removeItem('aiteru.rest-areas'));
    await page.reload();
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await captureScreen(page, 'loading');

    await page.route('**/rest-areas', (route) => route.abort());
    await page.reload();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(page, 'error');

    await page.route('**/rest-areas', async (route) =>
      route.fulfill({ response: await route.fetch(), json: { restAreas: [] } }),
    );
    await page.getByRole('button', { name: t('common.retry') }).click();
    await expect(page.getByText(t('restAreas.empty.title'))).toBeVisible();
    await captureScreen(page, 'empty');
  },
  WITHOUT_SAMPLE_DATA,
);

defineScene('detail', async ({ server, openPhone, t, captureScreen }) => {
  const { restAreas } = (await server.guestApi.listRestAreas()).data;
  const { page } = await openPhone({ member: await server.signIn('Mio') });
  for (const status of ['full', 'closed', 'unknown', 'crowded']) {
    await page.goto(`/rest-areas/${restAreas.find((restArea) => restArea.status === status)?.id}`);
    await expect(page.getByTestId('status-card')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await captureScreen(page, status);
  }

  await page.goto('/rest-areas/daikoku');
  await page.getByRole('button', { name: t('restAreas.officialSite') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'scrolled');
});

defineScene(
  'status-report',
  async ({ server, openPhone, t, captureScreen }) => {
    const member = await server.signIn('Mio');
    const phone = await openPhone({ member, path: '/rest-areas/daikoku/report' });
    const { page } = phone;
    await page.getByRole('radio', { name: t('status.report.full') }).click();
    await page.getByLabel(t('statusReport.note')).fill(t('statusReport.notePlaceholder'));
    await phone.pickPhoto(page.getByRole('button', { name: t('photos.library') }));
    await expect(page.getByRole('button', { name: t('photos.remove') })).toBeVisible();
    await captureScreen(page);

    await member.createStatusPost('daikoku', { openState: 'closed' });
    await page.reload();
    await page.getByRole('button', { name: t('statusReport.submit') }).click();
    await expect(
      page.getByText(t('statusReport.rateLimited', { wait: t('time.minutes', { minutes: 10 }) })),
    ).toBeVisible();
    await captureScreen(page, 'closed-refused');

    const admin = await server.signIn('admin');
    await admin.api.restrictUser({ path: { id: member.user.id }, body: { durationDays: 7 } });
    await expect(page.getByRole('button', { name: t('statusReport.submit') })).toBeDisabled();
    await captureScreen(page, 'restricted');

    await member.api.signOut();
    await expect(page.getByText(t('common.signInRequired'))).toBeVisible();
    await captureScreen(page, 'guest');
  },
  WITHOUT_SAMPLE_DATA,
);
