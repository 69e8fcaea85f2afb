import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { eventHandlers } from '../../src/realtime/client-events.js';
import type { TestClient } from '../support/client.js';
import { connectSocket, type TestSocket } from '../support/socket.js';
import { assertForMalformedValues, generateObject, listFieldNames } from './support/arbitraries.js';
import { it } from './support/deployment.js';

const SCHEMA_NAMES = { 'room:join': 'RoomRequest', 'room:leave': 'RoomRequest', 'message:send': 'SendMessageRequest' };
const KNOWN_VALUES = { restAreaId: 'daikoku', photoUrl: null };

/** Resolves once the server has handled everything sent before, whether it has kept or closed the connection. */
function waitUntilHandled({ socket }: TestSocket) {
  return new Promise((resolve) => socket.emit('room:leave', KNOWN_VALUES, resolve).once('disconnect', resolve));
}

/** Runs `send` on a new socket, since the server may answer it by closing the connection. */
async function sendOnNewSocket(client: TestClient, send: (socket: TestSocket['socket']) => void) {
  const testSocket = await client.connectSocket();
  send(testSocket.socket);
  await waitUntilHandled(testSocket);
  testSocket.socket.disconnect();
}

it('the table of payload schemas covers every client event', () => {
  expect(Object.keys(SCHEMA_NAMES)).toEqual([...eventHandlers.keys()]);
});

describe('no internal error and no crash', () => {
  describe.for(Object.entries(SCHEMA_NAMES))('for %s', ([eventName, schemaName]) => {
    const schema = { $ref: schemaName };
    const payloads = generateObject(schema, KNOWN_VALUES);

    it.for(listFieldNames(schema))('with a malformed %s', async (name, { sharedServer }) => {
      const member = await sharedServer.createMember();

      await assertForMalformedValues(payloads, (payload, value) =>
        sendOnNewSocket(member, (socket) => socket.emit(eventName, { ...payload, [name]: value }, () => undefined)),
      );

      await sharedServer.expectHealthy();
    });

    it('with malformed arguments and no acknowledgement callback', async ({ sharedServer }) => {
      const member = await sharedServer.createMember();

      await assertForMalformedValues(payloads, (payload, value) =>
        sendOnNewSocket(member, (socket) =>
          socket
            .emit(eventName, value)
            .emit(eventName, payload, value)
            .emit(eventName, Buffer.from('a'))
            .emit(eventName),
        ),
      );

      await sharedServer.expectHealthy();
    });
  });

  it('for a malformed token in the handshake', async ({ sharedServer }) => {
    await assertForMalformedValues(fc.constant(null), async (_, token) => {
      // An absent token makes a guest, and an oversize one closes the transport before any answer.
      if (token === undefined || token === null || JSON.stringify(token).length > 32_000) return;
      await expect(connectSocket(sharedServer.baseUrl, token)).rejects.toMatchObject({
        data: { code: 'UNAUTHENTICATED' },
      });
    });

    await sharedServer.expectHealthy();
  });

  it('for malformed Socket.IO packets', async ({ sharedServer }) => {
    const deepArray = '['.repeat(15_000) + ']'.repeat(15_000);
    const packets = fc.tuple(
      fc.constantFrom('0', '1', '2', '21', '3', '4', '5', '51-', '5999999-', '6', '9', '2/other,', ''),
      fc.oneof(
        fc.constantFrom('["error"]', '["disconnect"]', '["__proto__"]', '[{"toString":1}]', '[1]', deepArray),
        fc.constantFrom(`["message:send",${deepArray}]`, '["room:join",{"_placeholder":true,"num":"length"}]'),
        fc.json(),
        fc.string({ unit: 'binary' }),
      ),
    );

    await fc.assert(
      fc.asyncProperty(packets, ([header, data]) =>
        sendOnNewSocket(sharedServer.guest, ({ io }) => io.engine.write(header + data).write(Buffer.from(data))),
      ),
      { seed: 1, numRuns: 150 },
    );

    await sharedServer.expectHealthy();
  });
});
