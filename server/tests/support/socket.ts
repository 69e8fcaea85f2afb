import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

/** Connects a client that records every event. Rejects with the `connect_error` if the handshake is refused. */
export async function connectSocket(baseUrl: string, token?: unknown) {
  const socket = io(baseUrl, { transports: ['websocket'], auth: { token }, forceNew: true, reconnection: false });
  onTestFinished(() => void socket.disconnect());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  const getPayloads = <Payload>(name: string) =>
    events.filter((event) => event.name === name).map(({ payload }) => payload as Payload);

  return {
    socket,
    events,
    getPayloads,
    /** Resolves to the acknowledgement. */
    emit: (name: string, payload: unknown) => socket.emitWithAck(name, payload),
    /** Waits until an event whose payload has the `expected` properties has arrived, now or earlier. */
    waitForEvent: (name: string, expected?: object) =>
      expect.poll(() => getPayloads(name)).toContainEqual(expected && expect.objectContaining(expected)),
    waitForDisconnect: () => expect.poll(() => socket.connected).toBe(false),
  };
}
