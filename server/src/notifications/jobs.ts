import { SECOND_MS } from '../common/time.js';
import type { Job } from '../jobs/job.js';
import { sendDueAlerts } from './delivery-service.js';
import { SEND_ALERTS_JOB_NAME } from './outbox.js';

/** Enqueued by each status change. The interval picks up deferred alerts, retries and the work of a lost process. */
export const sendAlertsJob: Job = {
  name: SEND_ALERTS_JOB_NAME,
  intervalMs: 5 * SECOND_MS,
  run: sendDueAlerts,
};
