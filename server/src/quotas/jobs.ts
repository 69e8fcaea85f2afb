import type { Job } from '../jobs/job.js';
import { deleteExpiredQuotaUses } from './service.js';

export const deleteExpiredQuotaUsesJob: Job = {
  name: 'delete-expired-quota-uses',
  cron: '10 * * * *',
  run: deleteExpiredQuotaUses,
};
