import dayjs from 'dayjs';

import { expect } from '../support/fixtures';
import { defineScene } from '../support/scenes';

const CALENDAR_PATH = '/rest-areas/daikoku/calendar';

defineScene('calendar-free', async ({ server, openPhone, t, capture }) => {
  await server.advanceToJapanTime('20:14');
  const { page } = await openPhone({ path: CALENDAR_PATH });
  await expect(page.getByText(t('predictions.unlock.title'))).toBeVisible();
  await capture(page);

  const today = dayjs((await server.guestApi.getPredictions({ path: { id: 'daikoku' } })).data.today);
  await server.advanceMinutes((today.daysInMonth() - today.date()) * 24 * 60);
  await page.reload();
  await expect(page.getByText(t('predictions.unlock.title'))).toBeVisible();
  await capture(page, 'month-end');
});

defineScene('today-card', async ({ openPhone, t, capture }) => {
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  await capture(
    page,
    'estimate',
    page.getByRole('button', { name: `${t('predictions.today')} ${t('predictions.estimate')}` }),
  );

  await page.route('**/predictions', (route) => route.abort());
  await page.reload();
  await capture(page, 'error', page.getByText(t('predictions.loadFailed')));
});

defineScene('calendar-premium', async ({ server, openPhone, t, capture }) => {
  const { page } = await openPhone({ member: await server.signIn('premium'), path: CALENDAR_PATH });
  await expect(page.getByRole('slider')).toBeVisible();
  await capture(page);

  const saturdays = page.getByRole('button', { name: /Sat|（土）/ });
  if ((await saturdays.count()) === 0) await page.getByRole('button', { name: t('predictions.nextMonth') }).click();
  await saturdays.first().click();
  await capture(page, 'day', page.getByRole('slider'));
});

defineScene(
  'calendar-without-data',
  async ({ server, openPhone, t, capture }) => {
    const { page } = await openPhone({ member: await server.signIn('premium'), path: CALENDAR_PATH });
    await expect(page.getByText(t('predictions.summary.noData'))).toBeVisible();
    await capture(page);

    await page.route('**/predictions', () => {});
    await page.reload();
    await expect(page.getByText(t('predictions.title'), { exact: true })).toBeVisible();
    await capture(page, 'loading');

    await page.route('**/predictions', (route) => route.abort());
    await page.reload();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await capture(page, 'error');
  },
  { hasSampleData: false },
);
