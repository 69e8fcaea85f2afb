import { act } from '@testing-library/react-native';

import type { ServerEvents } from '@/api/createSocket';
import type { Runtime } from '@/context/createRuntime';

/** Makes the runtime's socket look connected. The stubs answer its events, and `receiveEvent` delivers one. */
export function stubSocket({ socket }: Runtime) {
  const stubs = {
    'room:join': jest.fn().mockResolvedValue({ ok: true }),
    'room:leave': jest.fn().mockResolvedValue({ ok: true }),
    'message:send': jest.fn(),
  };
  const emitWithAck = (event: keyof typeof stubs, request: unknown) => stubs[event](request);
  Object.assign(socket, { connected: true, timeout: () => ({ emitWithAck }) });
  return {
    joinRoom: stubs['room:join'],
    leaveRoom: stubs['room:leave'],
    sendMessage: stubs['message:send'],
    receiveEvent: (event: keyof ServerEvents | 'connect' | 'disconnect', payload?: unknown) =>
      act(async () => socket.listeners(event).forEach((listener) => listener(payload as never))),
  };
}
