import { expect, test } from '../support/fixtures';

test('the dev entry shows the status that the server holds', async ({ server, openPhone }) => {
  const member = await server.signIn('Mio');
  await member.createStatusPost('daikoku', { congestion: 'full' });

  const { page } = await openPhone();

  await expect(page.getByRole('button', { name: /^Daikoku.*Full/ })).toBeVisible();
});
