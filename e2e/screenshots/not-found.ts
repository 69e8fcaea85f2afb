import { defineScene, WITHOUT_SAMPLE_DATA } from '../support/scenes';

defineScene(
  'not-found',
  async ({ openPhone, captureScreen, t }) => {
    const { page } = await openPhone({ path: '/unknown' });
    await page.getByRole('button', { name: t('common.back') }).waitFor();
    await captureScreen(page);
  },
  WITHOUT_SAMPLE_DATA,
);
