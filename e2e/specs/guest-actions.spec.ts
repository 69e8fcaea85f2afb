import { CHAT_PATH, chooseMenuItem, getMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const DETAIL_PATH = '/rest-areas/daikoku';
const NOTE = 'Queue to the loop';

test.beforeEach(async ({ server }) => {
  await (await server.signIn('Ren')).createStatusPost('daikoku', { congestion: 'full', text: NOTE });
});

/** Signs in for the first time, which leads through Profile setup. */
async function signUp({ page, pressSheetButton }: Phone) {
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await pressSheetButton('Mio');
  await page.getByLabel('Nickname').fill('Mio');
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('a guest’s one-tap confirmation is posted after signing up', async ({ openPhone }) => {
  const phone = await openPhone({ path: DETAIL_PATH });
  await phone.page.getByRole('button', { name: 'Yes, still full' }).click();

  await signUp(phone);

  await expect(phone.page.getByText(/^2 reports/)).toBeVisible();
});

test('a guest’s follow is saved after signing up', async ({ openPhone }) => {
  const phone = await openPhone({ path: DETAIL_PATH });
  await phone.page.getByRole('button', { name: 'Follow' }).click();

  await signUp(phone);
  await phone.pressSheetButton('Allow');

  await expect(phone.page.getByRole('button', { name: 'Following' })).toBeVisible();
});

test('a guest’s like counts after signing up', async ({ openPhone }) => {
  const phone = await openPhone({ path: CHAT_PATH });
  await phone.page.getByRole('button', { name: 'Like, 0 likes' }).click();

  await signUp(phone);

  await expect(phone.page.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
});

test('a guest’s Hide takes effect after signing up', async ({ openPhone }) => {
  const phone = await openPhone({ path: CHAT_PATH });
  await chooseMenuItem(phone.page.getByText(NOTE), 'Hide');

  await signUp(phone);

  await expect(phone.page.getByText('Post hidden')).toBeVisible();
  await expect(getMessage(phone.page, NOTE)).toHaveCount(0);
});

for (const [itemName, expectedHeading] of [
  ['Comment', 'Comments'],
  ['Report', 'Report post'],
] as const) {
  test(`a guest’s ${itemName} opens its screen above the chat after signing up`, async ({ openPhone }) => {
    const phone = await openPhone({ path: CHAT_PATH });
    const { page } = phone;
    await chooseMenuItem(page.getByText(NOTE), itemName);

    await signUp(phone);

    await expect(page.getByRole('heading', { name: expectedHeading, exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(page).toHaveURL(CHAT_PATH);
  });
}

test('a guest’s purchase opens the store after signing up', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/premium' });
  await phone.page.getByRole('button', { name: /^Subscribe/ }).click();

  await signUp(phone);

  await expect(phone.page.getByTestId('dev-sheet')).toContainText('¥');
});
