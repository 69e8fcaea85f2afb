import { reportClosure } from '../../support/alerts';
import { expect, test, type OpenPhone } from '../../support/fixtures';
import type { ServerClient } from '../../support/serverClient';

/** Sets quiet hours of 22:00–07:00 and follows Daikoku, both through the app. */
async function followWithQuietHours(server: ServerClient, openPhone: OpenPhone) {
  const member = await server.signIn('Mio');
  const { page, pressSheetButton } = await openPhone({ member, path: '/alerts' });
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await expect
    .poll(async () => (await member.api.getNotificationPrefs()).data)
    .toEqual({ enabled: true, quietStart: '22:00', quietEnd: '07:00' });

  await page.getByRole('button', { name: 'Browse rest areas' }).click();
  await page.getByRole('button', { name: /^Daikoku,/ }).click();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await pressSheetButton('Allow');
  await expect(page.getByText('Following Daikoku. Choose its alerts')).toBeVisible();
  return page;
}

test('10. quiet hours: a closure at 23:00 sends no alert', async ({ server, openPhone }) => {
  await server.advanceToJapanTime('20:00');
  const page = await followWithQuietHours(server, openPhone);
  await server.advanceToJapanTime('23:00');

  await reportClosure(server, 'daikoku');

  await expect(page.getByTestId('status-card')).toContainText('Closed');
  expect(await server.listPushes()).toEqual([]);
});

test('10. quiet hours, control: the same closure at 21:00 sends an alert', async ({ server, openPhone }) => {
  await server.advanceToJapanTime('20:00');
  const page = await followWithQuietHours(server, openPhone);
  await server.advanceToJapanTime('21:00');

  await reportClosure(server, 'daikoku');

  await expect(page.getByText('Daikoku is closed')).toBeVisible();
  expect(await server.listPushes()).toMatchObject([{ restAreaId: 'daikoku' }]);
});
