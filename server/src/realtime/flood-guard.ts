import { SECOND_MS } from '../common/time.js';
import type { ClientSocket } from './socket-server.js';

/** Above the limit on events, so that a client is refused before it is disconnected. */
const MAX_PACKETS_PER_WINDOW = 200;
const WINDOW_MS = 10 * SECOND_MS;

/**
 * Counts packets of every type, below Socket.IO. A refusal is no limit by itself: each one is a reply, which stays in
 * memory if the client does not read.
 */
export function closeOnFlood(connection: ClientSocket['conn']): void {
  let windowEndMs = 0;
  let packetCount = 0;
  connection.on('packet', () => {
    const nowMs = performance.now();
    if (nowMs >= windowEndMs) {
      windowEndMs = nowMs + WINDOW_MS;
      packetCount = 0;
    }
    if (++packetCount > MAX_PACKETS_PER_WINDOW) connection.close(true);
  });
}
