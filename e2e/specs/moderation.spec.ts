import { randomUUID } from 'node:crypto';

import { CHAT_PATH, chooseMenuItem, getMessage, listServerPosts } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { createFalseClosure, FALSE_CLOSURE, pressAndConfirm, reportUntilUnderReview } from '../support/moderation';

test('one report hides the post for the reporter and shows its note in the queue', async ({ server, openPhone }) => {
  await createFalseClosure(server);
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: CHAT_PATH });

  await chooseMenuItem(page.getByText(FALSE_CLOSURE), 'Report');
  await page.getByRole('radio', { name: 'False information' }).click();
  await page.getByLabel('Note').fill('<b>I am parked here</b>');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page).toHaveURL(CHAT_PATH);
  await expect(getMessage(page, FALSE_CLOSURE)).toHaveCount(0);
  const admin = await openPhone({ member: await server.signIn('admin'), path: '/admin/reports' });
  await admin.page.getByRole('button', { name: 'Reporters and 1 note' }).click();
  await expect(admin.page.getByRole('article')).toContainText(/Mio.*<b>I am parked here<\/b>/);
});

test('a reported comment can be deleted from the queue', async ({ server, openPhone }) => {
  const { author, post } = await createFalseClosure(server);
  await author.api.createComment({ path: { id: post.id }, body: { text: 'Call 090', idempotencyKey: randomUUID() } });
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: `/posts/${post.id}` });
  await chooseMenuItem(page.getByText('Call 090'), 'Report');
  await expect(page.getByText('Call 090').filter({ visible: true })).toBeVisible();
  await page.getByRole('radio', { name: 'Personal info' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  const admin = await openPhone({ member: await server.signIn('admin'), path: '/admin/reports' });

  await pressAndConfirm(admin.page, 'Delete comment');

  await expect(admin.page.getByText('All clear')).toBeVisible();
  expect((await server.guestApi.listComments({ path: { id: post.id } })).data.comments).toMatchObject([{ text: '' }]);
});

test('a second report of the same post is refused', async ({ server, openPhone }) => {
  const { post } = await createFalseClosure(server, ['Mio']);
  const { page } = await openPhone({ member: await server.signIn('Mio'), path: `/posts/${post.id}/report` });

  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('You’ve already reported this.')).toBeVisible();
});

test('an auto-hidden post leaves the status and the photo strip until Dismiss', async ({ server, openPhone }) => {
  const { post } = await createFalseClosure(server);
  const { page } = await openPhone({ path: '/rest-areas/daikoku' });
  const photo = page.locator(`img[src*="${post.photoUrl}"]`);
  await expect(photo.first()).toBeAttached();
  await reportUntilUnderReview(server, post.id);
  await expect(page.getByTestId('status-card')).toContainText('Unknown');
  await expect(photo).toHaveCount(0);
  const admin = await openPhone({ member: await server.signIn('admin'), path: '/admin/reports' });

  await pressAndConfirm(admin.page, 'Dismiss');

  await expect(page.getByTestId('status-card')).toContainText('Closed');
  await expect(photo.first()).toBeAttached();
});

test('the queue keeps the text and photo of a post that its author deleted', async ({ server, openPhone }) => {
  const { author, post } = await createFalseClosure(server, ['Sho']);
  await author.api.deletePost({ path: { id: post.id } });

  const { page } = await openPhone({ member: await server.signIn('admin'), path: '/admin/reports' });

  await expect(page.getByRole('article')).toContainText(new RegExp(`Already deleted.*${FALSE_CLOSURE}`));
  const image = page.getByRole('button', { name: 'Reported photo' }).locator('img');
  await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
});

test('Delete post shows "Removed" in an open chat', async ({ server, openPhone }) => {
  await createFalseClosure(server, ['Sho']);
  const { page } = await openPhone({ path: CHAT_PATH });
  await expect(getMessage(page, FALSE_CLOSURE)).toBeVisible();
  const admin = await openPhone({ member: await server.signIn('admin'), path: '/admin/reports' });

  await pressAndConfirm(admin.page, 'Delete post');

  await expect(getMessage(page, 'Removed')).toBeVisible();
});

test("a restriction can delete the member's recent posts", async ({ server, openPhone }) => {
  await createFalseClosure(server, ['Sho']);
  const { page } = await openPhone({ member: await server.signIn('admin'), path: '/admin/reports' });

  await page.getByRole('button', { name: 'Restrict Prankster' }).click();
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Restrict for 1 day' }).click();

  await expect(page.getByText('All clear')).toBeVisible();
  expect(await listServerPosts(server)).toMatchObject([{ state: 'deleted' }]);
});

test("Lift removes the notice from the member's open screen", async ({ server, openPhone }) => {
  const [member, admin] = [await server.signIn('Mio'), await server.signIn('admin')];
  await admin.api.restrictUser({ path: { id: member.user.id }, body: { durationDays: null } });
  const notice = (await openPhone({ member, path: '/profile' })).page.getByText('permanently restricted');
  await expect(notice).toBeVisible();
  const { page } = await openPhone({ member: admin, path: '/admin/restrictions' });

  await page.getByRole('button', { name: 'Lift the restriction on Mio' }).click();
  await page.getByRole('button', { name: 'Lift', exact: true }).click();

  await expect(notice).toHaveCount(0);
});
