import { createHash } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { restrictMember } from '../support/scenarios.js';
import { it } from '../support/server.js';

describe('signing up again', () => {
  it('creates a new account', async ({ server, member }) => {
    await member.delete('/me');

    const { body } = await server.guest.post('/auth/google', { idToken: `dev:${member.name}` });

    expect(body.isNew).toBe(true);
    expect(body.user.id).not.toBe(member.id);
  });

  it('keeps a restriction', async ({ server, member, admin }) => {
    await restrictMember(admin, member, 7);
    await member.delete('/me');
    await server.runQueuedJobs();

    const newAccount = await server.createMember(member.name);

    expect(await newAccount.createChatPost('daikoku', { text: 'Back' })).toMatchObject({
      status: 403,
      body: { restrictedUntil: '2027-01-16T03:00:00.000Z' },
    });
  });

  it('keeps a permanent restriction beyond 30 days', async ({ server, member, admin }) => {
    await restrictMember(admin, member, null);
    await member.delete('/me');
    server.clock.advanceDays(400);
    await server.runJob('delete-expired-account-records');

    expect((await server.createMember(member.name)).user.isPermanentlyRestricted).toBe(true);
  });

  it('keeps the posting limits', async ({ server, member }) => {
    await member.addStatus('daikoku', { openState: 'closed' });
    await expectSuccess(member.delete('/me'));
    await server.runQueuedJobs();

    const newMember = await server.createMember(member.name);

    expect(await newMember.createStatusPost('daikoku', { openState: 'closed' })).toMatchObject({ status: 429 });
  });
});

describe('the hash of the subject', () => {
  it('is kept for 30 days', async ({ server, member }) => {
    const listHashesAfter = async (days: number) => {
      server.clock.advanceDays(days);
      await server.runJob('delete-expired-account-records');
      return server.queryRows('SELECT subject_hash FROM deleted_accounts');
    };

    await member.delete('/me');

    const expectedHash = createHash('sha256').update(`dev:${member.name}`).digest();
    expect(await listHashesAfter(29)).toEqual([{ subject_hash: expectedHash }]);
    expect(await listHashesAfter(1)).toEqual([]);
  });

  it('holds the quota uses only until they expire', async ({ server, member }) => {
    await member.addMessage();
    await expectSuccess(member.delete('/me'));

    server.clock.advanceMinutes(61);
    await server.runJob('delete-expired-quota-uses');

    expect(await server.queryRows('SELECT FROM quota_uses')).toEqual([]);
  });
});
