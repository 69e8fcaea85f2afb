import type { IncomingMessage } from 'node:http';
import proxyAddr from 'proxy-addr';
import { createRateLimiter } from '../common/rate-limiter.js';
import type { ServerConfig } from '../config.js';

export interface AddressLimiter {
  /** Counts an HTTP request or a socket handshake against the limit of its client address. */
  consume(request: IncomingMessage): Promise<void>;
}

export function createAddressLimiter(config: ServerConfig): AddressLimiter {
  const limiter = createRateLimiter(config.ADDRESS_REQUESTS_PER_MINUTE, 60, 'requests per address');
  const isTrustedProxy = proxyAddr.compile(config.TRUSTED_PROXIES);
  return { consume: (request) => limiter.consume(proxyAddr(request, isTrustedProxy)) };
}
