import { expect, test as base } from '@playwright/test';

import { createPhone, type Phone, type PhoneOptions } from './phone';
import { createServerClient, type ServerClient } from './serverClient';
import { startServerProcess } from './serverProcess';

export type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

interface Fixtures {
  hasSampleData: boolean;
  /** A server process and a database that belong to this test alone. */
  server: ServerClient;
  /** Opens the app on one more phone. An uncaught error on any phone fails the test. */
  openPhone: OpenPhone;
}

export const test = base.extend<Fixtures>({
  hasSampleData: [false, { option: true }],

  async server({ hasSampleData }, use, testInfo) {
    const serverProcess = await startServerProcess({ hasSampleData });
    await use(createServerClient(serverProcess.url));
    await serverProcess.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server-output', { body: serverProcess.getOutput() });
    }
  },

  async openPhone({ browser, server }, use) {
    const phones: Phone[] = [];
    await use(async (options = {}) => {
      const phone = await createPhone(browser, server.url, options);
      phones.push(phone);
      await phone.page.goto(options.path ?? '/');
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap((phone) => phone.uncaughtErrors)).toEqual([]);
  },
});

export { expect };
