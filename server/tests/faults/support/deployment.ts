import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import type { SignInResult } from '../../../src/auth/schemas.js';
import type { PostPage } from '../../../src/posts/schemas.js';
import { withConnection } from '../../../src/db/connection.js';
import { createClient, expectSuccess, type TestClient } from '../../support/client.js';
import { createTestDatabase, dropTestDatabase } from '../../support/database.js';
import { spawnProcess } from '../../support/process.js';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ServerProcess = Awaited<ReturnType<Deployment['startProcess']>>;
export type Member = Awaited<ReturnType<ServerProcess['createMember']>>;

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

    /** The name `admin` signs in the administrator. */
    async function createMember(name: string = randomUUID()) {
      const { token, user } = await expectSuccess<SignInResult>(guest.post('/auth/google', { idToken: `dev:${name}` }));
      return { ...createClient(baseUrl, token), id: user.id, token };
    }

    return {
      ...entry,
      baseUrl,
      guest,
      createMember,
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

/** Fetches Daikoku's changes as the app does after a reconnection. */
export async function fetchChanges(client: TestClient, since: string): Promise<PostPage['posts']> {
  const { posts, hasMore, nextSince } = await client.getPostPage(`?since=${since}`);
  return hasMore ? [...posts, ...(await fetchChanges(client, nextSince))] : posts;
}
