import { randomUUID } from 'node:crypto';

import { countUnlockedDays } from '../../support/calendar';
import { expect, test } from '../../support/fixtures';

test('9. reward pass: an ad unlocks all 30 days for about 24 hours', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const { page, pressSheetButton } = await openPhone({ member, path: '/rest-areas/daikoku/calendar' });

  await page.getByRole('button', { name: 'Unlock with Premium' }).click();
  await page.getByRole('button', { name: 'Watch ad for 24 h' }).click();
  await pressSheetButton('Watch to the end');

  await expect(page.getByText(/^(24 h|23 h 59 min) left$/)).toBeVisible();
  await page.getByRole('button', { name: 'Back to the calendar' }).click();
  await expect(page.getByRole('button', { name: /^Today, / })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unlock with Premium' })).toBeHidden();
  expect(await countUnlockedDays(page)).toBe(30);
});

test('9. reward pass: a second ad within 24 hours is refused', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  const { page, pressSheetButton } = await openPhone({ member, path: '/premium' });
  await page.getByRole('button', { name: 'Watch ad for 24 h' }).click();
  await pressSheetButton('Watch to the end');
  await expect(page.getByText('24-hour pass active')).toBeVisible();

  await server.advanceMinutes(23 * 60);
  await page.reload();

  await expect(page.getByText(/^(1 h|59 min) left$/)).toBeVisible();
  await expect(page.getByText(/^Next pass available/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Watch ad for 24 h' })).toBeDisabled();
  const rewardToken = `dev-reward:${member.user.id}:${randomUUID()}`;
  await expect(member.api.claimReward({ body: { rewardToken } })).rejects.toThrow('REWARD_COOLDOWN');
});
