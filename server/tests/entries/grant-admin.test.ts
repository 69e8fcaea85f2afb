import { describe, expect } from 'vitest';
import { spawnEntry } from '../support/process.js';
import { connectAfterEarlierEvents, restrictMember } from '../support/scenarios.js';
import { it } from '../support/server.js';

describe('the grant-admin command', () => {
  const runCommand = (databaseUrl: string, ...args: string[]) =>
    spawnEntry('src/cli/grant-admin.ts', { DATABASE_URL: databaseUrl }, args).exit;

  it('makes a member an unrestricted administrator at once', async ({ server, member, admin }) => {
    await restrictMember(admin, member, null);
    const socket = await connectAfterEarlierEvents(server, member);

    await runCommand(server.databaseUrl, member.id);

    await socket.waitForEvent('account:update');
    expect((await member.get('/me')).body).toMatchObject({ role: 'admin', isPermanentlyRestricted: false });
  });

  it('removes the role with --revoke', async ({ server, admin }) => {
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
