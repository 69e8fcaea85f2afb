import type { Page } from '@playwright/test';

import type { NewReport } from '@/api/generated';

import type { ServerClient } from './serverClient';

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

/** Presses the button, then the confirmation's button whose name contains the same text. */
export async function pressAndConfirm(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}
