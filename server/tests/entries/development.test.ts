import { describe, expect } from 'vitest';
import { ensureDevAccounts } from '../../dev/accounts.js';
import { enqueueJob } from '../../src/jobs/job.js';
import { expectSuccess, signInMember } from '../support/client.js';
import { createDatabaseUrl } from '../support/database.js';
import { spawnEntry } from '../support/process.js';
import { listMediaFiles } from '../support/scenarios.js';
import { it, startTestServer } from '../support/server.js';

describe('the development entry', () => {
  it('creates its database, with dev:admin as an administrator', async () => {
    const entry = spawnEntry('dev/main.ts', { DATABASE_URL: createDatabaseUrl(), SEED_SAMPLE_DATA: 'false' });
    const { baseUrl } = await entry.waitForListening();

    expect((await signInMember(baseUrl, 'admin')).user.role).toBe('admin');
  });

  it('refuses a database that holds a real account', async ({ server, member }) => {
    await server.queryRows(`UPDATE users SET google_subject = '1234567890' WHERE id = $1`, [member.id]);

    const { exit } = spawnEntry('dev/main.ts', { DATABASE_URL: server.databaseUrl });

    expect(await exit).toEqual({ exitCode: 1, output: expect.stringContaining('holds a real account') });
  });
});

describe('the development routes', () => {
  const startDevServer = () => startTestServer({ hasDevRoutes: true });

  it('announce the status changes of an advanced clock', async () => {
    const server = await startDevServer();
    await (await server.createMember()).addStatus('daikoku', { congestion: 'full' });
    const socket = await server.guest.connectSocket();

    const { body } = await server.guest.post('/dev/clock', { advanceSeconds: 3601 });

    expect(body).toEqual({ now: '2027-01-09T04:00:01.000Z' });
    await socket.waitForEvent('status:update', { status: 'unknown' });
  });

  it('advance the delayed jobs with the clock', async () => {
    const server = await startDevServer();
    await enqueueJob(server.services.db, 'delete-unused-media', { delayMs: 3_600_000 });

    await server.guest.post('/dev/clock', { advanceSeconds: 3600 });

    expect(await server.queryRows('SELECT id FROM graphile_worker.jobs WHERE run_at <= now()')).toHaveLength(1);
  });

  it('answer after a job has finished', async () => {
    const server = await startDevServer();
    await (await server.createMember()).addPhoto();
    server.clock.advanceDays(1);

    await server.guest.post('/dev/jobs/delete-unused-media');

    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('recreate dev:admin as an administrator after its deletion', async () => {
    const server = await startDevServer();
    await ensureDevAccounts(server.services);

    await expectSuccess((await server.createMember('admin')).delete('/me'));

    expect((await server.createMember('admin')).user.role).toBe('admin');
  });

  it('answer 404 for an unknown job', async () => {
    const { guest } = await startDevServer();

    expect(await guest.post('/dev/jobs/unknown')).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });

  it('let a browser read the Date header, of an error too', async () => {
    const { guest } = await startDevServer();

    const { headers } = await guest.fetchPath('/me', { headers: { Origin: 'http://localhost:8081' } });

    expect(headers.get('Access-Control-Expose-Headers')).toContain('Date');
  });
});
