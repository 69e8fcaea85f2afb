import { SECOND_MS } from '../common/time.js';
import type { ClientSocket } from './socket-server.js';

/** Above the limit on events, so that a client is refused before it is disconnected. */
const MAX_PACKETS_PER_WINDOW = 200;
const WINDOW_MS = 10 * SECOND_MS;

/**
 * Closes a connection that exceeds the limit, counting Engine.IO packets of every type. Refusing events does not bound
 * memory: each refusal is a reply, which stays buffered if the client does not read.
 */
export function limitPacketRate(connection: ClientSocket['conn']): void {
  let windowEndMs = 0;
  let packetCount = 0;
  connection.on('packet', () => {
    const nowMs = performance.now();
    if (nowMs >= windowEndMs) {
      windowEndMs = nowMs + WINDOW_MS;
      packetCount = 0;
    }
    packetCount += 1;
    if (packetCount > MAX_PACKETS_PER_WINDOW) connection.close(true);
  });
}
