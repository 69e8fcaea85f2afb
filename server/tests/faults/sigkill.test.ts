import { describe, expect } from 'vitest';
import type { Post } from '../../src/posts/schemas.js';
import { runTimes } from '../support/scenarios.js';
import { fetchChanges, it, type ServerProcess } from './support/deployment.js';
import { BLOCKED_KEY, blockPosting } from './support/locks.js';

const WRITER_COUNT = 8;
const MESSAGES_PER_WRITER = 15;
const KILL_AFTER_POST_COUNT = 40;

/** Concurrent writers post to `victim`, which is killed midway. Each unanswered message is sent again to `survivor`. */
async function writeThroughKill(victim: ServerProcess, survivor: ServerProcess) {
  const acknowledgedPosts: Post[] = [];
  await runTimes(WRITER_COUNT, async (writerIndex) => {
    const member = await survivor.createMember();
    for (let messageIndex = 0; messageIndex < MESSAGES_PER_WRITER; messageIndex++) {
      const idempotencyKey = `${writerIndex}-${messageIndex}`;
      const message = { text: `Message ${idempotencyKey}`, idempotencyKey };
      const response = await victim
        .createClientFor(member)
        .createChatPost('daikoku', message)
        .catch(() => member.createChatPost('daikoku', message));
      expect(response.status).toBe(201);
      if (acknowledgedPosts.push(response.body) === KILL_AFTER_POST_COUNT) victim.child.kill('SIGKILL');
    }
  });
  return acknowledgedPosts.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

describe('after SIGKILL during writes', () => {
  it('the history holds exactly the acknowledged posts', async ({ deployment }) => {
    const [victim, survivor] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);

    const acknowledgedPosts = await writeThroughKill(victim, survivor);

    expect(await deployment.queryRows('SELECT id, text FROM posts ORDER BY created_at')).toEqual(
      acknowledgedPosts.map(({ id, text }) => ({ id, text })),
    );
  });

  it('a client of the killed process gets the rest of the history from another', async ({ deployment }) => {
    const [victim, survivor] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
    const socket = await victim.guest.joinRoom();
    const { nextSince } = await victim.guest.getPostPage();
    const acknowledgedPosts = await writeThroughKill(victim, survivor);
    await socket.waitForDisconnect();

    const livePosts = socket.getPayloads<Post>('message:new');
    const missedPosts = await fetchChanges(survivor.guest, livePosts.at(-1)?.createdAt ?? nextSince);

    expect([...livePosts, ...missedPosts].map(({ id }) => id)).toEqual(acknowledgedPosts.map(({ id }) => id));
  });

  it('an unfinished report leaves no lock and uses no quota', async ({ deployment }) => {
    const [victim, survivor] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
    const member = await victim.createMember();
    const lock = await blockPosting(deployment.databaseUrl, member.id);
    const report = { congestion: 'full', idempotencyKey: BLOCKED_KEY } as const;
    const failure = expect(member.createStatusPost('daikoku', report)).rejects.toThrow();
    await lock.waitForWaiter();

    victim.child.kill('SIGKILL');
    await failure;
    await lock.release();

    await survivor.createClientFor(member).addStatus('daikoku', { congestion: 'crowded' });
    expect(await survivor.guest.getRestArea()).toMatchObject({ status: 'crowded', reportCount: 1 });
  });
});
