import { randomUUID } from 'node:crypto';

import { CALENDAR_PATH, countUnlockedDays } from '../support/calendar';
import { expect, test } from '../support/fixtures';

const TODAY_BUTTON = { name: /^Today, / };
const UNLOCK_BUTTON = { name: 'Unlock with Premium' };

/** The app reads its clock every 10 seconds. */
const CLOCK_TIMEOUT_MS = 30_000;

test('today’s card opens a calendar in which a guest has today only', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });

  await page.getByRole('button', { name: /^Today No data/ }).click();

  await expect(page.getByRole('button', UNLOCK_BUTTON)).toBeVisible();
  expect(await countUnlockedDays(page)).toBe(1);
});

test('a tap on the chart gives the estimate of that hour', async ({ server, openPhone }) => {
  await server.advanceToJapanTime('12:30');
  await (await server.signIn('Mio')).createStatusPost('daikoku', { congestion: 'crowded' });
  await server.advanceToJapanTime('04:00');
  await server.runJob('generate-predictions');
  const { page } = await openPhone({ path: CALENDAR_PATH });
  const chart = page.getByRole('slider');
  await expect(chart).toHaveAttribute('aria-valuetext', '4:00–5:00, No data');

  const { width } = await chart.evaluate((element) => element.getBoundingClientRect());
  await chart.click({ position: { x: (width * 12.5) / 24, y: 40 } });

  await expect(chart).toHaveAttribute('aria-valuetext', '12:00–13:00, Crowded');
});

test('an open calendar locks when the pass runs out, without a connection', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.api.claimReward({ body: { rewardToken: `dev-reward:${member.user.id}:${randomUUID()}` } });
  await server.advanceMinutes(24 * 60 - 5);
  const phone = await openPhone({ member, path: CALENDAR_PATH });
  const { page } = phone;
  await expect(page.getByRole('button', TODAY_BUTTON)).toBeVisible();
  await expect(page.getByRole('button', UNLOCK_BUTTON)).toBeHidden();
  await phone.goOffline();

  await page.clock.setSystemTime(Date.now() + 10 * 60_000);

  await expect(page.getByRole('button', UNLOCK_BUTTON)).toBeVisible({ timeout: CLOCK_TIMEOUT_MS });
});

test('an open calendar advances to the next day at midnight in Japan', async ({ server, openPhone }) => {
  await server.advanceToJapanTime('23:55');
  const { page } = await openPhone({ path: CALENDAR_PATH });
  const todayButton = page.getByRole('button', TODAY_BUTTON);
  const previousLabel = await todayButton.getAttribute('aria-label');

  await server.advanceMinutes(10);
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);

  await expect(todayButton).not.toHaveAttribute('aria-label', previousLabel ?? '', { timeout: CLOCK_TIMEOUT_MS });
});
