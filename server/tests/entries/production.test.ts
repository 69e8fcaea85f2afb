import { tmpdir } from 'node:os';
import { describe, expect } from 'vitest';
import { createDatabaseIfMissing } from '../../dev/database.js';
import { createDatabaseUrl, createTestDatabase } from '../support/database.js';
import { spawnEntry } from '../support/process.js';
import { restrictMember } from '../support/scenarios.js';
import { it } from '../support/server.js';

const SETTINGS = { GOOGLE_CLIENT_IDS: 'ios-client,android-client', MEDIA_DIRECTORY: tmpdir() };

describe('the production entry', () => {
  it('names every invalid setting', async () => {
    const { exitCode, output } = await spawnEntry('src/main.ts', { PORT: 'http', TRUSTED_PROXIES: 'nginx' }).exit;

    expect(exitCode).toBe(1);
    expect(output.match(/[A-Z_]+(?=:)/g)).toEqual([
      'DATABASE_URL',
      'PORT',
      'TRUSTED_PROXIES',
      'GOOGLE_CLIENT_IDS',
      'MEDIA_DIRECTORY',
    ]);
  });

  it('names DATABASE_URL in one line if it cannot connect', async () => {
    const { exit } = spawnEntry('src/main.ts', { ...SETTINGS, DATABASE_URL: createDatabaseUrl() });

    expect(await exit).toEqual({ exitCode: 1, output: expect.stringMatching(/^Cannot connect.*DATABASE_URL.*\n$/) });
  });

  it('starts only after the migrate command', async () => {
    const env = { ...SETTINGS, DATABASE_URL: createDatabaseUrl() };
    await createDatabaseIfMissing(env.DATABASE_URL);
    expect(await spawnEntry('src/main.ts', env).exit).toMatchObject({
      output: expect.stringContaining('npm run migrate'),
    });

    await spawnEntry('src/cli/migrate.ts', env).exit;

    const { guest } = await spawnEntry('src/main.ts', env).waitForListening();
    expect((await guest.get('/rest-areas')).body.restAreas).toHaveLength(10);
  });

  it('refuses a development login', async () => {
    const entry = spawnEntry('src/main.ts', { ...SETTINGS, DATABASE_URL: await createTestDatabase() });
    const { guest } = await entry.waitForListening();

    expect(await guest.post('/auth/google', { idToken: 'dev:admin' })).toMatchObject({ status: 401 });
  });

  it('exits on SIGTERM in a way that makes sockets reconnect', async () => {
    const entry = spawnEntry('src/main.ts', { ...SETTINGS, DATABASE_URL: await createTestDatabase() });
    const { socket } = await (await entry.waitForListening()).guest.connectSocket();
    const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));

    entry.child.kill('SIGTERM');

    expect(await disconnectReason).toBe('transport close');
    expect(await entry.exit).toMatchObject({ exitCode: 0 });
  });
});

describe('the grant-admin command', () => {
  const runCommand = (databaseUrl: string, ...args: string[]) =>
    spawnEntry('src/cli/grant-admin.ts', { DATABASE_URL: databaseUrl }, args).exit;

  it('makes a member an unrestricted administrator at once', async ({ server, member, admin }) => {
    await restrictMember(admin, member, null);
    const socket = await member.connectSocket();

    await runCommand(server.databaseUrl, member.id);

    await socket.waitForEvent('account:update');
    expect((await member.get('/me')).body).toMatchObject({ role: 'admin', isPermanentlyRestricted: false });
  });

  it('takes the role back with --revoke', async ({ server, admin }) => {
    await runCommand(server.databaseUrl, admin.id, '--revoke');

    expect(await admin.get('/admin/reports')).toMatchObject({ status: 403 });
  });

  it.for([
    ['Aki', 'Usage'],
    ['00000000-0000-4000-8000-000000000000', 'No member has the id'],
  ] as const)('fails for the argument %s', async ([argument, expectedMessage], { server }) => {
    expect(await runCommand(server.databaseUrl, argument)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(expectedMessage),
    });
  });
});
