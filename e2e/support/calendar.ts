import type { Page } from '@playwright/test';

export const CALENDAR_PATH = '/rest-areas/daikoku/calendar';

/** The days of the shown month that have an estimate, on an English phone. */
function getUnlockedDays(page: Page) {
  return page.getByRole('button', { name: /(Sun|Mon|Tue|Wed|Thu|Fri|Sat) \d+ / });
}

/** Pages to the last month, counting the unlocked days on the way. */
export async function countUnlockedDays(page: Page) {
  const nextMonthButton = page.getByRole('button', { name: 'Next month' });
  let dayCount = await getUnlockedDays(page).count();
  while (await nextMonthButton.isEnabled()) {
    await nextMonthButton.click();
    dayCount += await getUnlockedDays(page).count();
  }
  return dayCount;
}
