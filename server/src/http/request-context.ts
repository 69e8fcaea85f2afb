import type { MiddlewareHandler } from 'hono';
import { authenticateToken } from '../auth/service.js';
import type { Services } from '../services.js';
import type { AppEnv } from './router.js';

/** Applies the address limit, identifies the viewer, sets the common headers and logs the request. */
export function createRequestContext(services: Services): MiddlewareHandler<AppEnv> {
  const { addressLimiter, clock, logger } = services;

  return async (c, next) => {
    const { incoming, outgoing } = c.env;
    // Clients derive their clock offset from this header.
    outgoing.setHeader('Date', clock.now().toUTCString());
    outgoing.setHeader('Cache-Control', 'no-store');
    outgoing.setHeader('X-Content-Type-Options', 'nosniff');
    await addressLimiter.consume(incoming);

    const token = incoming.headers.authorization?.replace(/^Bearer +/i, '');
    const viewer = token === undefined ? null : await authenticateToken(services, token);
    c.set('services', services);
    c.set('viewer', viewer);

    const startTime = performance.now();
    await next();
    const { method, path } = c.req;
    const { status } = c.res;
    const durationMs = Math.round(performance.now() - startTime);
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    logger[level]({ method, path, status, durationMs }, 'request');
  };
}
