import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';
import { createApp, type App } from '../src/app.js';
import { ApiError, createNotFoundError, parseInput } from '../src/common/errors.js';
import { DAY_MS, SECOND_MS } from '../src/common/time.js';
import { findJob } from '../src/jobs/registry.js';
import { announceWeightChanges } from '../src/rest-areas/changes.js';
import type { Services } from '../src/services.js';
import { ensureDevAccounts } from './accounts.js';
import type { AdjustableClock } from './adjustable-clock.js';
import { advanceQueuedJobs } from './database.js';
import type { FakePushGateway } from './fake-push-gateway.js';

const MAX_ADVANCE_SECONDS = (3650 * DAY_MS) / SECOND_MS;
const clockRequestSchema = z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) });

/** The fakes that the /dev routes control or inspect. */
interface DevControls {
  clock: AdjustableClock;
  pushGateway: FakePushGateway;
}

async function readJson(c: Context): Promise<unknown> {
  try {
    return await c.req.json<unknown>();
  } catch {
    throw new ApiError('VALIDATION_FAILED', 'the request body is not JSON');
  }
}

/** The API, with CORS for the browser preview and the /dev routes. */
export function createDevApp(services: Services, { clock, pushGateway }: DevControls): App {
  const app: App = new Hono();
  app.use(cors({ exposeHeaders: ['Date', 'Retry-After'], maxAge: 3600 }));

  app.post('/dev/clock', async (c) => {
    const durationMs = parseInput(clockRequestSchema, await readJson(c)).advanceSeconds * SECOND_MS;
    clock.advance(durationMs);
    await announceWeightChanges(services);
    await advanceQueuedJobs(services.db, durationMs);
    return c.json({ now: clock.now().toISOString() });
  });

  app.post('/dev/jobs/:name', async (c) => {
    const name = c.req.param('name');
    const job = findJob(name);
    if (!job) throw createNotFoundError('job', name);
    await job.run(services);
    return c.body(null, 204);
  });

  app.get('/dev/pushes', (c) => c.json({ pushes: pushGateway.pushes }));

  // Keeps the special accounts available after one of them has been deleted in the app.
  app.delete('/me', async (_c, next) => {
    await next();
    await ensureDevAccounts(services);
  });

  return createApp(services, app);
}
