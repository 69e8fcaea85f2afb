import { describe, expect } from 'vitest';
import type { Post } from '../../src/posts/schemas.js';
import { fetchChanges, runConcurrently } from '../support/scenarios.js';
import { it, type ServerProcess } from './support/deployment.js';
import { BLOCKED_KEY, blockPosting } from './support/locks.js';

const WRITER_COUNT = 8;
const MESSAGES_PER_WRITER = 15;
const KILL_AFTER_POST_COUNT = 40;

/** Concurrent writers post to `killedProcess`, which is killed midway. Each unanswered message is sent again to `otherProcess`. */
async function writeDuringKill(killedProcess: ServerProcess, otherProcess: ServerProcess) {
  const acknowledgedPosts: Post[] = [];
  await runConcurrently(WRITER_COUNT, async (writerIndex) => {
    const member = await otherProcess.createMember();
    for (let messageIndex = 0; messageIndex < MESSAGES_PER_WRITER; messageIndex++) {
      const idempotencyKey = `${writerIndex}-${messageIndex}`;
      const message = { text: `Message ${idempotencyKey}`, idempotencyKey };
      const response = await killedProcess
        .createClientFor(member)
        .createChatPost('daikoku', message)
        .catch(() => member.createChatPost('daikoku', message));
      expect(response.status).toBe(201);
      acknowledgedPosts.push(response.body);
      if (acknowledgedPosts.length === KILL_AFTER_POST_COUNT) killedProcess.child.kill('SIGKILL');
    }
  });
  return acknowledgedPosts.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

describe('after SIGKILL during writes', () => {
  it('the history holds exactly the acknowledged posts', async ({ deployment }) => {
    const [killedProcess, otherProcess] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);

    const acknowledgedPosts = await writeDuringKill(killedProcess, otherProcess);

    expect(await deployment.queryRows('SELECT id, text FROM posts ORDER BY created_at')).toEqual(
      acknowledgedPosts.map(({ id, text }) => ({ id, text })),
    );
  });

  it('a client of the killed process gets the rest of the history from another', async ({ deployment }) => {
    const [killedProcess, otherProcess] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
    const socket = await killedProcess.guest.joinRoom();
    const { nextSince } = await killedProcess.guest.getPostPage();
    const acknowledgedPosts = await writeDuringKill(killedProcess, otherProcess);
    await socket.waitForDisconnect();

    const livePosts = socket.getPayloads<Post>('message:new');
    const { changes: missedPosts } = await fetchChanges(otherProcess.guest, livePosts.at(-1)?.createdAt ?? nextSince);

    expect([...livePosts, ...missedPosts].map(({ id }) => id)).toEqual(acknowledgedPosts.map(({ id }) => id));
  });

  it('an unfinished report leaves no lock and uses no quota', async ({ deployment }) => {
    const [killedProcess, otherProcess] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
    const member = await killedProcess.createMember();
    const lock = await blockPosting(deployment.databaseUrl, member.id);
    const report = { congestion: 'full', idempotencyKey: BLOCKED_KEY } as const;
    const failure = expect(member.createStatusPost('daikoku', report)).rejects.toThrow();
    await lock.waitForWaiter();

    killedProcess.child.kill('SIGKILL');
    await failure;
    await lock.release();

    await otherProcess.createClientFor(member).addStatus('daikoku', { congestion: 'crowded' });
    expect(await otherProcess.guest.getRestArea()).toMatchObject({ status: 'crowded', reportCount: 1 });
  });
});
