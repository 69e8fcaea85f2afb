import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { is } from 'valibot';

import { NetworkError, RequestError } from './errors';
import { AiteruApi } from './generated';
import { createClient } from './generated/client';
import { vApiError } from './generated/valibot.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiOptions {
  apiUrl: string;
  getToken: () => string | null;
  /** Called when the server rejects the token that `getToken` currently returns. */
  onSessionRejected: () => void;
  onServerTime: (serverTimeMs: number) => void;
}

export function createAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Every method of the returned client rejects with a `RequestError` or a `NetworkError`. */
export function createApi({ apiUrl, getToken, onSessionRejected, onServerTime }: ApiOptions): AiteruApi {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });

  function handleResponse(response: AxiosResponse): AxiosResponse {
    const serverTimeMs = Date.parse(String(response.headers.date));
    if (!Number.isNaN(serverTimeMs)) onServerTime(serverTimeMs);
    return response;
  }

  function handleError({ response, config, message }: AxiosError): never {
    // A body in another format comes from a proxy or a captive portal, not from the server.
    if (!is(vApiError, response?.data)) throw new NetworkError(message);

    const token = getToken();
    const usedCurrentToken = token !== null && config?.headers.Authorization === `Bearer ${token}`;
    if (response.data.code === 'UNAUTHENTICATED' && usedCurrentToken) onSessionRejected();
    throw new RequestError(response.data);
  }

  instance.interceptors.request.use((config) => {
    const token = getToken();
    if (token !== null && !config.headers.has('Authorization')) config.headers.set(createAuthorizationHeader(token));
    return config;
  });
  instance.interceptors.response.use(handleResponse, handleError);

  return new AiteruApi({ client: createClient({ axios: instance, baseURL: apiUrl, throwOnError: true }) });
}
