import { emitWithAck } from '@/api/emitWithAck';
import { useRuntime } from '@/context/RuntimeContext';

import type { OutgoingMessage } from './useComposer';

/** Returns the function that posts to a rest area's chat and stores the acknowledged post. */
export function useSendMessage(restAreaId: string): (message: OutgoingMessage) => Promise<unknown> {
  const { socket, postSync, connectionStore } = useRuntime();
  return (message) => {
    const request = emitWithAck(
      socket,
      (timedSocket) => timedSocket.emitWithAck('message:send', { restAreaId, ...message }),
      // The sync of the new connection finds the post if only the acknowledgement was lost.
      connectionStore.getState().reconnect,
    );
    return postSync.storeResponse(request.then(({ post }) => ({ data: post })));
  };
}
