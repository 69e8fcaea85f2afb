/** @jest-environment node */
import { createServer } from 'node:http';

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { Server } from 'socket.io';

import { createSocket } from '@/api/createSocket';
import { listenLocally } from '@/testing/localServer';

import { createConnectionStore } from '../connectionStore';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

/** Each handshake is refused with the next of `refusalCodes`, until none is left. */
async function startServer({ refusalCodes = [] as string[], port = 0 } = {}) {
  const httpServer = createServer();
  const io = new Server(httpServer).use((_socket, next) => {
    const code = refusalCodes.shift();
    next(code ? Object.assign(new Error(code), { data: { code } }) : undefined);
  });
  cleanups.push(() => io.close());
  return { io, refusalCodes, url: await listenLocally(httpServer, port) };
}

function startClient(url: string, getToken = () => 'token-1') {
  const socket = createSocket(url, getToken);
  const sessionRejection = jest.fn();
  const store = createConnectionStore(socket, sessionRejection);
  const statuses: string[] = [];
  store.subscribe(({ status }, previous) => status !== previous.status && statuses.push(status));
  cleanups.push(store.getState().start());
  return {
    socket,
    store,
    statuses,
    sessionRejection,
    waitForEvent: (name: 'connect' | 'connect_error' | 'disconnect') =>
      new Promise((resolve) => socket.once(name, () => resolve(undefined))),
    setNetwork: jest.mocked(NetInfo.addEventListener).mock.lastCall[0] as (state: object) => void,
    setAppState: jest.mocked(AppState.addEventListener).mock.lastCall[1],
  };
}

async function startConnectedClient(getToken?: () => string) {
  const server = await startServer();
  const client = startClient(server.url, getToken);
  await client.waitForEvent('connect');
  client.setNetwork({ type: 'wifi', isConnected: true });
  client.statuses.length = 0;
  return { server, ...client };
}

it('is not offline at any point of a normal start', async () => {
  const { statuses, waitForEvent } = startClient((await startServer()).url);

  await waitForEvent('connect');

  expect(statuses).toEqual(['online']);
});

it('is offline during a server restart, and online again by itself', async () => {
  const { server, statuses, waitForEvent } = await startConnectedClient();

  await server.io.close();
  await startServer({ port: Number(new URL(server.url).port) });
  await waitForEvent('connect');

  expect(statuses).toEqual(['offline', 'online']);
});

it('retries a handshake that was refused during a database outage, and keeps the session', async () => {
  const server = await startServer({ refusalCodes: ['SERVICE_UNAVAILABLE'] });
  const { statuses, sessionRejection, waitForEvent } = startClient(server.url);

  await waitForEvent('connect');

  expect(statuses).toEqual(['offline', 'online']);
  expect(sessionRejection).not.toHaveBeenCalled();
});

it('reports a session that the server has revoked', async () => {
  const { server, sessionRejection, waitForEvent } = await startConnectedClient();
  server.refusalCodes.push('UNAUTHENTICATED');

  server.io.disconnectSockets(true);
  await waitForEvent('connect_error');

  expect(sessionRejection).toHaveBeenCalledTimes(1);
});

it('presents the current token when it reconnects', async () => {
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const { server, socket, store, waitForEvent } = await startConnectedClient(getToken);

  store.getState().reconnect();
  await waitForEvent('connect');

  expect(server.io.sockets.sockets.get(socket.id).handshake.auth).toEqual({ token: 'token-2' });
});

it('is offline as soon as the phone has no network', async () => {
  const { statuses, setNetwork } = await startConnectedClient();

  setNetwork({ type: 'none', isConnected: false });

  expect(statuses).toEqual(['offline']);
});

it('replaces the connection when the phone leaves Wi-Fi for the mobile network', async () => {
  const { statuses, setNetwork, waitForEvent } = await startConnectedClient();

  setNetwork({ type: 'cellular', isConnected: true });

  expect(statuses).toEqual(['connecting']);
  await waitForEvent('connect');
});

it('keeps the connection when only the details of the network change', async () => {
  const { statuses, setNetwork } = await startConnectedClient();

  setNetwork({ type: 'wifi', isConnected: true, details: { strength: 40 } });

  expect(statuses).toEqual([]);
});

it.each([
  ['background', ['connecting']],
  ['inactive', []],
] as const)('on return from the %s state, passes through %j', async (appState, expectedStatuses) => {
  const { statuses, setAppState } = await startConnectedClient();

  setAppState(appState);
  setAppState('active');

  expect(statuses).toEqual(expectedStatuses);
});
