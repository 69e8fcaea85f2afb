import type { AppSocket } from './createSocket';
import { NetworkError, RequestError } from './errors';
import type { AckFailure } from './generated';

const ACK_TIMEOUT_MS = 8000;

/**
 * Runs `emit` and returns its successful acknowledgement, or rejects with a `RequestError` or a `NetworkError`.
 * `onAckTimeout` is called when the socket still looks connected although no acknowledgement came.
 */
export async function emitWithAck<Ack extends { ok: true }>(
  socket: AppSocket,
  emit: (timedSocket: ReturnType<AppSocket['timeout']>) => Promise<Ack | AckFailure>,
  onAckTimeout: () => void,
): Promise<Ack> {
  // Socket.IO would buffer the event and send it at some later time.
  if (!socket.connected) throw new NetworkError('the socket is not connected');

  const socketId = socket.id;
  const ack = await emit(socket.timeout(ACK_TIMEOUT_MS)).catch((error: Error) => {
    if (socket.connected && socket.id === socketId) onAckTimeout();
    throw new NetworkError(error.message);
  });
  if (!ack.ok) throw new RequestError(ack);
  return ack;
}
