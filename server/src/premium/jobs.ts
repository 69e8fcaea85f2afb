import type { Job } from '../jobs/job.js';
import { VERIFY_SUBSCRIPTIONS_JOB_NAME, verifyDueSubscriptions } from './subscription-service.js';

/** Enqueued for the end of each subscription. The hourly run finds refunds and late renewals. */
export const verifySubscriptionsJob: Job = {
  name: VERIFY_SUBSCRIPTIONS_JOB_NAME,
  cron: '10 * * * *',
  run: verifyDueSubscriptions,
};
