import { describe, expect, onTestFinished, vi } from 'vitest';
import { startWorker } from '../../src/jobs/worker.js';
import { createFollower } from '../support/alerts.js';
import { expectSuccess } from '../support/client.js';
import { it, startTestServer } from '../support/server.js';

type SendAlert = (testEndSignal: AbortSignal) => Promise<never>;

/** Starts a server with its jobs, and waits until it has passed one follower's alert to `sendAlert`. */
async function startFailingAlert(sendAlert: SendAlert) {
  const testEnd = new AbortController();
  const send = vi.fn(() => sendAlert(testEnd.signal));
  const server = await startTestServer({ env: { DATABASE_POOL_SIZE: '2' }, adapters: { pushGateway: { send } } });
  const follower = await createFollower(server);
  const worker = startWorker(server.services);
  onTestFinished(() => {
    // Otherwise the worker would wait for the gateway's timeout.
    testEnd.abort();
    return worker.stop();
  });

  await follower.addStatus('daikoku', { congestion: 'full' });
  await expect.poll(() => send).toHaveBeenCalled();
  return { server, follower };
}

describe.for<[string, SendAlert]>([
  ['rejects', () => Promise.reject(new Error('the vendor is unavailable'))],
  ['never answers', (signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject))],
])('a push gateway that %s', ([, sendAlert]) => {
  it('does not block the next status change', async () => {
    const { server } = await startFailingAlert(sendAlert);
    const socket = await server.guest.connectSocket();

    await (await server.createMember()).addStatus('daikoku', { openState: 'closed' });

    await socket.waitForEvent('status:update', { id: 'daikoku', status: 'closed' });
  });

  it('does not block other jobs, even on the same member', async () => {
    const { server, follower } = await startFailingAlert(sendAlert);

    await expectSuccess(follower.delete('/me'));

    await expect.poll(() => server.queryRows('SELECT FROM users')).toEqual([]);
  });
});
