import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { it } from '../support/server.js';

const EVERY_DAY_OF_2026 = `generate_series(timestamptz '2026-01-01', '2026-12-31', '1 day') AS day`;

describe('deleting an account and signing up again', () => {
  it('does not reset the posting limits', async ({ server, member }) => {
    await member.addStatus('daikoku', { openState: 'closed' });
    await expectSuccess(member.delete('/me'));
    await server.runQueuedJobs();

    const newMember = await server.createMember(member.name);

    expect(await newMember.createStatusPost('daikoku', { openState: 'closed' })).toMatchObject({ status: 429 });
  });

  it('keeps the times of its actions no longer than any other account', async ({ server, member }) => {
    await member.addMessage();
    await expectSuccess(member.delete('/me'));

    server.clock.advanceMinutes(61);
    await server.runJob('delete-expired-quota-uses');

    expect(await server.queryRows('SELECT FROM quota_uses')).toEqual([]);
  });
});

describe('deleting an account with a long history', () => {
  it.for([
    [
      'posts',
      `INSERT INTO posts (rest_area_id, user_id, kind, text, idempotency_key, created_at, updated_at)
       SELECT 'daikoku', $1, 'chat', 'Hello', day, day, day FROM ${EVERY_DAY_OF_2026}`,
    ],
    [
      'comments',
      `INSERT INTO comments (post_id, user_id, text, idempotency_key, created_at)
       SELECT posts.id, $1, 'Thanks', day, day FROM posts, ${EVERY_DAY_OF_2026}`,
    ],
  ] as const)('of %s tells the room to sync once, in place of the updates', async ([, sql], { server, member }) => {
    const otherMember = await server.createMember();
    await otherMember.addMessage();
    await server.queryRows(sql, [member.id]);
    const socket = await server.guest.joinRoom();

    await expectSuccess(member.delete('/me'));

    await otherMember.addMessage('After the deletion');
    await socket.waitForEvent('message:new', { text: 'After the deletion' });
    expect(socket.events.map(({ name }) => name).filter((name) => name !== 'message:new')).toEqual(['sync:required']);
  });
});
