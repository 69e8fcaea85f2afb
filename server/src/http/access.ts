import type { RouteConfig } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import type { Viewer } from '../auth/viewer.js';
import { ApiError } from '../common/errors.js';

type MemberMiddleware = MiddlewareHandler<{ Variables: { viewer: Viewer | null; member: Viewer } }>;

function createAccessMiddleware({ requiresAdmin }: { requiresAdmin: boolean }): MemberMiddleware {
  return async (c, next) => {
    const { viewer } = c.var;
    if (!viewer) throw new ApiError('UNAUTHENTICATED', 'this route requires a session token');
    if (requiresAdmin && viewer.role !== 'admin') throw new ApiError('FORBIDDEN', 'this route requires the admin role');
    c.set('member', viewer);
    await next();
  };
}

const optionalToken: RouteConfig['security'] = [{}, { sessionToken: [] }];
const requiredToken: RouteConfig['security'] = [{ sessionToken: [] }];

// Each route definition spreads one of these, which both documents and enforces who may call it.
export const guestAccess = { security: optionalToken };
export const memberAccess = { security: requiredToken, middleware: createAccessMiddleware({ requiresAdmin: false }) };
export const adminAccess = { security: requiredToken, middleware: createAccessMiddleware({ requiresAdmin: true }) };
