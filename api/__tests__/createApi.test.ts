/** @jest-environment node */
import { createServer, type RequestListener, type Server } from 'node:http';

import { listenLocally } from '@/testing/localServer';

import { createApi } from '../createApi';
import { NetworkError, RequestError } from '../errors';

const UNAUTHENTICATED = { code: 'UNAUTHENTICATED', message: 'the session is unknown' };

let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function respondWith(status: number, body: object): RequestListener {
  return (_request, response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

async function startApi(listener: RequestListener, getToken = (): string | null => 'token-1') {
  server = createServer(listener);
  const callbacks = { onSessionRejected: jest.fn(), onServerTime: jest.fn() };
  return { api: createApi({ apiUrl: await listenLocally(server), getToken, ...callbacks }), ...callbacks };
}

it.each([
  ['token-1', 'Bearer token-1'],
  [null, undefined],
])('sends the token %s as the header %s', async (token, expectedHeader) => {
  const listener = jest.fn(respondWith(200, { restAreas: [] }));
  const { api } = await startApi(listener, () => token);

  await api.listRestAreas();

  expect(listener.mock.calls[0][0].headers.authorization).toBe(expectedHeader);
});

it('reports the server’s time', async () => {
  const { api, onServerTime } = await startApi((request, response) =>
    respondWith(200, { restAreas: [] })(request, response.setHeader('Date', 'Sat, 09 Jan 2027 11:30:00 GMT')),
  );

  await api.listRestAreas();

  expect(onServerTime).toHaveBeenCalledWith(Date.parse('2027-01-09T11:30:00Z'));
});

it('rejects with the server’s error, and keeps the session, during a database outage', async () => {
  const body = { code: 'SERVICE_UNAVAILABLE', message: 'the database is unreachable' };
  const { api, onSessionRejected } = await startApi(respondWith(503, body));

  await expect(api.getMe()).rejects.toEqual(new RequestError(body as never));
  expect(onSessionRejected).not.toHaveBeenCalled();
});

it('ends the session when the current token is rejected', async () => {
  const { api, onSessionRejected } = await startApi(respondWith(401, UNAUTHENTICATED));

  await expect(api.getMe()).rejects.toBeInstanceOf(RequestError);

  expect(onSessionRejected).toHaveBeenCalledTimes(1);
});

it('keeps the next member’s session when the previous token is rejected', async () => {
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const { api, onSessionRejected } = await startApi(respondWith(401, UNAUTHENTICATED), getToken);

  await expect(api.getMe()).rejects.toBeInstanceOf(RequestError);

  expect(onSessionRejected).not.toHaveBeenCalled();
});

it.each<[string, RequestListener]>([
  ['a dropped connection', (request) => request.socket.destroy()],
  ['a proxy’s error page', (_request, response) => response.writeHead(502).end('<h1>Bad gateway</h1>')],
  ['a proxy’s 401', (_request, response) => response.writeHead(401).end('Authentication required')],
])('treats %s as an unreachable server', async (_description, listener) => {
  const { api, onSessionRejected } = await startApi(listener);

  await expect(api.getMe()).rejects.toBeInstanceOf(NetworkError);
  expect(onSessionRejected).not.toHaveBeenCalled();
});
