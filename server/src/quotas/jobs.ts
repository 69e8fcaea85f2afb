import { addMilliseconds } from '../common/time.js';
import type { Job } from '../jobs/job.js';
import { deleteQuotaUsesBefore } from './queries.js';
import { LONGEST_QUOTA_WINDOW_MS } from './quotas.js';

export const deleteExpiredQuotaUsesJob: Job = {
  name: 'delete-expired-quota-uses',
  cron: '10 * * * *',
  run: ({ db, clock }) => deleteQuotaUsesBefore(db, addMilliseconds(clock.now(), -LONGEST_QUOTA_WINDOW_MS)),
};
