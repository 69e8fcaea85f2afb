import {
  CHAT_PATH,
  chooseMenuItem,
  getMessage,
  getMessageInput,
  getSendButton,
  waitUntilCached,
} from '../../support/chat';
import { expect, test } from '../../support/fixtures';

test('8. hide and unhide: a hidden post leaves the chat, and Profile brings it back', async ({ server, openPhone }) => {
  await (await server.signIn('Kenta')).createChatPost('daikoku', { text: 'Any space left?' });
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH });

  await chooseMenuItem(page.getByText('Any space left?'), 'Hide');
  await expect(page.getByText('Post hidden')).toBeVisible();
  await expect(getMessage(page, 'Any space left?')).toHaveCount(0);

  await page.goto('/profile');
  await page.getByRole('button', { name: /^Hidden posts/ }).click();
  await page.getByRole('button', { name: /^Unhide/ }).click();
  await expect(page.getByText('Any space left?')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Rest areas' }).click();
  await page.getByRole('button', { name: /^Daikoku,/ }).click();
  await page.getByRole('button', { name: 'Chat' }).click();

  await expect(getMessage(page, 'Any space left?')).toBeVisible();
});

test('11. offline view: cached statuses and messages show, and Send is disabled', async ({ server, openPhone }) => {
  await (await server.signIn('Kenta')).createStatusPost('daikoku', { congestion: 'full', text: 'Queue on the loop' });
  const { page, goOffline } = await openPhone({ member: await server.signIn('Mio') });
  await waitUntilCached(page, 'Queue on the loop');

  await goOffline();
  await page.reload();

  await expect(page.getByText('Offline — updated just now')).toBeVisible();
  await page.getByRole('button', { name: /^Daikoku, Full/ }).click();
  await page.getByRole('button', { name: 'Chat' }).click();
  await expect(getMessage(page, 'Queue on the loop')).toBeVisible();
  await getMessageInput(page).fill('Still full?');
  await expect(getSendButton(page)).toBeDisabled();
});
