import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy between one phone and the server. Chromium's offline mode alone does not close an open WebSocket. */
export async function startNetworkProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const proxy = createServer((socket) => {
    if (!isConnected) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function disconnect() {
    isConnected = false;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    close() {
      disconnect();
      proxy.close();
    },
  };
}
