import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, onTestFinished } from 'vitest';
import type { TestMember } from '../support/server.js';
import { it, type ServerProcess } from './support/deployment.js';

const ROOM = { restAreaId: 'daikoku' };

interface BodyOptions {
  byteCount: number;
  headers?: Record<string, string>;
}

/** The request never ends, so a response shows that the server did not wait for the whole body. */
async function sendUnfinishedBody(server: ServerProcess, member: TestMember, path: string, options: BodyOptions) {
  const headers = { Authorization: `Bearer ${member.token}`, ...options.headers };
  const outgoing = request(`${server.baseUrl}${path}`, { method: 'POST', headers });
  onTestFinished(() => void outgoing.destroy());
  outgoing.write(Buffer.alloc(options.byteCount));
  const [response] = await once(outgoing, 'response');
  return response.statusCode;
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
  it.for([
    ['events', '21["room:leave",{}]'],
    ['acknowledgements', '31[]'],
    ['connection requests', '0/other,'],
  ])('that keeps flooding %s is closed, and no other is', async ([, packet = ''], { sharedServer: { guest } }) => {
    const [floodingSocket, otherSocket] = await Promise.all([guest.connectSocket(), guest.connectSocket()]);

    for (let index = 0; index < 1000; index++) floodingSocket.socket.io.engine.write(packet);

    await floodingSocket.waitForDisconnect();
    expect(await otherSocket.emit('room:join', ROOM)).toEqual({ ok: true });
  });
});
