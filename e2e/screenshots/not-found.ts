import { defineScene } from '../support/scenes';

defineScene(
  'not-found',
  async ({ openPhone, capture, t }) => {
    const { page } = await openPhone({ path: '/unknown' });
    await page.getByRole('button', { name: t('common.back') }).waitFor();
    await capture(page);
  },
  { hasSampleData: false },
);
