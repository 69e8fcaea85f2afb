import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { AppSocket } from '@/api/createSocket';
import type { Unsubscribe } from '@/services/types';

/** Socket.IO does not retry a handshake that the server refused, as it does during a database outage. */
const REFUSED_RETRY_DELAY_MS = 3000;

export interface ConnectionState {
  /** `offline` covers an unreachable server too. A retry stays `offline` until it succeeds. */
  status: 'connecting' | 'online' | 'offline';
  /** Connects, and stays connected until the returned function is called. */
  start(): Unsubscribe;
  /** Replaces the connection at once, for a changed token or a half-open connection. */
  reconnect(): void;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(socket: AppSocket, onSessionRejected: () => void): ConnectionStore {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ConnectionState>()((set, get) => {
    function closeSocket(): void {
      clearTimeout(retryTimer);
      socket.disconnect();
    }

    function reconnect(): void {
      if (get().status === 'online') set({ status: 'connecting' });
      closeSocket();
      socket.connect();
    }

    function handleConnectError(error: Error & { data?: { code?: string } }): void {
      if (error.data?.code === 'UNAUTHENTICATED') {
        onSessionRejected();
        return;
      }
      set({ status: 'offline' });
      if (!socket.active) retryTimer = setTimeout(reconnect, REFUSED_RETRY_DELAY_MS * (1 + Math.random()));
    }

    function handleDisconnect(reason: string): void {
      // The server disconnects a revoked session; the next handshake shows whether this session is revoked.
      if (reason === 'io server disconnect') reconnect();
      else if (reason !== 'io client disconnect') set({ status: 'offline' });
    }

    socket.on('connect', () => set({ status: 'online' }));
    socket.on('connect_error', handleConnectError);
    socket.on('disconnect', handleDisconnect);

    return {
      status: 'connecting',
      reconnect,

      start() {
        socket.connect();
        // The socket detects whether the server is reachable, so NetInfo's own probe of a third-party URL is off.
        NetInfo.configure({ reachabilityShouldRun: () => false });
        let previousNetworkType: string | undefined;
        const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
          const hasSwitchedNetwork = previousNetworkType !== undefined && type !== previousNetworkType;
          previousNetworkType = type;
          // Without a network, or on another one, the socket would look connected until its ping timeout.
          if (isConnected === false) set({ status: 'offline' });
          if (get().status === 'offline' || hasSwitchedNetwork) reconnect();
        });
        // A suspended app's socket can be half-open.
        let previousAppState = AppState.currentState;
        const appStateSubscription = AppState.addEventListener('change', (appState) => {
          if (previousAppState === 'background' && appState !== 'background') reconnect();
          previousAppState = appState;
        });
        return () => {
          unsubscribeFromNetwork();
          appStateSubscription.remove();
          closeSocket();
        };
      },
    };
  });
}
