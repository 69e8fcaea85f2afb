import { describe, expect } from 'vitest';
import type { RecordedPush } from '../../dev/fake-push-gateway.js';
import { createFollower } from '../support/alerts.js';
import { expectSuccess } from '../support/client.js';
import { countStatuses, runConcurrently } from '../support/scenarios.js';
import { it as baseIt, type ServerProcess } from './support/deployment.js';

// The tests share the processes, so each uses its own members and reports on its own rest area.
const it = baseIt.extend<{ processes: [ServerProcess, ServerProcess] }>({
  processes: [
    async ({ sharedDeployment }, use) =>
      use(await Promise.all([sharedDeployment.startProcess(), sharedDeployment.startProcess()])),
    { scope: 'file' },
  ],
});

describe('two processes on one database', () => {
  it('deliver all messages to the clients of both, in the order of the history', async ({ processes }) => {
    const sockets = await Promise.all(processes.map(({ guest }) => guest.joinRoom('hakozaki')));
    const members = await Promise.all([...processes, ...processes].map((server) => server.createMember()));

    await Promise.all(
      members.map((member) =>
        runConcurrently(10, () => expectSuccess(member.createChatPost('hakozaki', { text: 'Hello' }))),
      ),
    );

    const { body } = await processes[0].guest.get('/rest-areas/hakozaki/posts');
    expect(body.posts).toHaveLength(40);
    for (const socket of sockets) await expect.poll(() => socket.getPayloads('message:new')).toEqual(body.posts);
  });

  it("announce a status to the other's clients", async ({ processes: [first, second] }) => {
    const socket = await second.guest.connectSocket();

    await (await first.createMember()).addStatus('shibaura', { congestion: 'full' });

    await socket.waitForEvent('status:update', { id: 'shibaura', status: 'full' });
  });

  it("replace the other's cached list", async ({ processes: [first, second] }) => {
    expect(await second.guest.getRestArea('umihotaru')).toMatchObject({ status: 'unknown' });

    await (await first.createMember()).addStatus('umihotaru', { openState: 'closed' });

    await expect
      .poll(async () => (await second.guest.get('/rest-areas')).body.restAreas)
      .toContainEqual(expect.objectContaining({ id: 'umihotaru', status: 'closed' }));
  });

  it("serve the other's photos", async ({ processes: [first, second] }) => {
    const member = await first.createMember();
    const photoUrl = await member.addPhoto();

    await member.addMessage('', { photoUrl });

    expect(await second.guest.get(photoUrl)).toMatchObject({ status: 200 });
  });

  it("apply a restriction to the other's open socket", async ({ processes: [first, second] }) => {
    const member = await second.createMember();
    const socket = await member.connectSocket();
    const admin = await first.createMember('admin');

    await expectSuccess(admin.put(`/admin/users/${member.id}/restriction`, { durationDays: 1 }));

    const message = { restAreaId: 'daikoku', text: 'Hello', idempotencyKey: 'key' };
    expect(await socket.emit('message:send', message)).toMatchObject({ ok: false, code: 'RESTRICTED' });
    await socket.waitForEvent('account:update');
  });

  it('end a session on both', async ({ processes: [first, second] }) => {
    const member = await first.createMember();
    const socket = await second.createClientFor(member).connectSocket();

    await expectSuccess(member.post('/auth/sign-out'));

    expect(await second.createClientFor(member).get('/me')).toMatchObject({ status: 401 });
    await socket.waitForDisconnect();
  });

  it("share a member's rate limit", async ({ processes: [first, second] }) => {
    const member = await first.createMember();

    const responses = await runConcurrently(20, (index) =>
      (index % 2 ? member : second.createClientFor(member)).createStatusPost('tatsumi-1', { congestion: 'normal' }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 429: 19 });
  });

  it('send each alert once', async ({ processes }) => {
    const followers = await runConcurrently(20, () => createFollower(processes[0], ['tatsumi-2']));
    const getAlertedUserIds = async () => {
      const responses = await Promise.all(processes.map(({ guest }) => guest.get('/dev/pushes')));
      return responses.flatMap(({ body }) => body.pushes.map(({ userId }: RecordedPush) => userId)).sort();
    };

    await (await processes[1].createMember()).addStatus('tatsumi-2', { openState: 'closed' });
    await Promise.all(processes.map(({ guest }) => runConcurrently(3, () => guest.post('/dev/jobs/send-alerts'))));

    await expect.poll(getAlertedUserIds).toEqual(followers.map(({ id }) => id).sort());
  });
});
