import { tmpdir } from 'node:os';
import { describe, expect, it } from 'vitest';
import { createDatabaseIfMissing } from '../../dev/database.js';
import { createDatabaseUrl, createTestDatabase } from '../support/database.js';
import { spawnEntry } from '../support/process.js';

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
