import type { Page } from '@playwright/test';

import type { NewReport } from '@/api/generated';

import type { ServerClient } from './serverClient';

export const FALSE_CLOSURE = 'Closed, everyone go home';

/** Sends one report of the post from each named member. */
export async function reportPostAs(
  server: ServerClient,
  postId: string,
  names: string[],
  report: NewReport = { reason: 'spam' },
) {
  for (const name of names) {
    const reporter = await server.signIn(name);
    await reporter.api.reportPost({ path: { id: postId }, body: report });
  }
}

export function reportUntilUnderReview(server: ServerClient, postId: string) {
  return reportPostAs(server, postId, ['Aoi', 'Haru', 'Sara']);
}

/** A Closed report at Daikoku with a note and a photo, which each of `reporterNames` reports as false. */
export async function createFalseClosure(server: ServerClient, reporterNames: string[] = []) {
  const author = await server.signIn('Prankster');
  const photoUrl = await author.uploadPhoto();
  const post = await author.createStatusPost('daikoku', { openState: 'closed', text: FALSE_CLOSURE, photoUrl });
  await reportPostAs(server, post.id, reporterNames, { reason: 'falseInformation' });
  return { author, post };
}

/** Presses the button, then the confirmation's button whose name contains the same text. */
export async function pressAndConfirm(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}
