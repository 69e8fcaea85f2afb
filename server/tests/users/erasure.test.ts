import { describe, expect } from 'vitest';
import { createFollower, reportAndSendAlerts } from '../support/alerts.js';
import { buySubscription } from '../support/premium.js';
import { addPostWithPhoto, listMediaFiles } from '../support/scenarios.js';
import { it, type TestServer } from '../support/server.js';

async function dumpTables(server: TestServer) {
  const tables = await server.queryRows(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  return JSON.stringify(
    await Promise.all(tables.map(({ tablename }) => server.queryRows(`SELECT * FROM ${tablename}`))),
  );
}

describe('the job that a deletion enqueues', () => {
  it("erases the member's files, and nobody else's", async ({ server, member }) => {
    const { photoUrl } = await addPostWithPhoto(await server.createMember());
    await addPostWithPhoto(member);
    await member.patch('/me', { avatarUrl: await member.addPhoto() });
    await member.addPhoto();
    await member.delete('/me');

    await server.runQueuedJobs();

    expect(await listMediaFiles(server)).toHaveLength(2);
    expect(await server.guest.get(photoUrl)).toMatchObject({ status: 200 });
  });

  it('leaves no id, subject, nickname, reported text or report note in any table', async ({ server, member }) => {
    const otherMember = await server.createMember();
    const otherPost = await otherMember.addMessage();
    await member.patch('/me', { nickname: 'private-nickname' });
    await otherMember.reportPost((await member.addMessage('private-text')).id);
    await otherMember.put(`/me/blocks/${member.id}`);
    await member.addComment(otherPost.id, 'private-comment');
    await member.put(`/posts/${otherPost.id}/like`);
    await member.post(`/posts/${otherPost.id}/reports`, { reason: 'other', note: 'private-note' });
    expect(await dumpTables(server)).toContain('private-note');
    await member.delete('/me?deleteMessages=true');

    await server.runQueuedJobs();

    expect(await dumpTables(server)).not.toMatch(new RegExp(`private-|${member.id}|${member.name}`));
  });

  it('leaves a reported post that is still visible in the queue', async ({ server, member, admin }) => {
    await admin.reportPost((await member.addMessage('Still here')).id);
    await member.delete('/me');

    await server.runQueuedJobs();

    expect((await admin.get('/admin/reports')).body.items).toMatchObject([{ author: null, text: 'Still here' }]);
  });

  it('erases the follows, preferences, push tokens, alert states and purchases', async ({ server }) => {
    const follower = await createFollower(server);
    await reportAndSendAlerts(server, 'full');
    await follower.put('/me/notification-prefs', { enabled: false, quietStart: null, quietEnd: null });
    await buySubscription(follower);
    const countRows = () =>
      Promise.all(
        ['follows', 'notification_prefs', 'push_tokens', 'alert_states', 'purchases'].map(
          async (table) => (await server.queryRows(`SELECT 1 FROM ${table}`)).length,
        ),
      );
    expect(await countRows()).toEqual([1, 1, 1, 1, 1]);

    await follower.delete('/me');
    await server.runQueuedJobs();

    expect(await countRows()).toEqual([0, 0, 0, 0, 0]);
  });
});
