import dayjs from 'dayjs';

import { CALENDAR_PATH } from '../support/calendar';
import { expect } from '../support/fixtures';
import { defineScene, WITHOUT_SAMPLE_DATA } from '../support/scenes';

defineScene('calendar-free', async ({ server, openPhone, t, captureScreen }) => {
  await server.advanceToJapanTime('20:14');
  const { page } = await openPhone({ path: CALENDAR_PATH });
  await expect(page.getByText(t('predictions.unlock.title'))).toBeVisible();
  await captureScreen(page);

  const today = dayjs((await server.guestApi.getPredictions({ path: { id: 'daikoku' } })).data.today);
  await server.advanceMinutes((today.daysInMonth() - today.date()) * 24 * 60);
  await page.reload();
  await expect(page.getByText(t('predictions.unlock.title'))).toBeVisible();
  await captureScreen(page, 'month-end');
});

defineScene('today-card', async ({ openPhone, t, captureScreen }) => {
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await captureScreen(
    page,
    'estimate',
    page.getByRole('button', { name: `${t('predictions.today')} ${t('predictions.estimate')}` }),
  );

  await page.route('**/predictions', (route) => route.abort());
  await page.reload();
  await captureScreen(page, 'error', page.getByText(t('predictions.loadFailed')));
});

defineScene('calendar-premium', async ({ server, openPhone, t, captureScreen }) => {
  const { page } = await openPhone({ member: await server.signIn('premium'), path: CALENDAR_PATH });
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page);

  const saturdays = page.getByRole('button', { name: /Sat|（土）/ });
  if ((await saturdays.count()) === 0) await page.getByRole('button', { name: t('predictions.nextMonth') }).click();
  await saturdays.first().click();
  await captureScreen(page, 'day', page.getByRole('slider'));
});

defineScene(
  'calendar-without-data',
  async ({ server, openPhone, t, captureScreen }) => {
    const { page } = await openPhone({ member: await server.signIn('premium'), path: CALENDAR_PATH });
    await expect(page.getByText(t('predictions.summary.noData'))).toBeVisible();
    await captureScreen(page);

    await page.route('**/predictions', () => {});
    await page.reload();
    await expect(page.getByText(t('predictions.title'), { exact: true })).toBeVisible();
    await captureScreen(page, 'loading');

    await page.route('**/predictions', (route) => route.abort());
    await page.reload();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(page, 'error');
  },
  WITHOUT_SAMPLE_DATA,
);
