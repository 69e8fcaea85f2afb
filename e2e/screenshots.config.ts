import { defineConfig } from '@playwright/test';

import acceptanceConfig from './playwright.config';

export default defineConfig({
  ...acceptanceConfig,
  testDir: 'screenshots',
  testMatch: '*.ts',
  timeout: 180_000,
  use: { ...acceptanceConfig.use, deviceScaleFactor: 2 },
});
