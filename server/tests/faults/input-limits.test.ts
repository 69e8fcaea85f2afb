import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, onTestFinished } from 'vitest';
import { countStatuses, runTimes } from '../support/scenarios.js';
import { it, type Member, type ServerProcess } from './support/deployment.js';

const ROOM = { restAreaId: 'daikoku' };

/** The request never ends, so a response shows that the server did not wait for the whole body. */
async function sendUnfinishedBody(server: ServerProcess, member: Member, path: string, options: BodyOptions) {
  const headers = { Authorization: `Bearer ${member.token}`, ...options.headers };
  const outgoing = request(`${server.baseUrl}${path}`, { method: 'POST', headers });
  onTestFinished(() => void outgoing.destroy());
  outgoing.write(Buffer.alloc(options.byteCount));
  const [response] = await once(outgoing, 'response');
  return response.statusCode;
}

interface BodyOptions {
  byteCount: number;
  headers?: Record<string, string>;
}

describe.for([
  ['/rest-areas/daikoku/posts', 32 * 1024],
  ['/media', 2 * 1024 * 1024 + 32 * 1024],
] as const)('POST %s', ([path, maxByteCount]) => {
  it('refuses a declared length past the limit before the body arrives', async ({ sharedServer }) => {
    const body = { byteCount: 1, headers: { 'Content-Length': String(2 ** 30) } };

    expect(await sendUnfinishedBody(sharedServer, await sharedServer.createMember(), path, body)).toBe(413);
  });

  it('refuses a chunked body at the first byte past the limit', async ({ sharedServer }) => {
    const body = { byteCount: maxByteCount + 1 };

    expect(await sendUnfinishedBody(sharedServer, await sharedServer.createMember(), path, body)).toBe(413);
  });
});

describe('a socket', () => {
  it('that sends more than 32 KB at once is closed', async ({ sharedServer }) => {
    const socket = await sharedServer.guest.connectSocket();

    socket.socket.emit('room:join', { ...ROOM, padding: 'a'.repeat(32 * 1024) });

    await socket.waitForDisconnect();
  });

  it('is refused the events past its limit', async ({ sharedServer }) => {
    const socket = await sharedServer.guest.connectSocket();

    const acks = await runTimes(110, () => socket.emit('room:leave', ROOM));

    expect(countStatuses(acks.map(({ code = 'ok' }) => ({ status: code })))).toEqual({ ok: 100, RATE_LIMITED: 10 });
  });

  it.for([
    ['events', '21["room:leave",{}]'],
    ['acknowledgements', '31[]'],
    ['connection requests', '0/other,'],
  ])('that keeps flooding %s is closed, and no other is', async ([, packet = ''], { sharedServer: { guest } }) => {
    const [flooder, otherSocket] = await Promise.all([guest.connectSocket(), guest.connectSocket()]);

    for (let index = 0; index < 1000; index++) flooder.socket.io.engine.write(packet);

    await flooder.waitForDisconnect();
    expect(await otherSocket.emit('room:join', ROOM)).toEqual({ ok: true });
  });
});
