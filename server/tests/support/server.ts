import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import { onTestFinished, test } from 'vitest';
import { createDevApp } from '../../dev/app.js';
import { createFakeIdTokenVerifier } from '../../dev/fake-id-token-verifier.js';
import { createFakeReceiptVerifier, createFakeRewardVerifier } from '../../dev/fake-purchase-verifiers.js';
import { createFakePushGateway } from '../../dev/fake-push-gateway.js';
import { createLogger } from '../../src/common/logger.js';
import { parseConfig, serverConfigSchema } from '../../src/config.js';
import { findJob } from '../../src/jobs/registry.js';
import { createRunnerOptions } from '../../src/jobs/worker.js';
import { createFileMediaStore } from '../../src/media/media-store.js';
import { changeRole } from '../../src/moderation/role-service.js';
import { startServer } from '../../src/server.js';
import { createServices, type Adapters } from '../../src/services.js';
import { createClient, signInMember } from './client.js';
import { createTestClock } from './clock.js';
import { createTestDatabase, dropTestDatabase } from './database.js';

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestMember = Awaited<ReturnType<typeof signInMember>>;

interface TestServerOptions {
  /** Settings by environment variable. Pass another server's DATABASE_URL to share its database. */
  env?: Record<string, string>;
  adapters?: Partial<Adapters>;
  hasDevRoutes?: boolean;
}

/** Starts the real server on a database of its own. No job runs unless the test runs it. */
export async function createTestServer({ env, adapters, hasDevRoutes }: TestServerOptions = {}) {
  const databaseUrl = env?.DATABASE_URL ?? (await createTestDatabase());
  const config = parseConfig(serverConfigSchema, { DATABASE_URL: databaseUrl, PORT: '0', ...env });
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'aiteru-media-'));
  const clock = createTestClock();
  const logLines: string[] = [];
  const pushGateway = createFakePushGateway(clock);
  const receiptVerifier = createFakeReceiptVerifier(clock);
  const services = createServices(config, {
    clock,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    idTokenVerifier: createFakeIdTokenVerifier(),
    mediaStore: createFileMediaStore(mediaDirectory),
    pushGateway,
    receiptVerifier,
    rewardVerifier: createFakeRewardVerifier(),
    ...adapters,
  });
  const runningServer = await startServer(
    services,
    hasDevRoutes ? createDevApp(services, { clock, pushGateway }) : undefined,
  );
  const baseUrl = `http://127.0.0.1:${runningServer.port}`;
  const guest = createClient(baseUrl);
  const createMember = (name?: string) => signInMember(baseUrl, name);

  return {
    baseUrl,
    databaseUrl,
    mediaDirectory,
    clock,
    logLines,
    pushGateway,
    receiptVerifier,
    services,
    guest,
    createMember,
    createMembers: (count: number) => Promise.all(Array.from({ length: count }, () => createMember())),
    async createAdmin() {
      const admin = await createMember();
      await changeRole(services, admin.id, 'admin');
      return admin;
    },
    queryRows: async (sql: string, values?: unknown[]) => (await services.db.query(sql, values)).rows,
    async runJob(name: string) {
      const job = findJob(name);
      if (!job) throw new Error(`job ${name} is not registered`);
      await job.run(services);
    },
    /** Runs the enqueued jobs that are due by the database's time. */
    runQueuedJobs: () => runOnce({ ...createRunnerOptions(services), connectionString: databaseUrl, concurrency: 1 }),
    async stop() {
      await runningServer.stop();
      await services.db.close();
      await rm(mediaDirectory, { recursive: true, force: true });
      if (!env?.DATABASE_URL) await dropTestDatabase(databaseUrl);
    },
  };
}

/** For a test that needs other options than the `server` fixture has. Stops the server when the test ends. */
export async function startTestServer(options: TestServerOptions) {
  const server = await createTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}

/** `it` with a fresh `server`, and with a signed-in `member` and `admin` for the tests that name them. */
export const it = test.extend<{ server: TestServer; member: TestMember; admin: TestMember }>({
  // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's dependencies from this pattern
  server: async ({}, use) => {
    const server = await createTestServer();
    await use(server);
    await server.stop();
  },
  member: async ({ server }, use) => use(await server.createMember()),
  admin: async ({ server }, use) => use(await server.createAdmin()),
});
