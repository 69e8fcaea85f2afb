import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { withConnection } from '../../../src/db/connection.js';
import { createClient, signInMember } from '../../support/client.js';
import { createTestDatabase, dropTestDatabase } from '../../support/database.js';
import { spawnProcess } from '../../support/process.js';

type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ServerProcess = Awaited<ReturnType<Deployment['startProcess']>>;

/** One database and one media directory, for any number of processes that run the development entry with its jobs. */
async function createDeployment() {
  const databaseUrl = await createTestDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'aiteru-media-'));
  const processes: ReturnType<typeof spawnProcess>[] = [];

  async function startProcess(env: Record<string, string> = {}) {
    const settings = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, SEED_SAMPLE_DATA: 'false', ...env };
    const entry = spawnProcess('dev/main.ts', settings);
    processes.push(entry);
    const { baseUrl, guest } = await entry.waitForListening();

    return {
      ...entry,
      baseUrl,
      guest,
      /** The name `admin` signs in the administrator. */
      createMember: (name?: string) => signInMember(baseUrl, name),
      /** Calls this process with a session that another one issued. */
      createClientFor: ({ token }: { token: string }) => createClient(baseUrl, token),
      /** Asserts that the process is running and has logged no failed request. */
      async expectHealthy() {
        expect(await guest.get('/health')).toMatchObject({ status: 200 });
        expect(entry.getOutput()).not.toContain('request failed');
      },
    };
  }

  return {
    databaseUrl,
    startProcess,
    queryRows: async (sql: string, values?: unknown[]) =>
      (await withConnection(databaseUrl, (client) => client.query(sql, values))).rows,
    async stop() {
      for (const { child } of processes) child.kill('SIGKILL');
      await Promise.all(processes.map(({ exit }) => exit));
      await rm(mediaDirectory, { recursive: true });
      await dropTestDatabase(databaseUrl);
    },
  };
}

// eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's dependencies from this pattern
async function provideDeployment({}, use: (deployment: Deployment) => Promise<void>) {
  const deployment = await createDeployment();
  await use(deployment);
  await deployment.stop();
}

/** `it` with a `deployment` for one test. The shared fixtures last for all tests of a file. */
export const it = test.extend<{ deployment: Deployment; sharedDeployment: Deployment; sharedServer: ServerProcess }>({
  deployment: provideDeployment,
  sharedDeployment: [provideDeployment, { scope: 'file' }],
  sharedServer: [async ({ sharedDeployment }, use) => use(await sharedDeployment.startProcess()), { scope: 'file' }],
});
