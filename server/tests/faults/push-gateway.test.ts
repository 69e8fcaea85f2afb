import { describe, expect, onTestFinished, vi } from 'vitest';
import { startWorker } from '../../src/jobs/worker.js';
import type { PushGateway } from '../../src/notifications/push-gateway.js';
import { expectSuccess } from '../support/client.js';
import { it, startTestServer } from '../support/server.js';

/** Starts a server with its jobs, and has it try to alert one follower through a gateway that calls `sendAlert`. */
async function startFailingAlert(sendAlert: PushGateway['send']) {
  const send = vi.fn(sendAlert);
  const server = await startTestServer({ env: { DATABASE_POOL_SIZE: '2' }, adapters: { pushGateway: { send } } });
  const follower = await server.createMember();
  await expectSuccess(follower.put('/me/follows/daikoku', {}));
  await expectSuccess(follower.put('/me/push-token', { token: 'dev-push:1' }));
  const worker = startWorker(server.services);
  const controller = new AbortController();
  send.mockImplementation((message) => sendAlert(message, controller.signal));
  onTestFinished(() => {
    controller.abort();
    return worker.stop();
  });

  await follower.addStatus('daikoku', { congestion: 'full' });
  await expect.poll(() => send).toHaveBeenCalled();
  return { server, follower };
}

describe.for<[string, PushGateway['send']]>([
  ['rejects', () => Promise.reject(new Error('the vendor is down'))],
  ['never answers', (_, signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject))],
])('a push gateway that %s', ([, sendAlert]) => {
  it('does not hold up the next status change', async () => {
    const { server } = await startFailingAlert(sendAlert);
    const socket = await server.guest.connectSocket();

    await (await server.createMember()).addStatus('daikoku', { openState: 'closed' });

    await socket.waitForEvent('status:update', { id: 'daikoku', status: 'closed' });
  });

  it('does not hold up other jobs, even on the same member', async () => {
    const { server, follower } = await startFailingAlert(sendAlert);

    await expectSuccess(follower.delete('/me'));

    await expect.poll(() => server.queryRows('SELECT FROM users')).toEqual([]);
  });
});
